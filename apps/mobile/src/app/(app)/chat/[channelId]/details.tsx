export { ChannelDetailsScreen as default } from '../../../../features/chat/channel-details-screen';
