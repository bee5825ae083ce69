import {
  applyMessageDeletion,
  applyReadMarker,
  createLocalPhoto,
  createMessagePreview,
  deleteMessageEndpoint,
  getChannelEndpoint,
  listChannelsEndpoint,
  listMessagesEndpoint,
  markChannelReadEndpoint,
  reportMessageEndpoint,
  sendMessageEndpoint,
  setChannelBlockedEndpoint,
  setChannelMutedEndpoint,
  type Channel,
  type ChatMessage,
  type MemberSummary,
  type ParsedEndpointInput,
} from '@car-wash/domain';
import { defineOutboxCommand, type Command, type DefineUpdate, type QueryUpdate } from '../../sync/command';
import { updateItem } from '../../sync/list-updates';
import { addUnsentMessage, UNASSIGNED_SEQUENCE, updateMessage } from './message-page';
import { chatStrings } from './strings';

type ChannelInput = { channelId: string };
export type SendMessageCommand = Command<ParsedEndpointInput<typeof sendMessageEndpoint>>;

const getChannelPartitionKey = ({ channelId }: ChannelInput): string => `chat:${channelId}`;

export function createUnsentMessage({ input, occurredAt }: SendMessageCommand, author: MemberSummary): ChatMessage {
  return {
    id: input.clientId,
    sequence: UNASSIGNED_SEQUENCE,
    author: { id: author.id, name: author.name, photo: author.photo },
    text: input.text,
    photos: input.photoKeys.map(createLocalPhoto),
    sentAt: occurredAt,
    receivedAt: occurredAt,
    deletedBy: null,
  };
}

function defineListedChannelUpdate<PendingCommand extends Command<ChannelInput>>(
  defineUpdate: DefineUpdate<PendingCommand>,
  update: (channel: Channel, command: PendingCommand, member: MemberSummary) => Channel,
): QueryUpdate<PendingCommand> {
  return defineUpdate(listChannelsEndpoint, ({ channels }, command, { membership }) => ({
    channels: updateItem(channels, command.input.channelId, (channel) => update(channel, command, membership.member)),
  }));
}

/** Sets fields of the channel in the list and in its details. */
function defineSettingUpdates<PendingCommand extends Command<ChannelInput>>(
  defineUpdate: DefineUpdate<PendingCommand>,
  getChanges: (input: PendingCommand['input']) => Partial<Channel>,
): QueryUpdate<PendingCommand>[] {
  return [
    defineListedChannelUpdate(defineUpdate, (channel, { input }) => ({ ...channel, ...getChanges(input) })),
    defineUpdate(getChannelEndpoint, (detail, { input }) =>
      detail.channel.id === input.channelId
        ? { ...detail, channel: { ...detail.channel, ...getChanges(input) } }
        : detail,
    ),
  ];
}

export const sendMessageCommand = defineOutboxCommand<typeof sendMessageEndpoint, { channelName: string }>(
  sendMessageEndpoint,
  {
    getPartitionKey: getChannelPartitionKey,
    getPhotoKeys: ({ photoKeys }) => photoKeys,
    getUpdates: (defineUpdate) => [
      defineUpdate(listMessagesEndpoint, (page, command, { queryInput, membership }) =>
        queryInput.channelId === command.input.channelId
          ? addUnsentMessage(page, createUnsentMessage(command, membership.member))
          : page,
      ),
      defineListedChannelUpdate(defineUpdate, (channel, command, member) => ({
        ...channel,
        lastMessage: createMessagePreview(createUnsentMessage(command, member)),
      })),
    ],
    describe: ({ input, metadata }, language) => ({
      title: chatStrings.translate(language, 'messageTo', { name: metadata.channelName }),
      content: input.text,
    }),
  },
);

export const deleteMessageCommand = defineOutboxCommand(deleteMessageEndpoint, {
  getPartitionKey: getChannelPartitionKey,
  getUpdates: (defineUpdate) => [
    defineUpdate(listMessagesEndpoint, (page, { input }, { queryInput }) =>
      queryInput.channelId === input.channelId
        ? updateMessage(page, input.messageId, (message) => applyMessageDeletion(message, 'author'))
        : page,
    ),
    defineListedChannelUpdate(defineUpdate, (channel, { input }) =>
      channel.lastMessage?.id === input.messageId
        ? { ...channel, lastMessage: { ...channel.lastMessage, text: '', photoCount: 0, isDeleted: true } }
        : channel,
    ),
  ],
  describe: (_command, language) => ({ title: chatStrings.translate(language, 'deleteMessage') }),
});

export const markChannelReadCommand = defineOutboxCommand(markChannelReadEndpoint, {
  // A marker does not wait behind a message whose photos are uploading.
  getPartitionKey: ({ channelId }) => `chat-read:${channelId}`,
  getUpdates: (defineUpdate) => [
    defineListedChannelUpdate(defineUpdate, (channel, { input }) => applyReadMarker(channel, input.sequence)),
  ],
  describe: (_command, language) => ({ title: chatStrings.translate(language, 'markRead') }),
});

export const setChannelMutedCommand = defineOutboxCommand(setChannelMutedEndpoint, {
  getPartitionKey: getChannelPartitionKey,
  getUpdates: (defineUpdate) => defineSettingUpdates(defineUpdate, ({ isMuted }) => ({ isMuted })),
  describe: ({ input }, language) => ({
    title: chatStrings.translate(language, input.isMuted ? 'muteChat' : 'unmuteChat'),
  }),
});

export const setChannelBlockedCommand = defineOutboxCommand(setChannelBlockedEndpoint, {
  getPartitionKey: getChannelPartitionKey,
  getUpdates: (defineUpdate) => defineSettingUpdates(defineUpdate, ({ isBlocked }) => ({ isBlocked })),
  describe: ({ input }, language) => ({
    title: chatStrings.translate(language, input.isBlocked ? 'blockPerson' : 'unblockPerson'),
  }),
});

export const reportMessageCommand = defineOutboxCommand(reportMessageEndpoint, {
  getPartitionKey: getChannelPartitionKey,
  getUpdates: () => [],
  describe: ({ input }, language) => ({
    title: chatStrings.translate(language, 'report'),
    content: chatStrings.translate(language, input.reason),
  }),
});
