import {
  addMinutes,
  listNotificationsEndpoint,
  listUnreadNotificationsEndpoint,
  markAllNotificationsReadEndpoint,
  markNotificationReadEndpoint,
  MINUTES_PER_DAY,
  NOTIFICATION_RETENTION_DAYS,
  PAGE_SIZE,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createOperationContext, runInTransaction } from '../../src/context';
import { notifyMembers } from '../../src/features/notifications/notify-members';
import { deleteOldNotificationsJob } from '../../src/features/notifications/queries';
import { recordEvents } from '../admin/support';
import {
  createTestMember,
  createWorkspaceFixture,
  deactivateTestMember,
  listNotifications,
} from '../support/factories';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import { sendTestNotification, TASK_NOTIFICATION } from './support';

const server = await startSuiteServer();
let workspace, staff, coworker;

beforeEach(async () => {
  ({ workspace, staff, coworker } = await createWorkspaceFixture(server));
});

const listItems = async (member) => (await member.call(listNotificationsEndpoint, {})).items;
const listUnreadRefIds = async (member) =>
  (await member.call(listUnreadNotificationsEndpoint, {})).references.map(({ refId }) => refId);

describe('notifyMembers', () => {
  test('creates an unread notification', async () => {
    await sendTestNotification(server, [staff]);

    expect(await listItems(staff)).toMatchObject([
      { kind: 'tasks', refType: 'task', refId: 'task-1', title: 'New task', isRead: false, createdAt: TEST_NOW },
    ]);
  });

  test('is rolled back with the transaction of its cause', async () => {
    const transaction = runInTransaction({ ...createOperationContext(server.services), workspace }, async (context) => {
      await notifyMembers(context, { ...TASK_NOTIFICATION, recipientIds: [staff.id] });
      throw new Error('The cause failed');
    });

    await expect(transaction).rejects.toThrow('The cause failed');
    expect(await listItems(staff)).toEqual([]);
  });

  test('writes the title in the recipient’s language', async () => {
    const spanishMember = await createTestMember(server, workspace.id, { name: 'María', language: 'es' });

    await sendTestNotification(server, [spanishMember]);

    expect(await listItems(spanishMember)).toMatchObject([{ title: 'Nueva tarea' }]);
  });

  test('skips the member who caused it', async () => {
    await sendTestNotification(server, [staff, coworker], { sender: staff });

    expect(await listItems(staff)).toEqual([]);
  });

  test('skips a deactivated member', async () => {
    await deactivateTestMember(server, staff);

    await sendTestNotification(server, [staff]);

    expect(await listNotifications(server, staff)).toEqual([]);
  });

  test('replaces a read notification with the same groupKey by an unread one', async () => {
    await sendTestNotification(server, [staff], { groupKey: 'channel-1' });
    await staff.call(markAllNotificationsReadEndpoint, {});

    await sendTestNotification(server, [staff], { groupKey: 'channel-1', title: { en: 'Second', es: 'Segundo' } });

    expect(await listItems(staff)).toMatchObject([{ title: 'Second', isRead: false }]);
  });

  test('invalidates the recipients’ notification queries', async () => {
    const events = recordEvents(server, workspace);

    await sendTestNotification(server, [staff]);

    await vi.waitFor(() =>
      expect(events).toMatchObject([
        { audience: { memberIds: [staff.id] }, queryNames: ['listNotifications', 'listUnreadNotifications'] },
      ]),
    );
  });
});

describe('list', () => {
  test('is ordered newest first', async () => {
    await sendTestNotification(server, [staff], { refId: 'older' });
    server.clock.advanceMinutes(1);
    await sendTestNotification(server, [staff], { refId: 'newer' });

    expect((await listItems(staff)).map(({ refId }) => refId)).toEqual(['newer', 'older']);
  });

  test('pages through notifications with the same createdAt', async () => {
    for (let index = 0; index <= PAGE_SIZE; index++) await sendTestNotification(server, [staff]);

    const firstPage = await staff.call(listNotificationsEndpoint, {});
    const secondPage = await staff.call(listNotificationsEndpoint, { cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(PAGE_SIZE + 1);
  });

  test('pages newest first across dates', async () => {
    const refIds = Array.from({ length: PAGE_SIZE + 10 }, (_, index) => `item-${index}`);
    for (const refId of refIds) {
      await sendTestNotification(server, [staff], { refId });
      server.clock.advanceMinutes(MINUTES_PER_DAY / 4);
    }

    const firstPage = await staff.call(listNotificationsEndpoint, {});
    const secondPage = await staff.call(listNotificationsEndpoint, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ refId }) => refId)).toEqual(refIds.toReversed());
  });

  test('loses a notification after NOTIFICATION_RETENTION_DAYS', async () => {
    server.clock.setNow(addMinutes(TEST_NOW, -NOTIFICATION_RETENTION_DAYS * MINUTES_PER_DAY - 1));
    await sendTestNotification(server, [staff], { refId: 'expired' });
    server.clock.advanceMinutes(1);
    await sendTestNotification(server, [staff], { refId: 'retained' });
    server.clock.setNow(TEST_NOW);

    await deleteOldNotificationsJob.run(createOperationContext(server.services), {});

    expect(await listUnreadRefIds(staff)).toEqual(['retained']);
  });
});

describe('read state', () => {
  beforeEach(async () => {
    await sendTestNotification(server, [staff, coworker], { refId: 'first' });
    server.clock.advanceMinutes(10);
    await sendTestNotification(server, [staff, coworker], { refId: 'second' });
  });

  test('markNotificationRead changes only the referenced item', async () => {
    await staff.call(markNotificationReadEndpoint, { refType: 'task', refId: 'first' });

    expect(await listUnreadRefIds(staff)).toEqual(['second']);
  });

  test('markAllNotificationsRead changes every notification of the caller', async () => {
    await staff.call(markAllNotificationsReadEndpoint, {});

    expect(await listUnreadRefIds(staff)).toEqual([]);
  });

  test('markAllNotificationsRead changes none of a coworker', async () => {
    await staff.call(markAllNotificationsReadEndpoint, {});

    expect(await listUnreadRefIds(coworker)).toEqual(['second', 'first']);
  });

  test('a queued markAllNotificationsRead skips a notification created after the action', async () => {
    await staff.call(markAllNotificationsReadEndpoint, {}, { occurredAt: addMinutes(TEST_NOW, 5) });

    expect(await listUnreadRefIds(staff)).toEqual(['second']);
  });

  test('markAllNotificationsRead corrects for a device clock that is an hour behind', async () => {
    const deviceTime = addMinutes(server.clock.getNow(), -60);

    await staff.call(markAllNotificationsReadEndpoint, {}, { occurredAt: deviceTime, deviceTime });

    expect(await listUnreadRefIds(staff)).toEqual([]);
  });
});
