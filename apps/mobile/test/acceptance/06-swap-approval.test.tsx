import { screen } from '@testing-library/react-native';
import { createAcceptedSwap } from '../../../server/test/schedule/schedule-factories';
import { backend, launchAppAs, press, server } from '../support/app';

test('a swap that the manager approves from Home shows in the peer’s schedule', async () => {
  const fixture = await backend.createWorkspaceFixture(server);
  await createAcceptedSwap(fixture, { recipient: fixture.coworker });
  await launchAppAs(fixture.manager);

  await press('Approve');
  await screen.findByText('Approved. The schedule is updated');
  screen.unmount();
  await launchAppAs(fixture.coworker, '/schedule');

  expect(await screen.findByText('7:00 AM – 3:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('Loader · Riverside')).toBeOnTheScreen();
});
