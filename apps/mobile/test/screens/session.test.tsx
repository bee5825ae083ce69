import { screen } from '@testing-library/react-native';
import { backend, launchAppAs, press, server, signIn, waitUntilOutboxIsEmpty } from '../support/app';

test("a member who signs out and in again sees the new session's writes", async () => {
  const { staff } = await backend.createWorkspaceFixture(server);
  const device = await launchAppAs(staff, '/more');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await signIn(staff.email);

  await press('Clock in');
  await waitUntilOutboxIsEmpty(device);

  expect(await screen.findByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
});
