import { randomUUID } from 'node:crypto';
import { addMinutes, getWorkOrderEndpoint } from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createWorkspaceFixture, listNotifications } from '../support/factories';
import { createUploadedPhoto } from '../support/photos';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import { changeTestStatus, createTestAsset, createTestWorkOrder } from './equipment-factories';

const server = await startSuiteServer();
let site, manager, staff, technician, workOrderId;

beforeEach(async () => {
  ({ site, manager, staff, technician } = await createWorkspaceFixture(server));
  workOrderId = await createTestWorkOrder(staff, await createTestAsset(manager, site));
});

function getWorkOrder() {
  return staff.call(getWorkOrderEndpoint, { workOrderId });
}

test('starting an unassigned work order assigns it to the actor', async () => {
  await changeTestStatus(technician, workOrderId, 'in_progress');

  expect(await getWorkOrder()).toMatchObject({ status: 'in_progress', assignee: { id: technician.id } });
});

test('closing an unassigned work order assigns it to the actor', async () => {
  await changeTestStatus(technician, workOrderId, 'done');

  expect((await getWorkOrder()).assignee).toMatchObject({ id: technician.id });
});

test('a washer cannot change the status', async () => {
  await expect(changeTestStatus(staff, workOrderId, 'done')).rejects.toMatchObject({ status: 403 });
});

test('a hold needs a reason', async () => {
  const request = changeTestStatus(technician, workOrderId, 'on_hold', { note: ' ' });

  await expect(request).rejects.toMatchObject({ status: 400, fields: { note: 'hold_reason_required' } });
});

test('closing stores the note and photos', async () => {
  const key = await createUploadedPhoto(server, technician, 'work-order');

  await changeTestStatus(technician, workOrderId, 'done', { note: 'New roller', photoKeys: [key] });

  expect((await getWorkOrder()).events).toMatchObject([{ status: 'done', note: 'New roller', photos: [{ key }] }]);
});

test('closing notifies the reporter', async () => {
  await changeTestStatus(technician, workOrderId, 'done');

  expect(await listNotifications(server, staff)).toMatchObject([{ title: 'Work order done: Roller jams' }]);
});

test('reopening clears the closing time', async () => {
  await changeTestStatus(technician, workOrderId, 'done');

  await changeTestStatus(manager, workOrderId, 'open');

  expect(await getWorkOrder()).toMatchObject({ status: 'open', closedAt: null });
});

test('a queued change to open is refused after a later close', async () => {
  await changeTestStatus(manager, workOrderId, 'done');

  const request = changeTestStatus(technician, workOrderId, 'open', {}, { occurredAt: addMinutes(TEST_NOW, -30) });

  await expect(request).rejects.toMatchObject({ status: 409, code: 'work_order_already_done' });
});

test('a phone whose clock is behind reopens a work order', async () => {
  const deviceTime = addMinutes(TEST_NOW, -30);
  await changeTestStatus(manager, workOrderId, 'done');

  await changeTestStatus(technician, workOrderId, 'open', {}, { occurredAt: deviceTime, deviceTime });

  expect(await getWorkOrder()).toMatchObject({ status: 'open' });
});

test.each([
  ['ahead of the server', 600],
  ['before the work order was created', -600],
])('a device time %s is clamped', async (_description, offsetMinutes) => {
  await changeTestStatus(technician, workOrderId, 'done', {}, { occurredAt: addMinutes(TEST_NOW, offsetMinutes) });

  expect(await getWorkOrder()).toMatchObject({ closedAt: TEST_NOW });
});

test('of two concurrent closes, one succeeds and both notes are kept', async () => {
  await Promise.allSettled([
    changeTestStatus(technician, workOrderId, 'done', { note: 'New roller' }),
    changeTestStatus(manager, workOrderId, 'done', { note: 'Duplicate' }),
  ]);

  expect((await getWorkOrder()).events.map(({ kind }) => kind)).toEqual(['status_change', 'comment']);
});

test('more concurrent refusals than the pool has connections each keep their note', async () => {
  const requestCount = 2 * server.services.pool.options.max;
  await changeTestStatus(manager, workOrderId, 'done');

  await Promise.allSettled(
    Array.from({ length: requestCount }, () => changeTestStatus(technician, workOrderId, 'done', { note: 'Greased' })),
  );

  expect((await getWorkOrder()).events.filter(({ kind }) => kind === 'comment')).toHaveLength(requestCount);
});

describe('putting a closed work order on hold', () => {
  let content;

  beforeEach(async () => {
    await changeTestStatus(manager, workOrderId, 'done');
    const photoKeys = [await createUploadedPhoto(server, technician, 'work-order')];
    content = { eventId: randomUUID(), note: 'Waiting for a roller', photoKeys };
  });

  function putOnHold() {
    return changeTestStatus(technician, workOrderId, 'on_hold', content).catch((error) => error);
  }

  test('answers an error that names the current status', async () => {
    expect(await putOnHold()).toMatchObject({ status: 409, code: 'work_order_already_done' });
  });

  test('keeps the note and photo as a comment', async () => {
    await putOnHold();

    expect(await getWorkOrder()).toMatchObject({
      status: 'done',
      events: [{ status: 'done' }, { kind: 'comment', note: content.note, photos: [{ key: content.photoKeys[0] }] }],
    });
  });

  test('keeps one comment when it is retried', async () => {
    await putOnHold();
    await putOnHold();

    expect((await getWorkOrder()).events).toHaveLength(2);
  });

  test('succeeds once, as the latest event, when it is retried after a reopening', async () => {
    await putOnHold();
    await changeTestStatus(manager, workOrderId, 'open');

    await putOnHold();

    expect((await getWorkOrder()).events.map(({ status }) => status)).toEqual(['done', 'open', 'on_hold']);
  });
});
