import {
  listAnnouncementsEndpoint,
  listChannelsEndpoint,
  listMessagesEndpoint,
  listOwnTasksEndpoint,
} from '@car-wash/domain';
import { DEMO_NOW } from '../support/demo-test';
import { createPhone } from '../support/phone';

const CACHED_ENDPOINTS = [listOwnTasksEndpoint, listMessagesEndpoint, listAnnouncementsEndpoint];

/** Returns a phone with a warm cache, and the ids of the member's site channels. */
export async function openPhone({ browser, previewUrl, demo }, member) {
  const phone = await createPhone(browser, { previewUrl, server: demo.server, member, now: DEMO_NOW });
  await phone.page.goto('/');
  for (const endpoint of CACHED_ENDPOINTS) await phone.waitUntilCached(endpoint);
  const { channels } = await member.call(listChannelsEndpoint, {});
  return { phone, channelIds: channels.filter(({ kind }) => kind === 'site').map(({ id }) => id) };
}
