import { expect, test } from 'vitest';
import { assignWorkOrderCommand, changeWorkOrderStatusCommand } from '../../src/features/equipment/commands';
import { applyCommands, createCommandRegistry } from '../../src/sync/command';

const registry = createCommandRegistry([assignWorkOrderCommand, changeWorkOrderStatusCommand]);
const member = { id: 'theo', name: 'Theo Banks', photo: null };
const membership = { member, workspace: { timezone: 'America/Chicago' } };
const workOrder = {
  id: 'work-order',
  siteId: 'riverside',
  assetId: 'conveyor',
  status: 'open',
  assignee: null,
  closedAt: null,
  events: [],
};

function buildCommand(commandName, input, metadata = {}) {
  return {
    commandName,
    input: { workOrderId: workOrder.id, eventId: 'event', ...input },
    metadata: { workOrder, ...metadata },
    occurredAt: '2026-03-02T02:30:00.000Z',
  };
}

function applyToQuery(commands, queryName, response, queryInput = {}) {
  return applyCommands(registry, commands, queryName, response, { membership, queryInput });
}

const closeCommand = buildCommand('changeWorkOrderStatus', { status: 'done' });

test('a command that is applied twice adds one event', () => {
  expect(applyToQuery([closeCommand, closeCommand], 'getWorkOrder', workOrder).events).toHaveLength(1);
});

test('taking a work order adds it to the Home section', () => {
  const command = buildCommand('assignWorkOrder', { assigneeId: member.id }, { assignee: member });

  const { workOrders } = applyToQuery([command], 'listAssignedWorkOrders', { workOrders: [] });

  expect(workOrders).toMatchObject([{ id: workOrder.id, assignee: member }]);
});

test.each([
  [{ siteId: 'riverside' }, 1],
  [{ siteId: 'riverside', assetId: 'conveyor' }, 1],
  [{ siteId: 'riverside', assetId: 'blower' }, 0],
  [{ siteId: 'oak-street' }, 0],
])('after a close, the closed list of %j has %d items', (queryInput, expectedCount) => {
  const { items } = applyToQuery([closeCommand], 'listClosedWorkOrders', { items: [] }, queryInput);

  expect(items).toHaveLength(expectedCount);
});

test.each([
  ['conveyor', 1],
  ['extractor', 0],
])('after a reopening, equipment with the asset %s has %d open work orders', (assetId, expectedCount) => {
  const closedWorkOrder = { ...workOrder, status: 'done', closedAt: '2026-03-01T00:00:00.000Z' };
  const command = buildCommand('changeWorkOrderStatus', { status: 'open' }, { workOrder: closedWorkOrder });

  const { workOrders } = applyToQuery([command], 'getSiteEquipment', { assets: [{ id: assetId }], workOrders: [] });

  expect(workOrders).toHaveLength(expectedCount);
});
