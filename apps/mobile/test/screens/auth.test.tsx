import { screen } from '@testing-library/react-native';
import { storeSession } from '../fakes/stored-session';
import {
  backend,
  changeDeviceSettings,
  createDevice,
  enterPin,
  fillField,
  launchApp,
  launchAppAs,
  navigateTo,
  press,
  server,
  signIn,
  waitUntilOutboxIsEmpty,
} from '../support/app';
import { getSignedIn } from '../support/test-device';

let staff;

beforeEach(async () => {
  ({ staff } = await backend.createWorkspaceFixture(server));
});

async function launchLocked(url, lockMethod = 'pin', settings = {}) {
  const device = createDevice(settings);
  storeSession(device, await getSignedIn(staff), lockMethod);
  launchApp(device, url);
  return device;
}

describe('sign-in', () => {
  test('leads through the lock setup to Home', async () => {
    launchApp(createDevice());

    await signIn(staff.email);
    await enterPin('13579');
    await press('Continue');
    await enterPin('13579');

    expect(await screen.findByText('Morning, Ana')).toBeOnTheScreen();
  });

  test('says so when the server is unreachable', async () => {
    launchApp(createDevice({ isOnline: false }));

    await signIn(staff.email);

    expect(await screen.findByText('Can’t sign in right now')).toBeOnTheScreen();
  });

  test('asks an account with two memberships to choose a workspace', async () => {
    const workspace = await backend.createTestWorkspace(server, { name: 'Shine Detailing' });
    await backend.createTestMember(server, workspace.id, { name: 'Ana Ruiz', email: staff.email });
    launchApp(createDevice());

    await signIn(staff.email);
    await press('Shine Detailing');

    expect(await screen.findByText('Choose a PIN')).toBeOnTheScreen();
  });

  test('the lock setup returns from the repetition to a new PIN', async () => {
    launchApp(createDevice());
    await signIn(staff.email);
    await enterPin('1357');
    await press('Continue');

    await press('Start over');

    expect(await screen.findByText('Choose a PIN')).toBeOnTheScreen();
  });

  test('the lock setup lets the member sign out', async () => {
    launchApp(createDevice());
    await signIn(staff.email);

    await press('Sign out');
    await screen.findByText('Sign out?');
    await press('Sign out');

    expect(await screen.findByText('Forgot password?')).toBeOnTheScreen();
  });

  test('the password reset starts with the e-mail typed at sign-in', async () => {
    launchApp(createDevice());
    await fillField('E-mail', 'ana+work@example.com');

    await press('Forgot password?');
    await press('Send code');

    expect(await screen.findByText(/^If ana\+work@example.com has an account/)).toBeOnTheScreen();
  });

  test('the password reset says that it needs a connection', async () => {
    launchApp(createDevice({ isOnline: false }));

    await press('Forgot password?');

    expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
  });

  test('a mailed code resets the password', async () => {
    launchApp(createDevice());

    await press('Forgot password?');
    await fillField('E-mail', staff.email);
    await press('Send code');
    await screen.findByLabelText('Code');
    await server.runDueJobs();
    await fillField('Code', /\d{8}/.exec(server.inbox.listMailsTo(staff.email)[0].text)[0]);
    await fillField('New password', 'new-password');
    await press('Change password');

    expect(await screen.findByText('Password changed. Sign in with it.')).toBeOnTheScreen();
  });

  test('a pasted invite link opens the invite', async () => {
    await backend.issueInvite({ database: server.database, now: server.clock.getNow() }, staff.id);
    await server.runDueJobs();
    launchApp(createDevice({ copiedText: server.inbox.listMailsTo(staff.email)[0].text }));

    await press('I have an invite link');
    await press('Paste');
    await press('Continue');

    expect(await screen.findByText('Join Blue Wave Car Wash')).toBeOnTheScreen();
  });
});

describe('an invite of the member who is signed in', () => {
  async function acceptOwnInvite() {
    await backend.issueInvite({ database: server.database, now: server.clock.getNow() }, staff.id);
    await server.runDueJobs();
    const device = await launchAppAs(staff, '/', { copiedText: server.inbox.listMailsTo(staff.email)[0].text });
    await screen.findByText('Morning, Ana');
    navigateTo('/invite');
    await press('Paste');
    await press('Continue');
    await fillField('Your name', 'Anita Ruiz');
    await press('Join');
    await screen.findByText('Morning, Anita');
    return device;
  }

  test("shows the new session's changes", async () => {
    const device = await acceptOwnInvite();

    await press('Clock in');
    await waitUntilOutboxIsEmpty(device);

    expect(await screen.findByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
  });
});

describe('lock', () => {
  test('a stored session opens offline', async () => {
    await launchAppAs(staff, '/', { isOnline: false });

    expect(await screen.findByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
  });

  test('a deep link waits for the unlock', async () => {
    await launchLocked('/outbox');
    await screen.findByText('Enter your PIN');
    expect(screen.queryByText('Unsent changes', { includeHiddenElements: true })).toBeNull();

    await enterPin();

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  test('the PIN unlocks when biometrics fail', async () => {
    await launchLocked('/', 'biometric', { biometrics: 'fails' });

    await enterPin();

    expect(await screen.findByText('Morning, Ana')).toBeOnTheScreen();
  });

  test('5 wrong PINs sign out', async () => {
    await launchLocked('/');

    await enterPin('0000'.repeat(5));

    expect(await screen.findByText('The PIN was wrong 5 times. Sign in to choose a new one.')).toBeOnTheScreen();
  });

  test('the app switcher shows a cover', async () => {
    const device = await launchAppAs(staff);

    changeDeviceSettings(device, { appState: 'inactive' });

    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  });

  test('a confirmation behind the lock does not reach the sign-in screen', async () => {
    const device = await launchAppAs(staff, '/more');
    await press('Sign out');
    changeDeviceSettings(device, { appState: 'background' });
    server.clock.advanceMinutes(6);
    changeDeviceSettings(device, { appState: 'active' });

    await enterPin('0000'.repeat(5));

    await screen.findByText('You were signed out');
    expect(screen.queryByText('Sign out?')).toBeNull();
  });

  test('the lock hides an open sheet', async () => {
    const device = await launchAppAs(staff, '/more');
    await press('Sign out');
    await screen.findByText('Sign out?');

    changeDeviceSettings(device, { appState: 'background' });
    server.clock.advanceMinutes(6);
    changeDeviceSettings(device, { appState: 'active' });

    expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull();
  });
});
