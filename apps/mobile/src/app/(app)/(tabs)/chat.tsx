export { ChannelListScreen as default } from '../../../features/chat/channel-list-screen';
