import { listMessagesEndpoint } from '@car-wash/domain';
import { screen } from '@testing-library/react-native';
import { getSiteChannel } from '../../../server/test/support/chat';
import { backend, changeDeviceSettings, fillField, launchAppAs, press, server } from '../support/app';

test('a message sent offline shows Sending, and is delivered once when the phone is online', async () => {
  const { staff, coworker, site } = await backend.createWorkspaceFixture(server);
  const channelId = (await getSiteChannel(staff, site)).id;
  const device = await launchAppAs(staff, `/chat/${channelId}`);
  await screen.findByText('No messages yet');

  changeDeviceSettings(device, { isOnline: false });
  await fillField('Message', 'The cone is out');
  await press('Send');
  expect(await screen.findByText('Sending')).toBeOnTheScreen();
  changeDeviceSettings(device, { isOnline: true });

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(screen.getAllByText('The cone is out')).toHaveLength(1);
  expect((await coworker.call(listMessagesEndpoint, { channelId })).items).toMatchObject([{ text: 'The cone is out' }]);
});
