import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { backend, changeDeviceSettings, launchAppAs, navigateTo, press, server } from '../support/app';

let owner;

beforeEach(async () => {
  ({ owner } = await backend.createWorkspaceFixture(server));
});

describe('a form that is left during its request', () => {
  /** Returns a function that lets the request continue. */
  async function leaveWhileSaving(getResponse) {
    const device = await launchAppAs(owner);
    navigateTo('/outbox');
    navigateTo('/admin/payroll');
    await press('2 weeks', 'radio');
    const { fetch } = device;
    let releaseRequest;
    const release = new Promise((resolve) => (releaseRequest = resolve));
    device.fetch = (url, init) =>
      init.method === 'GET' ? fetch(url, init) : release.then(() => getResponse(() => fetch(url, init)));
    await press('Save');
    await press('Back');
    return releaseRequest;
  }

  test('does not close the screen below it', async () => {
    const releaseRequest = await leaveWhileSaving((sendRequest) => sendRequest());

    releaseRequest();

    await screen.findByText('Pay settings saved');
    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  });

  test('shows its failure', async () => {
    const releaseRequest = await leaveWhileSaving(() => ({
      ok: false,
      status: 403,
      text: async () => '{"code":"forbidden"}',
    }));

    releaseRequest();

    expect(await screen.findByText('Your role doesn’t allow this.')).toBeOnTheScreen();
  });
});

describe('the date dialog of Android', () => {
  async function openDialog() {
    const device = await launchAppAs(owner);
    const Picker = jest.fn(() => <Text>Date dialog</Text>);
    device.dateTimePicker = { presentation: 'dialog', Picker };
    navigateTo('/tasks/new');
    await press(/^Due date:/);
    return { device, Picker };
  }

  test('does not render again with its form', async () => {
    const { Picker } = await openDialog();

    await press('Create task');

    expect(Picker).toHaveBeenCalledTimes(1);
  });

  test('closes when the app is obscured', async () => {
    const { device } = await openDialog();
    await screen.findByText('Date dialog');

    changeDeviceSettings(device, { appState: 'background' });

    expect(screen.queryByText('Date dialog', { includeHiddenElements: true })).toBeNull();
  });
});
