import { randomUUID } from 'node:crypto';
import {
  addMinutes,
  addWorkOrderCommentEndpoint,
  getSiteEquipmentEndpoint,
  getWorkOrderEndpoint,
  listAssignedWorkOrdersEndpoint,
  listClosedWorkOrdersEndpoint,
  PAGE_SIZE,
  updateWorkOrderEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createWorkspaceFixture, deactivateTestMember, listNotifications } from '../support/factories';
import { createUploadedPhoto } from '../support/photos';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import {
  assignTestWorkOrder,
  changeTestStatus,
  createTestAsset,
  createTestWorkOrder,
  WORK_ORDER_FIELDS,
} from './equipment-factories';

const server = await startSuiteServer();
let site, manager, staff, coworker, technician, otherSiteManager, assetId, workOrderId;

beforeEach(async () => {
  ({ site, manager, staff, coworker, technician, otherSiteManager } = await createWorkspaceFixture(server));
  assetId = await createTestAsset(manager, site);
  workOrderId = await createTestWorkOrder(staff, assetId);
});

function getWorkOrder(id = workOrderId) {
  return staff.call(getWorkOrderEndpoint, { workOrderId: id });
}

async function listTitles(member) {
  return (await listNotifications(server, member)).map(({ title }) => title);
}

describe('reporting', () => {
  test('a new work order is open and names its asset and reporter', async () => {
    expect(await getWorkOrder()).toMatchObject({ status: 'open', assetName: 'Conveyor', reporter: { id: staff.id } });
  });

  test('a new work order notifies only the site’s technicians', async () => {
    expect(await Promise.all([technician, manager, coworker].map(listTitles))).toEqual([
      ['New work order: Roller jams'],
      [],
      [],
    ]);
  });

  test('a new work order notifies the managers of a site that has no technician', async () => {
    await deactivateTestMember(server, technician);

    await createTestWorkOrder(staff, assetId, { title: 'Hose is split' });

    expect(await listTitles(manager)).toEqual(['New work order: Hose is split']);
  });

  test('an urgent work order notifies the site’s managers and technicians', async () => {
    await createTestWorkOrder(staff, assetId, { title: 'Chain broke', priority: 'urgent' });

    expect(await Promise.all([manager, technician, coworker, otherSiteManager].map(listTitles))).toEqual([
      ['Urgent work order: Chain broke'],
      expect.arrayContaining(['Urgent work order: Chain broke']),
      [],
      [],
    ]);
  });

  test('raising the priority to urgent notifies the technicians', async () => {
    const input = { ...WORK_ORDER_FIELDS, workOrderId, eventId: randomUUID(), priority: 'urgent' };

    await manager.call(updateWorkOrderEndpoint, input);

    expect(await listTitles(technician)).toContain('Urgent work order: Roller jams');
  });

  test('a washer cannot edit a work order', async () => {
    const request = staff.call(updateWorkOrderEndpoint, { ...WORK_ORDER_FIELDS, workOrderId, eventId: randomUUID() });

    await expect(request).rejects.toMatchObject({ status: 403 });
  });

  test('another member’s upload is refused', async () => {
    const photoKeys = [await createUploadedPhoto(server, coworker, 'work-order')];

    await expect(createTestWorkOrder(staff, assetId, { photoKeys })).rejects.toMatchObject({ status: 404 });
  });

  test('photos remain after the work order is assigned, put on hold, closed and reopened', async () => {
    const key = await createUploadedPhoto(server, staff, 'work-order');
    const id = await createTestWorkOrder(staff, assetId, { photoKeys: [key] });

    await assignTestWorkOrder(manager, id, technician);
    await changeTestStatus(technician, id, 'on_hold', { note: 'Waiting for a roller' });
    await changeTestStatus(technician, id, 'done');
    await changeTestStatus(technician, id, 'open');

    expect((await getWorkOrder(id)).photos).toMatchObject([{ key }]);
  });
});

