import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createLogger } from '../../src/logger';
import { createTestMember, createWorkspaceFixture, listNotifications } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { startLoopbackPushService } from './loopback-push-service';
import {
  deleteQueuedJobs,
  listPushTokens,
  registerTestPushToken,
  runDelayedJobs,
  sendTestNotification,
} from './support';

// expo-server-sdk reads EXPO_BASE_URL when it is imported, so the sender is imported after the variable is set.
const pushService = await startLoopbackPushService();
vi.stubEnv('EXPO_BASE_URL', pushService.url);
const { createExpoPushSender } = await import('../../src/push/expo-push-sender');
afterAll(() => pushService.close());

const logLines = [];
const server = await startSuiteServer({ logger: createLogger('warn', { write: (line) => logLines.push(line) }) });
server.services.pushSender = createExpoPushSender('access-token');
let workspace, staff, coworker, pushToken;

beforeEach(async () => {
  ({ workspace, staff, coworker } = await createWorkspaceFixture(server));
  pushToken = await registerTestPushToken(staff);
  await deleteQueuedJobs(server);
  pushService.reset();
  logLines.length = 0;
});

const listRequestedTokens = () => pushService.requests.map(({ messages }) => messages.map(({ to }) => to));

async function notifyAndRunJobs(recipients = [staff]) {
  await sendTestNotification(server, recipients);
  await server.runDueJobs();
}

test('sends the payload with high priority, the Android channel and the access token', async () => {
  await notifyAndRunJobs();

  const data = { refType: 'task', refId: 'task-1', title: 'New task' };
  expect(pushService.requests).toEqual([
    {
      authorization: 'Bearer access-token',
      messages: [{ to: pushToken, body: 'New task', data, sound: 'default', priority: 'high', channelId: 'default' }],
    },
  ]);
});

describe('with 101 recipients', () => {
  let recipients;

  beforeEach(async () => {
    const members = Array.from({ length: 100 }, () => createTestMember(server, workspace.id, { name: 'Washer' }));
    recipients = [staff, ...(await Promise.all(members))];
    await Promise.all(recipients.map((member) => registerTestPushToken(member)));
  });

  test('sends batches of at most 100 messages', async () => {
    await notifyAndRunJobs(recipients);

    expect(listRequestedTokens().map((tokens) => tokens.length)).toEqual(expect.arrayContaining([100, 1]));
  });

  test('repeats only the batch that failed', async () => {
    pushService.failureStatuses = [503];

    await notifyAndRunJobs(recipients);
    await runDelayedJobs(server);

    expect(listRequestedTokens().flat()).toHaveLength(101);
  });
});

describe('failed request', () => {
  test('is retried at once after a 429', async () => {
    pushService.failureStatuses = [429];

    await notifyAndRunJobs();

    expect(listRequestedTokens()).toEqual([[pushToken]]);
  });

  test('is logged', async () => {
    pushService.failureStatuses = [503];

    await notifyAndRunJobs();

    expect(logLines.join()).toContain('send_pushes');
  });

  test('keeps the notification', async () => {
    pushService.failureStatuses = [503];

    await notifyAndRunJobs();

    expect(await listNotifications(server, staff)).toHaveLength(1);
  });
});

describe('error ticket', () => {
  test('deletes only the token that is DeviceNotRegistered', async () => {
    const coworkerToken = await registerTestPushToken(coworker);
    pushService.ticketErrors[pushToken] = 'DeviceNotRegistered';

    await notifyAndRunJobs([staff, coworker]);

    expect([await listPushTokens(server, staff), await listPushTokens(server, coworker)]).toEqual([
      [],
      [coworkerToken],
    ]);
  });

  test('resends only the message that is MessageRateExceeded', async () => {
    await registerTestPushToken(coworker);
    pushService.ticketErrors[pushToken] = 'MessageRateExceeded';
    await notifyAndRunJobs([staff, coworker]);
    pushService.reset();

    await runDelayedJobs(server);

    expect(listRequestedTokens()).toEqual([[pushToken]]);
  });

  test('keeps the token for InvalidCredentials', async () => {
    pushService.ticketErrors[pushToken] = 'InvalidCredentials';

    await notifyAndRunJobs();

    expect(await listPushTokens(server, staff)).toEqual([pushToken]);
  });

  test('is logged with its code and without the token', async () => {
    pushService.ticketErrors[pushToken] = 'InvalidCredentials';

    await notifyAndRunJobs();

    expect(logLines.join()).toContain('InvalidCredentials');
    expect(logLines.join()).not.toContain(pushToken);
  });
});

describe('receipt', () => {
  test('keeps the token when it is ok', async () => {
    await notifyAndRunJobs();

    await runDelayedJobs(server);

    expect(await listPushTokens(server, staff)).toEqual([pushToken]);
  });

  test('deletes the token when it is DeviceNotRegistered', async () => {
    pushService.receiptErrors[pushToken] = 'DeviceNotRegistered';
    await notifyAndRunJobs();

    await runDelayedJobs(server);

    expect(await listPushTokens(server, staff)).toEqual([]);
  });

  test('is fetched again when it was not ready', async () => {
    pushService.receiptErrors[pushToken] = 'DeviceNotRegistered';
    pushService.areReceiptsReady = false;
    await notifyAndRunJobs();
    await runDelayedJobs(server);
    pushService.areReceiptsReady = true;

    await runDelayedJobs(server);

    expect(await listPushTokens(server, staff)).toEqual([]);
  });
});
