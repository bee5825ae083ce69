import {
  listMessageReportsEndpoint,
  listMessagesEndpoint,
  MAX_MESSAGE_LENGTH,
  reportMessageEndpoint,
  setChannelBlockedEndpoint,
} from '@car-wash/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getSiteChannel, openTestDirectChannel, sendTestMessage } from '../../../server/test/support/chat';
import {
  backend,
  changeDeviceSettings,
  fillField,
  launchAppAs,
  press,
  restartApp,
  server,
  waitUntilOutboxIsEmpty,
} from '../support/app';

let staff, coworker, manager, site, channelId, threadUrl;

beforeEach(async () => {
  ({ staff, coworker, manager, site } = await backend.createWorkspaceFixture(server));
  channelId = (await getSiteChannel(staff, site)).id;
  threadUrl = `/chat/${channelId}`;
});

const longPress = async (text) => fireEvent(await screen.findByText(text), 'longPress');
const listMessages = async () => (await coworker.call(listMessagesEndpoint, { channelId })).items;

test('opening a thread marks its unread messages read', async () => {
  await sendTestMessage(coworker, channelId, 'Line is long');
  await launchAppAs(staff, '/chat');
  await screen.findByLabelText('1 unread');

  await press(/^Riverside/);

  expect(await screen.findByText('New messages')).toBeOnTheScreen();
  await waitFor(async () => expect((await getSiteChannel(staff, site)).unreadCount).toBe(0));
});

test('a draft survives a restart', async () => {
  const device = await launchAppAs(staff, threadUrl);
  await fillField('Message', 'Half a thought');

  await restartApp(device, threadUrl);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('the composer names the limit of a long message and does not send it', async () => {
  await launchAppAs(staff, threadUrl);

  await fillField('Message', 'a'.repeat(MAX_MESSAGE_LENGTH + 3));

  expect(screen.getByText('A message fits 4,000 characters. Remove 3 to send it.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a refused message keeps its text and shows the reason', async () => {
  const device = await launchAppAs(staff, '/chat/new');
  await press(/Luis Ortega/);
  await screen.findByText('Say hello, or send a photo.');
  changeDeviceSettings(device, { isOnline: false });
  await fillField('Message', 'Can you cover Sunday?');
  await press('Send');

  const directChannelId = await openTestDirectChannel(coworker, staff);
  await coworker.call(setChannelBlockedEndpoint, { channelId: directChannelId, isBlocked: true });
  changeDeviceSettings(device, { isOnline: true });

  expect(await screen.findByText('Not sent. This person can’t receive your messages.')).toBeOnTheScreen();
  expect(screen.getByText('Can you cover Sunday?')).toBeOnTheScreen();
});

test('a tap on a link opens it', async () => {
  await sendTestMessage(coworker, channelId, 'Forecast: weather.gov/ewx.');
  const device = await launchAppAs(staff, threadUrl);

  await press('weather.gov/ewx', 'link');

  expect(device.openedUrls).toEqual(['https://weather.gov/ewx']);
});

test('a long press deletes one’s own message', async () => {
  await sendTestMessage(staff, channelId, 'Wrong chat');
  const device = await launchAppAs(staff, threadUrl);

  await longPress('Wrong chat');
  await press('Delete message');
  await press('Delete');
  await screen.findByText('Message deleted');
  await waitUntilOutboxIsEmpty(device);

  expect(await listMessages()).toMatchObject([{ deletedBy: 'author' }]);
});

test('a long press reports a coworker’s message', async () => {
  await sendTestMessage(coworker, channelId, 'Buy my speakers');
  const device = await launchAppAs(staff, threadUrl);

  await longPress('Buy my speakers');
  await press('Report message');
  await press('Spam', 'radio');
  await press('Send report');
  await waitUntilOutboxIsEmpty(device);

  expect((await manager.call(listMessageReportsEndpoint, {})).items).toMatchObject([{ reason: 'spam' }]);
});

test('a manager removes a reported message', async () => {
  const messageId = await sendTestMessage(coworker, channelId, 'Buy my speakers');
  await staff.call(reportMessageEndpoint, { channelId, messageId, reportId: crypto.randomUUID(), reason: 'spam' });
  await launchAppAs(manager, '/chat/reports');

  await press('Remove');
  await press('Remove message');

  expect(await screen.findByText('No messages to review')).toBeOnTheScreen();
  expect(await listMessages()).toMatchObject([{ deletedBy: 'moderator' }]);
});

test('a long press copies the text', async () => {
  await sendTestMessage(coworker, channelId, 'Gate code 4471');
  const device = await launchAppAs(staff, threadUrl);

  await longPress('Gate code 4471');
  await press('Copy text');

  expect(device.settings.getState().copiedText).toBe('Gate code 4471');
});

test('the switch in the details mutes the channel', async () => {
  const device = await launchAppAs(staff, `${threadUrl}/details`);

  fireEvent(await screen.findByLabelText('Mute'), 'valueChange', true);
  await waitUntilOutboxIsEmpty(device);

  expect((await getSiteChannel(staff, site)).isMuted).toBe(true);
});

test('a photo from the camera is sent without text', async () => {
  const device = await launchAppAs(staff, threadUrl);

  await press('Take photo');
  await screen.findByLabelText('Remove photo 1');
  await press('Send');
  await waitUntilOutboxIsEmpty(device);

  expect(await listMessages()).toMatchObject([{ text: '', photos: [{ url: expect.any(String) }] }]);
});

test('an owner starts a direct chat with a member of another site', async () => {
  const { owner } = await backend.createWorkspaceFixture(server);
  await launchAppAs(owner, '/chat/new');

  await press(/^Site:/);
  await press('Riverside', 'radio');
  await press(/^Luis Ortega/);

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('an owner with no team is led from a new chat to the invite form', async () => {
  const workspace = await backend.createTestWorkspace(server);
  await backend.createTestSite(server, workspace.id, { name: 'Main Street' });
  await launchAppAs(
    await backend.createTestMember(server, workspace.id, { name: 'Renee Diaz', role: 'owner' }),
    '/chat/new',
  );

  await press('Invite someone');

  expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
});
