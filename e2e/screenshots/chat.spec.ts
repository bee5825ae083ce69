import { MAX_MESSAGE_LENGTH, setChannelBlockedEndpoint } from '@car-wash/domain';
import { getSiteChannel, openTestDirectChannel, sendTestMessage } from '../../apps/server/test/support/chat';
import { defineScreenshots } from '../support/screenshot-test';

const LONG_PRESS_MS = 700;

const getRiversideUrl = async ({ sites }, member) => `/chat/${(await getSiteChannel(member, sites.riverside)).id}`;
const getDirectUrl = async (member, peer) => `/chat/${await openTestDirectChannel(member, peer)}`;
const longPress = (phone, text) => phone.getText(text).click({ delay: LONG_PRESS_MS });

async function sendMessage(phone, text) {
  await phone.fillField('Message', text);
  await phone.press(/^Send$/);
}

async function blockMember(blocker, blockedMember) {
  const channelId = await openTestDirectChannel(blocker, blockedMember);
  await blocker.call(setChannelBlockedEndpoint, { channelId, isBlocked: true });
}

const thread = { route: '/chat/[channelId]', member: 'ana', url: getRiversideUrl };
const details = { route: '/chat/[channelId]/details', member: 'ana' };

defineScreenshots('chat', [
  { name: 'list', route: '/chat', member: 'ana', hasDark: true },
  { name: 'list-manager', route: '/chat', member: 'dana' },
  { name: 'list-spanish', route: '/chat', member: 'maria', language: 'es' },
  { name: 'list-error', route: '/chat', member: 'ana', state: 'error' },
  { ...thread, name: 'thread-unread' },
  {
    ...thread,
    name: 'thread-offline',
    state: 'offline',
    hasDark: true,
    act: (phone) => sendMessage(phone, 'Done, and the cone is out'),
  },
  { ...thread, name: 'thread-spanish', member: 'maria', language: 'es' },
  {
    ...thread,
    name: 'thread-history',
    async act(phone) {
      await phone.getText('Kim and I have it').hover();
      await phone.page.mouse.wheel(0, -2000);
      await phone.getControl('Jump to latest').waitFor();
    },
  },
  { ...thread, name: 'thread-loading', state: 'loading' },
  { ...thread, name: 'thread-gone', url: '/chat/00000000-0000-4000-8000-000000000000' },
  {
    ...thread,
    name: 'composer-too-long',
    async act(phone) {
      await phone.press('Take photo');
      await phone.getControl('Remove photo 1').waitFor();
      await phone.fillField('Message', 'Rinse the wheels first. '.repeat(200).slice(0, MAX_MESSAGE_LENGTH + 12));
    },
  },
  { ...thread, name: 'message-actions', hasLargeText: true, act: (phone) => longPress(phone, 'Kim and I have it') },
  { ...thread, name: 'message-readers', hasLargeText: true, act: (phone) => phone.press('Read by') },
  {
    ...thread,
    name: 'message-report',
    hasLargeText: true,
    async act(phone) {
      await longPress(phone, 'On my way. Keep it retracted.');
      await phone.press('Report message');
      await phone.press('Spam', 'radio');
    },
  },
  {
    ...thread,
    name: 'thread-refused',
    hasLargeText: true,
    member: 'sam',
    async url({ members }) {
      const channelId = await openTestDirectChannel(members.sam, members.devon);
      await sendTestMessage(members.devon, channelId, 'I can’t cover Saturday, sorry');
      return `/chat/${channelId}`;
    },
    state: 'offline',
    async act(phone, { members }) {
      await sendMessage(phone, 'What about Sunday?');
      await blockMember(members.devon, members.sam);
      await phone.changeSettings({ isOnline: true });
      await phone.getControl('Retry').waitFor();
    },
  },
  {
    ...thread,
    name: 'thread-blocked',
    member: 'elena',
    async url({ members }) {
      await blockMember(members.elena, members.sam);
      return getDirectUrl(members.elena, members.sam);
    },
  },
  {
    name: 'direct-empty',
    route: '/chat/direct/[memberId]',
    member: 'luis',
    url: ({ members }) => `/chat/direct/${members.kim.id}`,
  },
  { name: 'new', route: '/chat/new', member: 'ana' },
  { ...details, name: 'details', url: async (demo, member) => `${await getRiversideUrl(demo, member)}/details` },
  {
    ...details,
    name: 'details-direct',
    hasLargeText: true,
    url: async ({ members }) => `${await getDirectUrl(members.ana, members.maria)}/details`,
  },
  { name: 'reports', route: '/chat/reports', member: 'dana' },
  { name: 'reports-empty', route: '/chat/reports', member: 'marcus' },
]);
