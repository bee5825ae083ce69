import { screen } from '@testing-library/react-native';
import { backend, launchAppAs, server } from '../support/app';

let staff;

beforeEach(async () => {
  ({ staff } = await backend.createWorkspaceFixture(server));
});

test('Home says so when nothing is due', async () => {
  await launchAppAs(staff);

  expect(await screen.findByText('Nothing is due today')).toBeOnTheScreen();
});

test('Home does not report an empty day before the tasks have loaded', async () => {
  await launchAppAs(staff, '/', { isOnline: false });
  await screen.findByText('Damage claim');

  expect(screen.queryByText('Nothing is due today')).toBeNull();
});
