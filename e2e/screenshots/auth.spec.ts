import { randomUUID } from 'node:crypto';
import { extractInviteToken } from '@car-wash/domain';
import { createOperationContext } from '../../apps/server/src/context';
import { createWorkspace } from '../../apps/server/src/features/workspace/create-workspace';
import { createTestMember, createTestWorkspace } from '../../apps/server/test/support/factories';
import { DEMO_PASSWORD, NO_MEMBERSHIP_EMAIL } from '../../dev/demo/demo-team';
import { defineScreenshots } from '../support/screenshot-test';

function signInAs(email, password = DEMO_PASSWORD) {
  return async (phone) => {
    await phone.fillField('E-mail', email);
    await phone.fillField('Password', password);
    await phone.press(/^Sign in$/);
  };
}

async function signInInSpanish(phone) {
  await phone.fillField('Correo', 'maria@example.com');
  await phone.fillField('Contraseña', DEMO_PASSWORD);
  await phone.press('Iniciar sesión');
}

async function createInviteUrl({ server }) {
  const email = `owner.${randomUUID().slice(0, 4)}@example.com`;
  await createWorkspace(createOperationContext(server.services), {
    name: 'Shine Detailing',
    timezone: 'America/Chicago',
    site: 'Main',
    email,
    language: 'en',
  });
  await server.runDueJobs();
  return `/invite#${extractInviteToken(server.inbox.listMailsTo(email).at(-1).text)}`;
}

async function signInWithTwoMemberships(phone, { server }) {
  const email = 'two.jobs@example.com';
  for (const name of ['Blue Wave Car Wash', 'Shine Detailing']) {
    await createTestMember(server, (await createTestWorkspace(server, { name })).id, { name: 'Noor Haddad', email });
  }
  await signInAs(email)(phone);
}

async function requestResetCode(phone) {
  await phone.fillField('E-mail', 'ana@example.com');
  await phone.press('Send code');
}

async function refuseBreak(phone) {
  const headers = { 'access-control-allow-origin': '*' };
  await phone.page.route('**/breaks/**', (route) =>
    route.fulfill({ status: 403, headers, json: { code: 'forbidden', message: '' } }),
  );
  await phone.press('Start break');
  await phone.press('Review');
}

async function openPendingWrites(phone) {
  await phone.press('Start break');
  await phone.press('will send later');
}

const lockedPhone = { route: '/', member: 'ana', settings: { biometrics: 'fails' }, hasVariants: false };

defineScreenshots('auth', [
  { name: 'sign-in', route: '/sign-in', hasDark: true },
  { name: 'sign-in-invalid-spanish', route: '/sign-in', language: 'es', act: (phone) => phone.press('Iniciar sesión') },
  { name: 'sign-in-wrong-password', route: '/sign-in', act: signInAs('ana@example.com', 'wrong') },
  { name: 'sign-in-no-access', route: '/sign-in', act: signInAs(NO_MEMBERSHIP_EMAIL) },
  { name: 'sign-in-offline', route: '/sign-in', state: 'offline', act: signInAs('ana@example.com') },
  { name: 'sign-in-workspaces', hasLargeText: true, route: '/sign-in', act: signInWithTwoMemberships },
  { name: 'reset-password', route: '/reset-password' },
  { name: 'reset-password-code', hasLargeText: true, route: '/reset-password', act: requestResetCode },
  { name: 'invite-paste', route: '/invite' },
  { name: 'invite', hasLargeText: true, route: '/invite', url: createInviteUrl },
  { name: 'invite-long', route: '/invite', url: createInviteUrl, hasLongText: true },
  { name: 'invite-offline', route: '/invite', settings: { isOnline: false } },
  { name: 'invite-used', route: '/invite', url: `/invite#${'a'.repeat(43)}` },
  { name: 'lock-setup', hasLargeText: true, route: '/sign-in', act: signInAs('luis@example.com') },
  { name: 'lock-setup-spanish', route: '/sign-in', language: 'es', act: signInInSpanish },
  { name: 'lock', hasLargeText: true, ...lockedPhone, act: (phone) => phone.enterPin('24') },
  { name: 'lock-long', ...lockedPhone, hasLongText: true },
  { name: 'lock-wrong-pin-spanish', ...lockedPhone, language: 'es', act: (phone) => phone.enterPin('0000') },
  { name: 'not-found', route: '/+not-found', url: '/unknown' },
  { name: 'outbox-empty', route: '/outbox', member: 'ana' },
  { name: 'outbox-pending', route: '/outbox', url: '/', member: 'ana', state: 'offline', act: openPendingWrites },
  { name: 'outbox-refused', hasLargeText: true, route: '/outbox', url: '/', member: 'ana', act: refuseBreak },
]);
