import { SOCKET_PATH } from '@car-wash/domain';
import { getSiteChannel, sendNumberedMessages } from '../../apps/server/test/support/chat';
import { expect, test } from '../support/flow-test';

const POLL_INTERVAL_MS = 30_000;

const getThreadUrl = async ({ staff, site }) => `/chat/${(await getSiteChannel(staff, site)).id}`;

/** Opens `url`, and returns once the phone's socket is authenticated. */
async function openConnectedPhone(openPhone, member, url) {
  const phone = await openPhone(member, 'about:blank');
  const socketReady = new Promise((resolve) =>
    phone.page.on('websocket', (socket) => socket.once('framereceived', resolve)),
  );
  await phone.restart(url);
  await socketReady;
  return phone;
}

async function sendMessage(phone, text) {
  await phone.fillField('Message', text);
  await phone.press(/^Send$/);
}

test('a member sees that a coworker is typing', async ({ fixture, openPhone }) => {
  const threadUrl = await getThreadUrl(fixture);
  const ana = await openConnectedPhone(openPhone, fixture.staff, threadUrl);
  const luis = await openConnectedPhone(openPhone, fixture.coworker, threadUrl);
  await expect(ana.getText('5 members')).toBeVisible();

  await luis.fillField('Message', 'On my');

  await expect(ana.getText('Luis is typing…')).toBeVisible();
});

test('a message appears in a coworker’s open thread', async ({ fixture, openPhone }) => {
  const threadUrl = await getThreadUrl(fixture);
  const ana = await openConnectedPhone(openPhone, fixture.staff, threadUrl);
  const luis = await openPhone(fixture.coworker, threadUrl);

  await sendMessage(luis, 'Two on prep, please');

  await expect(ana.getText('Two on prep, please')).toBeVisible();
});

test('the author sees when a coworker reads the message', async ({ fixture, openPhone }) => {
  const ana = await openConnectedPhone(openPhone, fixture.staff, await getThreadUrl(fixture));
  const luis = await openConnectedPhone(openPhone, fixture.coworker, '/chat');
  await sendMessage(ana, 'Who has the keys?');
  await expect(ana.getText('Sent')).toBeVisible();

  await luis.press('Ana: Who has the keys?');

  await expect(ana.getText('Read by 1')).toBeVisible();
});

test('a phone whose socket is blocked receives a message by polling', async ({ fixture, openPhone }) => {
  const threadUrl = await getThreadUrl(fixture);
  const luis = await openPhone(fixture.coworker, threadUrl);
  const ana = await openPhone(fixture.staff, 'about:blank');
  await ana.page.routeWebSocket(`**${SOCKET_PATH}`, (socket) => socket.close());
  await ana.page.clock.install();
  await ana.restart(threadUrl);
  await expect(ana.getText('5 members')).toBeVisible();
  await expect(ana.getText('No messages yet')).toBeVisible();
  await sendMessage(luis, 'Can anyone hear me?');
  await luis.waitUntilOutboxIsEmpty();
  await expect(ana.getText('No messages yet')).toBeVisible();

  await ana.page.clock.fastForward(POLL_INTERVAL_MS);

  await expect(ana.getText('Can anyone hear me?')).toBeVisible();
});

test('earlier messages load without moving the visible ones', async ({ fixture, openPhone }) => {
  const channelId = (await getSiteChannel(fixture.staff, fixture.site)).id;
  await sendNumberedMessages(fixture.coworker, channelId, 1, 120);
  const ana = await openConnectedPhone(openPhone, fixture.staff, `/chat/${channelId}`);
  const heldRoutes = [];
  await ana.page.route(/cursor=/, (route) => heldRoutes.push(route));
  await ana.getText('Message 120').hover();
  await ana.page.mouse.wheel(0, -10_000);
  await expect(ana.getText('Message 72')).toBeInViewport();
  await expect.poll(() => heldRoutes.length).toBe(1);
  const { y: initialY } = await ana.getText('Message 72').boundingBox();

  await heldRoutes[0].continue();

  await expect(ana.getText('Message 70')).toBeAttached();
  await expect.poll(async () => Math.abs((await ana.getText('Message 72').boundingBox()).y - initialY)).toBeLessThan(2);
});
