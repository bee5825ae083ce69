import { randomUUID } from 'node:crypto';
import { getMembershipEndpoint, listManagedMembersEndpoint } from '@car-wash/domain';
import { createWorkspaceFixture, listNotifications } from '../../apps/server/test/support/factories';
import { expect, test } from '../support/flow-test';

const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

async function inviteWasher(ownerPhone, email) {
  await ownerPhone.press('Invite someone');
  await ownerPhone.fillField('Full name', 'Nora Diaz');
  await ownerPhone.fillField('E-mail', email);
  await ownerPhone.press('Send invite');
  await expect(ownerPhone.getControl('Nora Diaz')).toContainText('Invited');
}

async function deactivateAna(ownerPhone) {
  await ownerPhone.press('Ana Ruiz');
  await ownerPhone.press(/^Deactivate$/);
  await expect(ownerPhone.getText('Deactivate Ana Ruiz?')).toBeVisible();
  await ownerPhone.press(/^Deactivate$/);
  await expect(ownerPhone.getControl('Reactivate')).toBeVisible();
}

test('an owner completes the first-run setup', async ({ server, openPhone }) => {
  const { owner } = await createWorkspaceFixture(server, { isSetupComplete: false });
  const email = createEmail();
  const phone = await openPhone(owner, '/', { position: { lat: 39.7392, lng: -104.9903 } });

  await phone.press('Get started');
  await phone.fillField('Business name', 'Mile High Wash');
  await phone.press(/^Time zone:/);
  await phone.press('Mountain Time', 'radio');
  await phone.press(/^Pay period starts on:/);
  await phone.press('Sunday', 'radio');
  await phone.press('Continue');
  await phone.fillField('Site name', 'Colfax');
  await phone.press('Use my location');
  await expect(phone.getControl('Location', 'textbox')).toHaveValue('39.7392, -104.9903');
  await phone.fillField('Clock radius', '150');
  await phone.press('Continue');
  await expect(phone.getText('Step 3 of 5')).toBeVisible();
  await phone.press('Continue');
  await phone.press('Skip for now');
  await inviteWasher(phone, email);
  await phone.press('Finish setup');

  await expect(phone.getControl(/^Clock in$/)).toBeVisible();
  const { workspace, sites } = await owner.call(getMembershipEndpoint, {});
  expect(workspace).toMatchObject({
    name: 'Mile High Wash',
    timezone: 'America/Denver',
    payPeriodStartDay: 0,
    isSetupComplete: true,
  });
  expect(sites[0]).toMatchObject({ name: 'Colfax', lat: 39.7392, lng: -104.9903, clockRadiusM: 150 });
  expect(server.inbox.listMailsTo(email)).toHaveLength(1);
});

test('a washer accepts the invite that the owner sent', async ({ server, fixture, openPhone }) => {
  const email = createEmail();
  await inviteWasher(await openPhone(fixture.owner, '/admin/members'), email);
  const [inviteLink] = server.inbox.listMailsTo(email)[0].text.match(/http\S+/);

  const washerPhone = await openPhone(null, inviteLink);
  await washerPhone.press('Open the app', 'link');
  await washerPhone.fillField('Choose a password', 'washer-password');
  await washerPhone.press(/^Join$/);
  await washerPhone.enterPin('2468');
  await washerPhone.press('Continue');
  await washerPhone.enterPin('2468');

  await expect(washerPhone.getControl(/^Clock in$/)).toBeVisible();
  const { items } = await fixture.owner.call(listManagedMembersEndpoint, { search: email });
  expect(items).toMatchObject([{ name: 'Nora Diaz', role: 'staff', status: 'active' }]);
});

test('deactivation signs the member out at once', async ({ fixture, openPhone }) => {
  const staffPhone = await openPhone(fixture.staff);
  await expect(staffPhone.getControl(/^Clock in$/)).toBeVisible();

  await deactivateAna(await openPhone(fixture.owner, '/admin/members'));

  await expect(staffPhone.getText('Your employer has turned off your access.')).toBeVisible();
});

test('a punch made offline before the deactivation reaches the manager', async ({ server, fixture, openPhone }) => {
  const staffPhone = await openPhone(fixture.staff);
  await expect(staffPhone.getControl(/^Clock in$/)).toBeEnabled();
  await staffPhone.changeSettings({ isOnline: false });
  await staffPhone.press(/^Clock in$/);
  await deactivateAna(await openPhone(fixture.owner, '/admin/members'));

  await staffPhone.changeSettings({ isOnline: true });

  await expect(staffPhone.getText('Your employer has turned off your access.')).toBeVisible();
  expect(await listNotifications(server, fixture.manager)).toMatchObject([{ refType: 'punch_conflict' }]);
});
