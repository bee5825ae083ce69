import { randomUUID } from 'node:crypto';
import {
  listChannelsEndpoint,
  openDirectChannelEndpoint,
  sendMessageEndpoint,
  type Channel,
  type ChannelKind,
} from '@car-wash/domain';
import type { TestMember } from './factories';

/** Returns the channel of `kind` at `site`, as `member` sees it in their list. */
export async function getSiteChannel(
  member: TestMember,
  site: { id: string },
  kind: ChannelKind = 'site',
): Promise<Channel> {
  const { channels } = await member.call(listChannelsEndpoint, {});
  const channel = channels.find((candidate) => candidate.site?.id === site.id && candidate.kind === kind);
  if (!channel) throw new Error(`memberId=${member.id} has no channel of kind=${kind} at siteId=${site.id}`);
  return channel;
}

/** Returns the id of the direct channel. */
export async function openTestDirectChannel(member: TestMember, peer: { id: string }): Promise<string> {
  return (await member.call(openDirectChannelEndpoint, { memberId: peer.id })).channelId;
}

/** Returns the id of the message. */
export async function sendTestMessage(
  author: TestMember,
  channelId: string,
  text: string,
  photoKeys: string[] = [],
): Promise<string> {
  const clientId = randomUUID();
  await author.call(sendMessageEndpoint, { channelId, clientId, text, photoKeys });
  return clientId;
}

/** Sends `Message <number>` for each number from `firstNumber` to `lastNumber`. */
export async function sendNumberedMessages(
  author: TestMember,
  channelId: string,
  firstNumber: number,
  lastNumber: number,
): Promise<void> {
  for (let number = firstNumber; number <= lastNumber; number++) {
    await sendTestMessage(author, channelId, `Message ${number}`);
  }
}
