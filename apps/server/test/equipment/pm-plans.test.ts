import { randomUUID } from 'node:crypto';
import {
  archivePmPlanEndpoint,
  getAssetEquipmentEndpoint,
  getWorkOrderEndpoint,
  MAX_PM_PLANS_PER_ASSET,
  setAssetArchivedEndpoint,
  setPmPlanPausedEndpoint,
  updatePmPlanEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createDuePmWorkOrdersJob } from '../../src/features/equipment/jobs';
import { createWorkspaceFixture, deactivateTestMember, getTestInstant, listNotifications } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import {
  changeTestStatus,
  createTestAsset,
  createTestPmPlan,
  PM_PLAN_FIELDS,
  startTestPmPlan,
} from './equipment-factories';

const server = await startSuiteServer();
let site, manager, staff, technician, assetId, pmPlanId;

beforeEach(async () => {
  server.clock.setNow(getTestInstant('2026-03-01 09:00'));
  ({ site, manager, staff, technician } = await createWorkspaceFixture(server));
  assetId = await createTestAsset(manager, site);
  pmPlanId = await createTestPmPlan(manager, assetId, { everyDays: 30, nextDue: '2026-03-05' });
});

function getEquipment() {
  return manager.call(getAssetEquipmentEndpoint, { assetId });
}

async function runJobAt(localDateTime) {
  server.clock.setNow(getTestInstant(localDateTime));
  await server.runWorkspaceJob(createDuePmWorkOrdersJob);
  return (await getEquipment()).workOrders;
}

function updatePlan(values) {
  return manager.call(updatePmPlanEndpoint, { ...PM_PLAN_FIELDS, pmPlanId, nextDue: '2026-03-05', ...values });
}

describe('plan input', () => {
  test.each([0, -1, 1.5, 3651])('everyDays=%d is refused', async (everyDays) => {
    const request = createTestPmPlan(manager, assetId, { everyDays });

    await expect(request).rejects.toMatchObject({ status: 400, fields: { everyDays: expect.any(String) } });
  });

  test('a washer cannot be the default assignee', async () => {
    await expect(updatePlan({ defaultAssigneeId: staff.id })).rejects.toMatchObject({
      code: 'assignee_not_technician',
    });
  });

  test('a plan past the limit of an asset is refused', async () => {
    for (let index = 1; index < MAX_PM_PLANS_PER_ASSET; index++) await createTestPmPlan(manager, assetId);

    await expect(createTestPmPlan(manager, assetId)).rejects.toMatchObject({ code: 'too_many_pm_plans' });
  });
});

describe('scheduled job', () => {
  test('creates nothing before nextDue begins in the workspace timezone', async () => {
    expect(await runJobAt('2026-03-04 23:55')).toEqual([]);
  });

  test('creates an open work order from the plan at nextDue', async () => {
    const { title, instructions } = PM_PLAN_FIELDS;

    expect(await runJobAt('2026-03-05 00:00')).toMatchObject([
      { pmPlanId, title, description: instructions, status: 'open', dueDate: '2026-03-05', reporter: null },
    ]);
  });

  test('creates one work order after three intervals of downtime', async () => {
    expect(await runJobAt('2026-06-10 08:00')).toHaveLength(1);
  });

  test('creates no second work order while one is open', async () => {
    await runJobAt('2026-03-05 08:00');

    expect(await runJobAt('2026-04-20 08:00')).toHaveLength(1);
  });

  test('assigns and notifies the default assignee', async () => {
    await updatePlan({ defaultAssigneeId: manager.id });

    expect(await runJobAt('2026-03-05 08:00')).toMatchObject([{ assignee: { id: manager.id } }]);
    expect(await listNotifications(server, manager)).toMatchObject([
      { title: 'Maintenance due: Check chain tension (Conveyor)' },
    ]);
  });

  test('notifies the technicians when the plan has no default assignee', async () => {
    await runJobAt('2026-03-05 08:00');

    expect(await listNotifications(server, technician)).toHaveLength(1);
  });

  test('leaves the work order unassigned when the default assignee is deactivated', async () => {
    await updatePlan({ defaultAssigneeId: technician.id });
    await deactivateTestMember(server, technician);

    expect(await runJobAt('2026-03-05 08:00')).toMatchObject([{ assignee: null }]);
  });

  test('skips a paused plan', async () => {
    await manager.call(setPmPlanPausedEndpoint, { pmPlanId, isPaused: true });

    expect(await runJobAt('2026-03-05 08:00')).toEqual([]);
  });

  test('skips an archived asset', async () => {
    await manager.call(setAssetArchivedEndpoint, { assetId, isArchived: true });

    expect(await runJobAt('2026-03-05 08:00')).toEqual([]);
  });
});

