import * as domain from '@car-wash/domain';
import { beforeEach, expect, test } from 'vitest';
import { remindOwnersJob } from '../../src/features/privacy/requests';
import { createTestMember, createWorkspaceFixture, getTestInstant, listNotifications } from '../support/factories';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import { punchShift } from '../support/time-entries';
import { createTestDeletionRequest, deleteTestMember } from './support';

const REMINDER_SUBJECT = 'Reminder: the deletion request from Ana Ruiz is still open. Due Aug 13';

const server = await startSuiteServer();
let workspace, site, owner, staff, coworker;

beforeEach(async () => {
  ({ workspace, site, owner, staff, coworker } = await createWorkspaceFixture(server));
});

const listRequests = async (status = 'pending') =>
  (await owner.call(domain.listDeletionRequestsEndpoint, { status })).items;

async function listOwnerSubjects() {
  await server.runDueJobs();
  return server.inbox.listMailsTo(owner.email).map(({ subject }) => subject);
}

async function runRemindersAt(...localDateTimes) {
  for (const localDateTime of localDateTimes) {
    server.clock.setNow(getTestInstant(localDateTime));
    await server.runWorkspaceJob(remindOwnersJob);
  }
}

const listReminderSubjects = async () => (await listOwnerSubjects()).filter((subject) => subject === REMINDER_SUBJECT);

test('the privacy details list the active owners as contacts', async () => {
  const { contacts } = await staff.call(domain.getPrivacyDetailsEndpoint, {});

  expect(contacts).toEqual([{ id: owner.id, name: owner.name, photo: null, email: owner.email, phone: '' }]);
});

test('a request is due 30 days after its date in the workspace timezone', async () => {
  server.clock.setNow(getTestInstant('2026-07-14 23:30'));

  await staff.call(domain.requestDeletionEndpoint, {});

  expect(await listRequests()).toMatchObject([{ member: { id: staff.id }, source: 'app', dueDate: '2026-08-13' }]);
});

test('a request notifies the owner', async () => {
  const requestId = await createTestDeletionRequest(server, staff);

  expect(await listNotifications(server, owner)).toEqual([
    {
      kind: 'account',
      refType: 'deletion_request',
      refId: requestId,
      title: 'Ana Ruiz asks you to delete their data by Aug 13',
    },
  ]);
});

test('a request mails the owner', async () => {
  await staff.call(domain.requestDeletionEndpoint, {});

  expect(await listOwnerSubjects()).toEqual(['Ana Ruiz asks you to delete their data by Aug 13']);
});

test('a second request keeps the first due date', async () => {
  await staff.call(domain.requestDeletionEndpoint, {});
  server.clock.setNow(getTestInstant('2026-07-20 09:00'));

  await staff.call(domain.requestDeletionEndpoint, {});

  const { deletionRequest } = await staff.call(domain.getPrivacyDetailsEndpoint, {});
  expect(deletionRequest).toEqual({ requestedAt: TEST_NOW, dueDate: '2026-08-13' });
});

test('a withdrawn request cannot be completed', async () => {
  const requestId = await createTestDeletionRequest(server, staff);

  await staff.call(domain.withdrawDeletionRequestEndpoint, {});

  await expect(owner.call(domain.completeDeletionRequestEndpoint, { requestId })).rejects.toMatchObject({
    status: 404,
  });
});

test('a withdrawal replaces the owner’s notification', async () => {
  await staff.call(domain.requestDeletionEndpoint, {});

  await staff.call(domain.withdrawDeletionRequestEndpoint, {});

  expect(await listNotifications(server, owner)).toMatchObject([{ title: 'Ana Ruiz withdrew their deletion request' }]);
});

test('a request shows that the member is clocked in', async () => {
  await punchShift(staff, site, { clockIn: '2026-07-14 07:00' });

  await staff.call(domain.requestDeletionEndpoint, {});

  expect(await listRequests()).toMatchObject([{ isClockedIn: true }]);
});

test('pending and completed requests are listed apart', async () => {
  const pendingId = await createTestDeletionRequest(server, staff);
  const completedId = await deleteTestMember(server, owner, coworker);

  expect([await listRequests('pending'), await listRequests('completed')]).toMatchObject([
    [{ id: pendingId }],
    [{ id: completedId }],
  ]);
});

test('no reminder is sent before 09:00 on the first reminder date', async () => {
  await staff.call(domain.requestDeletionEndpoint, {});

  await runRemindersAt('2026-07-29 12:00', '2026-07-30 08:05');

  expect(await listReminderSubjects()).toHaveLength(0);
});

test('each reminder date sends one reminder', async () => {
  await staff.call(domain.requestDeletionEndpoint, {});

  await runRemindersAt('2026-07-30 09:05', '2026-07-30 10:05', '2026-07-31 09:05', '2026-08-06 09:05');

  expect(await listReminderSubjects()).toHaveLength(2);
});

test('a reminder that was missed during downtime is sent later', async () => {
  await staff.call(domain.requestDeletionEndpoint, {});

  await runRemindersAt('2026-08-02 15:05');

  expect(await listNotifications(server, owner)).toMatchObject([{ title: REMINDER_SUBJECT }]);
});

test('a completed request causes no reminder', async () => {
  await deleteTestMember(server, owner, staff);

  await runRemindersAt('2026-08-13 09:05');

  expect(await listNotifications(server, owner)).toEqual([]);
});

test('the second page continues after the first', async () => {
  const requestIds = [];
  for (let index = 0; index <= domain.PAGE_SIZE; index++) {
    server.clock.setNow(domain.addMinutes(TEST_NOW, index));
    const member = await createTestMember(server, workspace.id, { name: `Member ${index}` });
    requestIds.push(await createTestDeletionRequest(server, member));
  }
  const firstPage = await owner.call(domain.listDeletionRequestsEndpoint, { status: 'pending' });

  const { items } = await owner.call(domain.listDeletionRequestsEndpoint, {
    status: 'pending',
    cursor: firstPage.nextCursor,
  });

  expect([...firstPage.items, ...items].map(({ id }) => id)).toEqual(requestIds);
});