describe('assignment', () => {
  test('notifies the assignee', async () => {
    await assignTestWorkOrder(manager, workOrderId, technician);

    expect(await listNotifications(server, technician)).toContainEqual({
      kind: 'equipment',
      refType: 'work_order',
      refId: workOrderId,
      title: 'Assigned to you: Roller jams',
    });
  });

  test('a technician takes an unassigned work order', async () => {
    await assignTestWorkOrder(technician, workOrderId, technician);

    expect((await getWorkOrder()).assignee).toMatchObject({ id: technician.id });
  });

  test('a technician cannot take another member’s work order', async () => {
    await assignTestWorkOrder(manager, workOrderId, manager);

    const request = assignTestWorkOrder(technician, workOrderId, technician);

    await expect(request).rejects.toMatchObject({ code: 'work_order_taken' });
  });

  test('a technician cannot assign another member', async () => {
    await expect(assignTestWorkOrder(technician, workOrderId, manager)).rejects.toMatchObject({ status: 403 });
  });

  test('a washer cannot take a work order', async () => {
    await expect(assignTestWorkOrder(staff, workOrderId, staff)).rejects.toMatchObject({ status: 403 });
  });

  test('a washer cannot be assigned', async () => {
    const request = assignTestWorkOrder(manager, workOrderId, coworker);

    await expect(request).rejects.toMatchObject({ code: 'assignee_not_technician' });
  });

  test('an assignee of another site answers 404', async () => {
    await expect(assignTestWorkOrder(manager, workOrderId, otherSiteManager)).rejects.toMatchObject({ status: 404 });
  });

  test('a closed work order cannot be assigned', async () => {
    await changeTestStatus(manager, workOrderId, 'done');

    const request = assignTestWorkOrder(manager, workOrderId, technician);

    await expect(request).rejects.toMatchObject({ code: 'work_order_closed' });
  });
});

describe('comments', () => {
  function addComment(member, note) {
    return member.call(addWorkOrderCommentEndpoint, { workOrderId, eventId: randomUUID(), note, photoKeys: [] });
  }

  test('the timeline lists assignments, comments and status changes in order', async () => {
    await assignTestWorkOrder(manager, workOrderId, technician);
    await addComment(coworker, 'It jammed again.');
    await changeTestStatus(technician, workOrderId, 'on_hold', { note: 'Waiting for a roller' });

    expect((await getWorkOrder()).events).toMatchObject([
      { kind: 'assignment', actor: { id: manager.id }, assignee: { id: technician.id } },
      { kind: 'comment', actor: { id: coworker.id }, note: 'It jammed again.' },
      { kind: 'status_change', status: 'on_hold', note: 'Waiting for a roller' },
    ]);
  });

  test('a comment notifies the reporter', async () => {
    await addComment(technician, 'Which roller?');

    expect(await listTitles(staff)).toEqual(['New comment: Roller jams']);
  });

  test('a reporter who left the site is not notified', async () => {
    await server.database.deleteFrom('memberSites').where('memberId', '=', staff.id).execute();

    await addComment(technician, 'Which roller?');

    expect(await listTitles(staff)).toEqual([]);
  });

  test('an empty comment is refused', async () => {
    await expect(addComment(staff, '  ')).rejects.toMatchObject({ status: 400, fields: { note: 'comment_empty' } });
  });
});

describe('lists', () => {
  test('open work orders are sorted by priority, then age', async () => {
    server.clock.setNow(addMinutes(TEST_NOW, 5));
    const newerId = await createTestWorkOrder(staff, assetId);
    const urgentId = await createTestWorkOrder(staff, assetId, { priority: 'urgent' });

    const { workOrders } = await staff.call(getSiteEquipmentEndpoint, { siteId: site.id });

    expect(workOrders.map(({ id }) => id)).toEqual([urgentId, workOrderId, newerId]);
  });

  test('the Home section holds only the caller’s open assignments', async () => {
    await createTestWorkOrder(staff, assetId);
    const closedId = await createTestWorkOrder(staff, assetId);
    await assignTestWorkOrder(manager, closedId, technician);
    await changeTestStatus(technician, closedId, 'done');
    await assignTestWorkOrder(manager, workOrderId, technician);

    expect((await technician.call(listAssignedWorkOrdersEndpoint, {})).workOrders).toMatchObject([{ id: workOrderId }]);
  });

  test('an asset’s history holds only its own closed work orders', async () => {
    await changeTestStatus(manager, await createTestWorkOrder(staff, await createTestAsset(manager, site)), 'done');
    await changeTestStatus(manager, workOrderId, 'done');

    const { items } = await staff.call(listClosedWorkOrdersEndpoint, { siteId: site.id, assetId });

    expect(items).toMatchObject([{ id: workOrderId }]);
  });

  test('pages reach every closed work order once', async () => {
    for (let index = 0; index <= PAGE_SIZE; index++) {
      await changeTestStatus(manager, await createTestWorkOrder(manager, assetId), 'done');
    }

    const firstPage = await staff.call(listClosedWorkOrdersEndpoint, { siteId: site.id });
    const lastPage = await staff.call(listClosedWorkOrdersEndpoint, { siteId: site.id, cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(PAGE_SIZE + 1);
  });
});
