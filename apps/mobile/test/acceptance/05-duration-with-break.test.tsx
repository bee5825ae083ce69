import { screen } from '@testing-library/react-native';
import { backend, launchAppAs, navigateTo, press, server, waitUntilOutboxIsEmpty } from '../support/app';

async function pressAt(time, buttonName) {
  server.clock.setNow(backend.getTestInstant(`2026-07-14 ${time}`));
  await press(buttonName);
}

test('an entry from 09:00 to 17:00 with a 30 minute break shows 7 h 30 m', async () => {
  const { staff } = await backend.createWorkspaceFixture(server);
  const device = await launchAppAs(staff);

  await pressAt('09:00', 'Clock in');
  await pressAt('12:00', 'Start break');
  await pressAt('12:30', 'End break');
  await pressAt('17:00', 'Clock out');
  await waitUntilOutboxIsEmpty(device);
  navigateTo('/time-clock/timesheet');

  expect(await screen.findByText('9:00 AM – 5:00 PM · 30 m break')).toBeOnTheScreen();
  expect(screen.getAllByText('7 h 30 m')).not.toHaveLength(0);
});
