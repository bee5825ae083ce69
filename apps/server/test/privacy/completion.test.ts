import { randomUUID } from 'node:crypto';
import * as domain from '@car-wash/domain';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createOperationContext } from '../../src/context';
import { issueInvite } from '../../src/features/auth/invites';
import { deleteExpiredPrivacyRecordsJob } from '../../src/features/privacy/jobs';
import { runDelayedJobs, sendTestNotification } from '../notifications/support';
import { createTestMember, createWorkspaceFixture, listNotifications, TEST_PASSWORD } from '../support/factories';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import { createTestDeletionRequest, deleteTestMember, findTablesContaining } from './support';

const server = await startSuiteServer();
let workspace, site, owner, manager, staff;

beforeEach(async () => {
  ({ workspace, site, owner, manager, staff } = await createWorkspaceFixture(server));
});

const signIn = ({ email }) => server.call(domain.signInEndpoint, { email, password: TEST_PASSWORD });
const listSubjects = ({ email }) => server.inbox.listMailsTo(email).map(({ subject }) => subject);
const getCompletion = async (requestId) =>
  (await owner.call(domain.getDeletionRequestEndpoint, { requestId })).completion;
const buildMemberFields = (values) => ({
  name: staff.name,
  role: 'staff',
  siteIds: [site.id],
  isTechnician: false,
  phone: '',
  payrollId: '',
  ...values,
});

async function countLockedJobs() {
  return (await server.services.pool.query('select from graphile_worker.jobs where locked_at is not null')).rowCount;
}

async function runJobsWithRefusingInbox() {
  server.inbox.isRefusing = true;
  onTestFinished(() => void (server.inbox.isRefusing = false));
  await server.runDueJobs();
  // The worker records a failure after runDueJobs has returned.
  await expect.poll(countLockedJobs).toBe(0);
  server.inbox.isRefusing = false;
}

test('the member’s session ends', async () => {
  await deleteTestMember(server, owner, staff);

  await expect(staff.call(domain.getMembershipEndpoint, {})).rejects.toMatchObject({ status: 401 });
});

test('the member cannot sign in', async () => {
  await deleteTestMember(server, owner, staff);

  await expect(signIn(staff)).rejects.toMatchObject({ code: 'invalid_credentials' });
});

test('a login that another workspace uses still signs in there', async () => {
  const other = await createWorkspaceFixture(server);
  await createTestMember(server, other.workspace.id, { name: staff.name, email: staff.email, sites: [other.site] });

  await deleteTestMember(server, owner, staff);

  expect((await signIn(staff)).membership.workspace.id).toBe(other.workspace.id);
});

test('the request records who completed it, and that the notice was sent', async () => {
  const requestId = await deleteTestMember(server, owner, staff);
  await server.runDueJobs();

  expect(await getCompletion(requestId)).toEqual({
    completedAt: TEST_NOW,
    completerName: owner.name,
    noticeStatus: 'sent',
  });
});

test('the member gets the notice in their language', async () => {
  await staff.call(domain.updateProfileEndpoint, { language: 'es' });

  await deleteTestMember(server, owner, staff);
  await server.runDueJobs();

  expect(listSubjects(staff)).toEqual(['Blue Wave Car Wash eliminó tus datos']);
});

test('a second completion sends no second notice', async () => {
  const requestId = await deleteTestMember(server, owner, staff);

  await owner.call(domain.completeDeletionRequestEndpoint, { requestId });
  await server.runDueJobs();

  expect(listSubjects(staff)).toHaveLength(1);
});

test('the notice is sent on retry after an SMTP failure', async () => {
  await deleteTestMember(server, owner, staff);
  await runJobsWithRefusingInbox();

  await runDelayedJobs(server);

  expect(listSubjects(staff)).toHaveLength(1);
});

test('no table holds the address while the notice awaits a retry', async () => {
  await deleteTestMember(server, owner, staff);

  await runJobsWithRefusingInbox();

  expect(await findTablesContaining(server, staff.email)).toEqual([]);
});

