import {
  deactivateMemberEndpoint,
  getPushSettingsEndpoint,
  markAllNotificationsReadEndpoint,
  setPushKindEndpoint,
  signOutEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { MAX_PUSH_AGE_MINUTES, sendPushesJob } from '../../src/features/notifications/push-jobs';
import { createSecondSession } from '../admin/support';
import { createWorkspaceFixture, listNotifications } from '../support/factories';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import {
  countQueuedJobs,
  deleteQueuedJobs,
  listPushTokens,
  registerTestPushToken,
  sendTestNotification,
} from './support';

const server = await startSuiteServer();
let owner, staff, coworker, pushToken;

beforeEach(async () => {
  ({ owner, staff, coworker } = await createWorkspaceFixture(server));
  pushToken = await registerTestPushToken(staff);
  await deleteQueuedJobs(server);
});

async function deliverPushes() {
  await server.runDueJobs();
  return server.pushSender.sentMessages.splice(0);
}

describe('delivery', () => {
  test('sends refType, refId and title to the recipient’s token', async () => {
    await sendTestNotification(server, [staff]);

    expect(await deliverPushes()).toEqual([
      { pushToken, payload: { refType: 'task', refId: 'task-1', title: 'New task' } },
    ]);
  });

  test('reaches each phone of the recipient', async () => {
    const secondToken = await registerTestPushToken(await createSecondSession(server, staff));

    await sendTestNotification(server, [staff]);

    expect((await deliverPushes()).map((message) => message.pushToken).sort()).toEqual([pushToken, secondToken].sort());
  });

  test('keeps the push of a long title under 4,096 bytes', async () => {
    await sendTestNotification(server, [staff], { title: { en: '🚗'.repeat(2000), es: '' } });

    const [{ payload }] = await deliverPushes();

    expect(Buffer.byteLength(JSON.stringify({ body: payload.title, data: payload }))).toBeLessThan(4096);
  });

  test('enqueues no job when no recipient has a token', async () => {
    await sendTestNotification(server, [coworker]);

    expect(await countQueuedJobs(server, sendPushesJob.name)).toBe(0);
  });

  test('skips a notification that was read before the job ran', async () => {
    await sendTestNotification(server, [staff]);

    await staff.call(markAllNotificationsReadEndpoint, {});

    expect(await deliverPushes()).toEqual([]);
  });

  test('sends one push for a notification that was replaced before the job ran', async () => {
    await sendTestNotification(server, [staff], { groupKey: 'channel-1' });
    server.clock.advanceMinutes(1);

    await sendTestNotification(server, [staff], { groupKey: 'channel-1' });

    expect(await deliverPushes()).toHaveLength(1);
  });

  test('skips a notification older than MAX_PUSH_AGE_MINUTES', async () => {
    await sendTestNotification(server, [staff]);

    server.clock.advanceMinutes(MAX_PUSH_AGE_MINUTES + 1);

    expect(await deliverPushes()).toEqual([]);
  });

  test('skips the token of an expired session', async () => {
    await server.database
      .updateTable('sessions')
      .set({ expiresAt: TEST_NOW })
      .where('memberId', '=', staff.id)
      .execute();

    await sendTestNotification(server, [staff]);

    expect(await deliverPushes()).toEqual([]);
  });

  test('skips a queued push after another member registers the token', async () => {
    await sendTestNotification(server, [staff]);

    await registerTestPushToken(coworker, pushToken);

    expect(await deliverPushes()).toEqual([]);
  });
});

describe('muted kind', () => {
  beforeEach(() => staff.call(setPushKindEndpoint, { kind: 'tasks', isEnabled: false }));

  test('is listed in the settings', async () => {
    expect(await staff.call(getPushSettingsEndpoint, {})).toEqual({ mutedKinds: ['tasks'] });
  });

  test('enqueues no job', async () => {
    await sendTestNotification(server, [staff]);

    expect(await countQueuedJobs(server, sendPushesJob.name)).toBe(0);
  });

  test('still creates the notification', async () => {
    await sendTestNotification(server, [staff]);

    expect(await listNotifications(server, staff)).toHaveLength(1);
  });

  test('does not affect another kind', async () => {
    await sendTestNotification(server, [staff], { kind: 'chat' });

    expect(await deliverPushes()).toHaveLength(1);
  });

  test('is pushed again after it is enabled', async () => {
    await staff.call(setPushKindEndpoint, { kind: 'tasks', isEnabled: true });

    await sendTestNotification(server, [staff]);

    expect(await deliverPushes()).toHaveLength(1);
  });
});

describe('token', () => {
  test('is replaced when the session registers another', async () => {
    const newToken = await registerTestPushToken(staff);

    expect(await listPushTokens(server, staff)).toEqual([newToken]);
  });

  test('moves to the member who registered it last', async () => {
    await registerTestPushToken(coworker, pushToken);

    expect([await listPushTokens(server, staff), await listPushTokens(server, coworker)]).toEqual([[], [pushToken]]);
  });

  test('is deleted at sign-out', async () => {
    await staff.call(signOutEndpoint, {});

    expect(await listPushTokens(server, staff)).toEqual([]);
  });

  test('is deleted at deactivation', async () => {
    await owner.call(deactivateMemberEndpoint, { memberId: staff.id });

    expect(await listPushTokens(server, staff)).toEqual([]);
  });

  test('is refused when it is not an Expo push token', async () => {
    await expect(registerTestPushToken(staff, 'native-token')).rejects.toMatchObject({ status: 400 });
  });
});
