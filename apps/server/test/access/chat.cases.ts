import { randomUUID } from 'node:crypto';
import {
  deleteMessageEndpoint,
  getChannelEndpoint,
  listChannelsEndpoint,
  listMessageReportsEndpoint,
  listMessagesEndpoint,
  markChannelReadEndpoint,
  openDirectChannelEndpoint,
  reportMessageEndpoint,
  resolveMessageReportEndpoint,
  sendMessageEndpoint,
  setChannelBlockedEndpoint,
  setChannelMutedEndpoint,
} from '@car-wash/domain';
import { getSiteChannel, openTestDirectChannel, sendTestMessage } from '../support/chat';
import { defineAccessCase } from './access-case';

async function arrangeOwnMessage({ staff, site }) {
  const channelId = (await getSiteChannel(staff, site)).id;
  const messageId = await sendTestMessage(staff, channelId, 'Towels are low');
  const newMessage = { clientId: randomUUID(), text: 'Restocked', photoKeys: [] };
  return { caller: staff, input: { channelId, messageId, sequence: 1, isMuted: true, ...newMessage } };
}

async function arrangeCoworkerMessage(fixture) {
  const { input } = await arrangeOwnMessage(fixture);
  return { caller: fixture.coworker, input: { ...input, reportId: randomUUID(), reason: 'spam' } };
}

async function arrangeReport(fixture) {
  const { caller, input } = await arrangeCoworkerMessage(fixture);
  await caller.call(reportMessageEndpoint, input);
  return { caller: fixture.manager, input: { reportId: input.reportId, resolution: 'removed' } };
}

async function arrangeDirectChannel({ staff, coworker }) {
  const channelId = await openTestDirectChannel(staff, coworker);
  return { caller: staff, input: { channelId, memberId: coworker.id, isBlocked: true } };
}

export const accessCases = [
  defineAccessCase(listChannelsEndpoint, 'caller', arrangeOwnMessage),
  defineAccessCase(getChannelEndpoint, 'site', arrangeOwnMessage),
  defineAccessCase(openDirectChannelEndpoint, 'site', arrangeDirectChannel),
  defineAccessCase(listMessagesEndpoint, 'site', arrangeOwnMessage),
  defineAccessCase(sendMessageEndpoint, 'site', arrangeOwnMessage),
  defineAccessCase(deleteMessageEndpoint, 'site', arrangeOwnMessage),
  defineAccessCase(markChannelReadEndpoint, 'site', arrangeOwnMessage),
  defineAccessCase(setChannelMutedEndpoint, 'site', arrangeOwnMessage),
  defineAccessCase(setChannelBlockedEndpoint, 'site', arrangeDirectChannel),
  defineAccessCase(reportMessageEndpoint, 'site', arrangeCoworkerMessage),
  defineAccessCase(listMessageReportsEndpoint, 'caller', arrangeReport),
  defineAccessCase(resolveMessageReportEndpoint, 'site', arrangeReport),
];