test('an unsent notice is marked as failed after two days', async () => {
  const requestId = await deleteTestMember(server, owner, staff);
  server.clock.setNow('2026-07-16T14:01:00.000Z');

  await deleteExpiredPrivacyRecordsJob.run(createOperationContext(server.services), {});

  expect((await getCompletion(requestId)).noticeStatus).toBe('failed');
});

test('mail that was queued for the member is not sent', async () => {
  await issueInvite(createOperationContext(server.services), staff.id);
  await server.call(domain.requestPasswordResetEndpoint, { email: staff.email, language: 'en' });

  await deleteTestMember(server, owner, staff);
  await server.runDueJobs();

  expect(listSubjects(staff)).toEqual(['Blue Wave Car Wash deleted your data']);
});

test('a failed job whose error quotes the address is deleted', async () => {
  const { pool } = server.services;
  const { rows } = await pool.query(`select id from graphile_worker.add_job('failed_mail')`);
  const errorMessage = `550 <${staff.email}>: Recipient address rejected`;
  await pool.query('select graphile_worker.permanently_fail_jobs($1, $2)', [[rows[0].id], errorMessage]);

  await deleteTestMember(server, owner, staff);

  expect(await findTablesContaining(server, staff.email)).toEqual([]);
});

test('the attempt counters are deleted once their window has passed', async () => {
  await signIn(staff);
  await deleteTestMember(server, owner, staff);
  server.clock.setNow('2026-07-14T14:20:00.000Z');

  await runDelayedJobs(server);

  expect(await server.database.selectFrom('attemptCounters').selectAll().execute()).toEqual([]);
});

test('a write that commits after the erasure is erased by the follow-up job', async () => {
  await deleteTestMember(server, owner, staff);
  await server.database.updateTable('members').set({ phone: '555-0142' }).where('id', '=', staff.id).execute();

  await runDelayedJobs(server);

  expect(await findTablesContaining(server, '555-0142')).toEqual([]);
});

test.each(['Al', 'J. (Pepe) Núñez Jr.'])('only the notifications that name %s are deleted', async (name) => {
  const member = await createTestMember(server, workspace.id, { name, sites: [site] });
  for (const title of [`${name} asks for time off`, 'Alarm at Riverside']) {
    await sendTestNotification(server, [manager], { title: { en: title, es: title } });
  }

  await deleteTestMember(server, owner, member);

  expect((await listNotifications(server, manager)).map(({ title }) => title)).toEqual(['Alarm at Riverside']);
});

test('the last owner cannot be deleted', async () => {
  await expect(deleteTestMember(server, owner, owner)).rejects.toMatchObject({ status: 409, code: 'last_owner' });
});

test('an owner can complete their own request once another owner exists', async () => {
  const requestId = await createTestDeletionRequest(server, owner);
  const secondOwner = await createTestMember(server, workspace.id, { name: 'Sam Grant', role: 'owner' });

  await owner.call(domain.completeDeletionRequestEndpoint, { requestId });

  const { contacts } = await staff.call(domain.getPrivacyDetailsEndpoint, {});
  expect(contacts.map(({ id }) => id)).toEqual([secondOwner.id]);
});

test('a deleted member cannot be reactivated', async () => {
  await deleteTestMember(server, owner, staff);

  await expect(owner.call(domain.reactivateMemberEndpoint, { memberId: staff.id })).rejects.toMatchObject({
    code: 'member_erased',
  });
});

test('a deleted member cannot be edited', async () => {
  await deleteTestMember(server, owner, staff);

  const update = owner.call(domain.updateMemberEndpoint, buildMemberFields({ memberId: staff.id, phone: '555-0100' }));

  await expect(update).rejects.toMatchObject({ code: 'member_erased' });
});

test('a deleted member can be invited again with the same e-mail and payroll id', async () => {
  await owner.call(domain.updateMemberEndpoint, buildMemberFields({ memberId: staff.id, payrollId: 'P-7' }));
  await deleteTestMember(server, owner, staff);
  const memberId = randomUUID();

  await owner.call(
    domain.inviteMemberEndpoint,
    buildMemberFields({ memberId, email: staff.email, language: 'en', payrollId: 'P-7' }),
  );

  expect(await owner.call(domain.getManagedMemberEndpoint, { memberId })).toMatchObject({ status: 'invited' });
});
