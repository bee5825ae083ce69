import { getTimeClockEndpoint } from '@car-wash/domain';
import { screen } from '@testing-library/react-native';
import { backend, launchAppAs, press, server, waitUntilOutboxIsEmpty } from '../support/app';

test('a clock-in 500 m from a site with a 200 m radius creates an entry flagged offSite', async () => {
  const { staff, site } = await backend.createWorkspaceFixture(server);
  const device = await launchAppAs(staff, '/time-clock', {
    position: backend.offsetLocation(site, { northMeters: 500 }),
  });

  await press('Clock in');
  await waitUntilOutboxIsEmpty(device);

  expect(await screen.findByText('Off site')).toBeOnTheScreen();
  expect((await staff.call(getTimeClockEndpoint, {})).entries).toMatchObject([
    { offSite: true, clockInDistanceM: 500 },
  ]);
});
