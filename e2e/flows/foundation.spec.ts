import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getTimeClockEndpoint } from '@car-wash/domain';
import { expect, test } from '../support/flow-test';

test('the invite mailed by workspace:create leads through password and PIN to Home', async ({ server, openPhone }) => {
  const email = 'new.owner@example.com';
  const options = [
    '--name',
    'Shine Detailing',
    '--timezone',
    'America/Chicago',
    '--site',
    'Main Street',
    '--email',
    email,
  ];
  await promisify(execFile)('npm', ['run', 'workspace:create', '--', ...options], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  });
  await expect.poll(() => server.inbox.listMailsTo(email)).toHaveLength(1);
  const [inviteLink] = /http\S+/.exec(server.inbox.listMailsTo(email)[0].text);

  const phone = await openPhone(null, inviteLink);
  await phone.press('Open the app', 'link');
  await phone.fillField('Your name', 'Olivia Grant');
  await phone.fillField('Choose a password', 'chosen-password');
  await phone.press(/^Join$/);
  await phone.enterPin('1357');
  await phone.press('Continue');
  await phone.enterPin('1357');

  await expect(phone.getText(/, Olivia$/)).toBeVisible();
});

test('an offline clock-in followed by a restart gives exactly one row', async ({ server, fixture, openPhone }) => {
  const phone = await openPhone(fixture.staff);
  await phone.waitUntilCached(getTimeClockEndpoint);
  await phone.changeSettings({ isOnline: false });
  await phone.press(/^Clock in$/);

  await phone.restart();
  await expect(phone.getText('On the clock')).toBeVisible();
  await phone.changeSettings({ isOnline: true });
  await phone.waitUntilOutboxIsEmpty();

  const rows = await server.database
    .selectFrom('timeEntries')
    .select('status')
    .where('memberId', '=', fixture.staff.id)
    .execute();
  expect(rows).toEqual([{ status: 'open' }]);
});
