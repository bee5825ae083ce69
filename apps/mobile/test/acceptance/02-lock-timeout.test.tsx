import { screen } from '@testing-library/react-native';
import { backend, changeDeviceSettings, launchAppAs, server } from '../support/app';

test('the PIN prompt appears after 6 minutes in the background', async () => {
  const { staff } = await backend.createWorkspaceFixture(server);
  const device = await launchAppAs(staff);
  await screen.findByText('Morning, Ana');

  changeDeviceSettings(device, { appState: 'background' });
  server.clock.advanceMinutes(6);
  changeDeviceSettings(device, { appState: 'active' });

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
  expect(screen.queryByText('Morning, Ana')).toBeNull();
});
