import {
  deactivateMemberEndpoint,
  getSiteEquipmentEndpoint,
  getWorkOrderEndpoint,
  updateMemberEndpoint,
} from '@car-wash/domain';
import { beforeEach, expect, test } from 'vitest';
import { createMemberInput } from '../admin/support';
import { deleteTestMember } from '../privacy/support';
import { createWorkspaceFixture } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import {
  assignTestWorkOrder,
  changeTestStatus,
  createTestAsset,
  createTestPmPlan,
  createTestWorkOrder,
} from './equipment-factories';

const server = await startSuiteServer();
let site, otherSite, owner, manager, technician, assetId, workOrderId;

beforeEach(async () => {
  ({ site, otherSite, owner, manager, technician } = await createWorkspaceFixture(server));
  assetId = await createTestAsset(manager, site);
  workOrderId = await createTestWorkOrder(manager, assetId);
  await assignTestWorkOrder(manager, workOrderId, technician);
});

const getWorkOrder = () => manager.call(getWorkOrderEndpoint, { workOrderId });
const deactivateTechnician = () => owner.call(deactivateMemberEndpoint, { memberId: technician.id });
const updateTechnician = (values) =>
  owner.call(updateMemberEndpoint, createMemberInput(technician, site, { isTechnician: true, ...values }));

test.each([
  ['is deactivated', deactivateTechnician],
  ['is deleted', () => deleteTestMember(server, owner, technician)],
  ['stops being a technician', () => updateTechnician({ isTechnician: false })],
  ['moves to another site', () => updateTechnician({ siteIds: [otherSite.id] })],
])('an open work order is unassigned when its assignee %s', async (_description, changeMember) => {
  await changeMember();

  expect((await getWorkOrder()).assignee).toBeNull();
});

test.each([
  ['gains a site', () => updateTechnician({ siteIds: [site.id, otherSite.id] })],
  ['becomes an owner', () => updateTechnician({ role: 'owner', isTechnician: false, siteIds: [] })],
])('an open work order keeps an assignee who %s', async (_description, changeMember) => {
  await changeMember();

  expect((await getWorkOrder()).assignee).toMatchObject({ id: technician.id });
});

test('the timeline records who caused the release', async () => {
  await deactivateTechnician();

  expect((await getWorkOrder()).events.at(-1)).toMatchObject({
    kind: 'assignment',
    actor: { id: owner.id },
    assignee: null,
  });
});

test('a closed work order keeps its deactivated assignee', async () => {
  await changeTestStatus(technician, workOrderId, 'done');

  await deactivateTechnician();

  expect((await getWorkOrder()).assignee).toMatchObject({ id: technician.id });
});

test('a PM plan loses its deactivated default assignee', async () => {
  await createTestPmPlan(manager, assetId, { defaultAssigneeId: technician.id });

  await deactivateTechnician();

  expect((await manager.call(getSiteEquipmentEndpoint, { siteId: site.id })).pmPlans).toMatchObject([
    { defaultAssignee: null },
  ]);
});
