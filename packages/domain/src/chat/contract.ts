import { z } from 'zod';
import { createPageSchema, defineAction, defineCommand, defineQuery, pageInputShape } from '../api';
import { createTextSchema, emptyInputSchema, idSchema, instantSchema } from '../input';
import { photoKeysSchema, photoSchema } from '../media';
import { memberSummarySchema, teamMemberSchema } from '../workspace';

export const MAX_MESSAGE_LENGTH = 4000;

export const messageSequenceSchema = z.int32().min(0);

export const channelKindSchema = z.enum(['site', 'managers', 'staff', 'technicians', 'direct']);
export type ChannelKind = z.infer<typeof channelKindSchema>;

const messageDeleterSchema = z.enum(['author', 'moderator']);
export type MessageDeleter = z.infer<typeof messageDeleterSchema>;

export const chatMessageSchema = z.object({
  /** The `clientId` with which the message was sent. */
  id: z.string(),
  /** The position in the channel. The server assigns it, from 1 and with no gap. */
  sequence: z.int(),
  author: memberSummarySchema,
  text: z.string(),
  photos: z.array(photoSchema),
  /** Device time. It precedes `receivedAt` when the message was written offline. */
  sentAt: z.string(),
  receivedAt: z.string(),
  /** A deleted message has no text and no photos. */
  deletedBy: messageDeleterSchema.nullable(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

const messagePreviewSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  /** The first `MESSAGE_PREVIEW_LENGTH` characters. */
  text: z.string(),
  photoCount: z.int(),
  receivedAt: z.string(),
  isDeleted: z.boolean(),
});
export type MessagePreview = z.infer<typeof messagePreviewSchema>;

export const channelSchema = z.object({
  id: idSchema,
  kind: channelKindSchema,
  /** Null for a direct channel. */
  site: z.object({ id: idSchema, name: z.string() }).nullable(),
  /** The other participant of a direct channel. */
  peer: memberSummarySchema.nullable(),
  lastMessage: messagePreviewSchema.nullable(),
  lastSequence: z.int(),
  lastReadSequence: z.int(),
  unreadCount: z.int(),
  isMuted: z.boolean(),
  /** The caller blocks `peer`. */
  isBlocked: z.boolean(),
  /** The channel takes no messages: its site is archived, or `peer` is deactivated or blocks the caller. */
  isClosed: z.boolean(),
});
export type Channel = z.infer<typeof channelSchema>;

const channelMemberSchema = teamMemberSchema
  .pick({ id: true, name: true, photo: true, role: true, isTechnician: true })
  .extend({ lastReadSequence: z.int() });
export type ChannelMember = z.infer<typeof channelMemberSchema>;

const channelDetailSchema = z.object({ channel: channelSchema, members: z.array(channelMemberSchema) });
export type ChannelDetail = z.infer<typeof channelDetailSchema>;

export const messageReportReasonSchema = z.enum(['harassment', 'inappropriate', 'spam', 'other']);
export type MessageReportReason = z.infer<typeof messageReportReasonSchema>;

const messageReportSchema = z.object({
  id: idSchema,
  reason: messageReportReasonSchema,
  reporter: memberSummarySchema,
  createdAt: instantSchema,
  channelKind: channelKindSchema,
  siteName: z.string().nullable(),
  /** The content is the one at the time of the report, even if the author has deleted it since. */
  message: chatMessageSchema.pick({ id: true, author: true, text: true, photos: true, sentAt: true, deletedBy: true }),
});
export type MessageReport = z.infer<typeof messageReportSchema>;

const channelInputSchema = z.object({ channelId: idSchema });
const messageInputSchema = channelInputSchema.extend({ messageId: idSchema });

export const listChannelsEndpoint = defineQuery({
  name: 'listChannels',
  summary: 'Lists the caller’s channels with their last message and unread count, in no particular order.',
  path: '/v1/channels',
  access: 'staff',
  isHomeSection: true,
  input: emptyInputSchema,
  response: z.object({ channels: z.array(channelSchema) }),
});

export const getChannelEndpoint = defineQuery({
  name: 'getChannel',
  summary: 'Returns a channel with its members and how far each has read.',
  path: '/v1/channels/:channelId',
  access: 'staff',
  input: channelInputSchema,
  response: channelDetailSchema,
});

export const openDirectChannelEndpoint = defineAction({
  name: 'openDirectChannel',
  summary: 'Returns the direct channel with a member, and creates it if the two share a site.',
  path: '/v1/direct-channels/:memberId',
  access: 'staff',
  input: z.object({ memberId: idSchema }),
  response: z.object({ channelId: idSchema }),
});

export const listMessagesEndpoint = defineQuery({
  name: 'listMessages',
  summary: 'Lists the messages of a channel, newest first. `cursor` is the sequence that they precede.',
  path: '/v1/channels/:channelId/messages',
  access: 'staff',
  input: channelInputSchema.extend(pageInputShape),
  response: createPageSchema(chatMessageSchema),
});

export const sendMessageEndpoint = defineCommand({
  name: 'sendMessage',
  summary: 'Appends a message to a channel, once per `clientId`.',
  method: 'POST',
  path: '/v1/channels/:channelId/messages',
  access: 'staff',
  input: channelInputSchema
    .extend({ clientId: idSchema, text: createTextSchema(MAX_MESSAGE_LENGTH), photoKeys: photoKeysSchema })
    .refine(({ text, photoKeys }) => text !== '' || photoKeys.length > 0, { path: ['text'], error: 'required' }),
});

export const deleteMessageEndpoint = defineCommand({
  name: 'deleteMessage',
  summary: 'Deletes the text and photos of the caller’s own message.',
  method: 'DELETE',
  path: '/v1/channels/:channelId/messages/:messageId',
  access: 'staff',
  input: messageInputSchema,
});

export const markChannelReadEndpoint = defineCommand({
  name: 'markChannelRead',
  summary: 'Advances the caller’s read marker to `sequence`. The marker never moves back.',
  method: 'PUT',
  path: '/v1/channels/:channelId/read-marker',
  access: 'staff',
  input: channelInputSchema.extend({ sequence: messageSequenceSchema }),
});

export const setChannelMutedEndpoint = defineCommand({
  name: 'setChannelMuted',
  summary: 'Stops or resumes the caller’s notifications for a channel.',
  method: 'PUT',
  path: '/v1/channels/:channelId/mute',
  access: 'staff',
  input: channelInputSchema.extend({ isMuted: z.boolean() }),
});

export const setChannelBlockedEndpoint = defineCommand({
  name: 'setChannelBlocked',
  summary: 'Blocks or unblocks the other participant of a direct channel.',
  method: 'PUT',
  path: '/v1/channels/:channelId/block',
  access: 'staff',
  input: channelInputSchema.extend({ isBlocked: z.boolean() }),
});

export const reportMessageEndpoint = defineCommand({
  name: 'reportMessage',
  summary: 'Reports another member’s message to the moderators.',
  method: 'POST',
  path: '/v1/channels/:channelId/messages/:messageId/reports',
  access: 'staff',
  input: messageInputSchema.extend({ reportId: idSchema, reason: messageReportReasonSchema }),
});

export const listMessageReportsEndpoint = defineQuery({
  name: 'listMessageReports',
  summary: 'Lists the open reports that the caller moderates, newest first.',
  path: '/v1/message-reports',
  access: 'manager',
  input: z.object(pageInputShape),
  response: createPageSchema(messageReportSchema),
});

export const resolveMessageReportEndpoint = defineCommand({
  name: 'resolveMessageReport',
  summary: 'Removes the reported message, which closes all of its reports, or dismisses one report.',
  method: 'POST',
  path: '/v1/message-reports/:reportId/resolution',
  access: 'manager',
  input: z.object({ reportId: idSchema, resolution: z.enum(['removed', 'dismissed']) }),
});