describe('starting early', () => {
  test('creates a work order that is assigned to the technician', async () => {
    const id = await startTestPmPlan(technician, pmPlanId);

    expect((await getEquipment()).workOrders).toMatchObject([{ id, pmPlanId, assignee: { id: technician.id } }]);
  });

  test('is refused while the plan has an open work order', async () => {
    await startTestPmPlan(technician, pmPlanId);

    await expect(startTestPmPlan(manager, pmPlanId)).rejects.toMatchObject({ code: 'pm_work_order_open' });
  });

  test('is refused for a washer', async () => {
    await expect(startTestPmPlan(staff, pmPlanId)).rejects.toMatchObject({ status: 403 });
  });
});

describe('closing', () => {
  let workOrderId;

  beforeEach(async () => {
    workOrderId = await startTestPmPlan(technician, pmPlanId);
    server.clock.setNow(getTestInstant('2026-03-01 20:30'));
  });

  test('at 20:30 on 1 March, which is 2 March in UTC, sets nextDue to 31 March', async () => {
    await changeTestStatus(technician, workOrderId, 'done');

    expect((await getEquipment()).pmPlans).toMatchObject([{ nextDue: '2026-03-31' }]);
  });

  test('offline uses the time of the close, not of the sync', async () => {
    const occurredAt = server.clock.getNow();
    server.clock.setNow(getTestInstant('2026-03-04 07:00'));

    await changeTestStatus(technician, workOrderId, 'done', {}, { occurredAt });

    expect((await getEquipment()).pmPlans).toMatchObject([{ nextDue: '2026-03-31' }]);
  });

  test('with a replay, followed by three job runs at nextDue, creates one new work order', async () => {
    const options = { idempotencyKey: randomUUID() };
    await changeTestStatus(technician, workOrderId, 'done', {}, options);
    server.clock.setNow(getTestInstant('2026-03-08 07:00'));
    await changeTestStatus(technician, workOrderId, 'done', {}, options);

    await Promise.all([1, 2, 3].map(() => runJobAt('2026-03-31 08:00')));

    expect((await getEquipment()).workOrders).toMatchObject([{ dueDate: '2026-03-31' }]);
  });

  test('cannot be undone once the plan has a newer open work order', async () => {
    await changeTestStatus(technician, workOrderId, 'done');
    await runJobAt('2026-03-31 08:00');

    const request = changeTestStatus(technician, workOrderId, 'open');

    await expect(request).rejects.toMatchObject({ code: 'pm_work_order_open' });
  });
});

describe('an archived plan', () => {
  test('leaves the asset’s list', async () => {
    await manager.call(archivePmPlanEndpoint, { pmPlanId });

    expect((await getEquipment()).pmPlans).toEqual([]);
  });

  test('creates no work order, even when a stale phone resumes it', async () => {
    await manager.call(archivePmPlanEndpoint, { pmPlanId });
    await manager.call(setPmPlanPausedEndpoint, { pmPlanId, isPaused: false });

    expect(await runJobAt('2026-03-05 08:00')).toEqual([]);
  });

  test('keeps its open work order, which can be closed', async () => {
    const workOrderId = await startTestPmPlan(technician, pmPlanId);
    await manager.call(archivePmPlanEndpoint, { pmPlanId });

    await changeTestStatus(technician, workOrderId, 'done');

    expect(await technician.call(getWorkOrderEndpoint, { workOrderId })).toMatchObject({ status: 'done' });
  });
});
