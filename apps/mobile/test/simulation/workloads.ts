import { randomUUID } from 'node:crypto';
import { createOpenTask } from '@car-wash/domain';
import { createPhotoKey } from '../../../server/test/support/photos';
import * as chat from '../../src/features/chat/commands';
import { handleChatFrame } from '../../src/features/chat/socket-frames';
import * as equipment from '../../src/features/equipment/commands';
import { reportIncidentCommand } from '../../src/features/incidents/commands';
import * as tasks from '../../src/features/tasks/commands';
import * as timeClock from '../../src/features/time-clock/commands';

// A workload is an endless generator of one member's writes of one feature: `{ definition, input, metadata }`.

const PHOTO_PROBABILITY = 0.1;
const REFUSAL_PROBABILITY = 0.1;

const commands = [chat, equipment, tasks, timeClock].flatMap(Object.values).filter((value) => value.endpoint);
export const SIMULATED_FEATURES = [{ commands: [...commands, reportIncidentCommand], handleFrame: handleChatFrame }];

const getMemberSummary = ({ id, name }) => ({ id, name, photo: null });

function createPhotoKeys({ member, random }, entity) {
  return random.getBoolean(PHOTO_PROBABILITY) ? [createPhotoKey(member, entity)] : [];
}

function* generatePunches({ site }) {
  for (;;) {
    const input = { entryId: randomUUID(), breakId: randomUUID(), siteId: site.id, location: site };
    yield { definition: timeClock.clockInCommand, input };
    yield { definition: timeClock.startBreakCommand, input };
    yield { definition: timeClock.endBreakCommand, input };
    yield { definition: timeClock.clockOutCommand, input };
  }
}

function* generateMessages(actor) {
  const { channelId } = actor.site;
  for (let number = 1; ; number++) {
    const photoKeys = createPhotoKeys(actor, 'message');
    const input = { channelId, clientId: randomUUID(), text: `Message ${number}`, photoKeys };
    yield { definition: chat.sendMessageCommand, input, metadata: { channelName: actor.site.name } };

    if (actor.random.getBoolean(REFUSAL_PROBABILITY)) {
      const unknownMessage = { channelId, messageId: randomUUID() };
      yield { definition: chat.deleteMessageCommand, input: unknownMessage, expectedFailureCode: 'not_found' };
    }
  }
}

function* generateIncidents(actor) {
  for (;;) {
    const report = { type: 'property', occurredAt: new Date().toISOString(), description: 'Bent gate arm', people: [] };
    const photoKeys = createPhotoKeys(actor, 'incident');
    const input = { ...report, incidentId: randomUUID(), siteId: actor.site.id, photoKeys };
    yield { definition: reportIncidentCommand, input };
  }
}

function* generateWorkOrders(actor) {
  const { id: siteId, assetId } = actor.site;
  const fields = { assetId, title: 'Roller jams', description: '', priority: 'normal' };
  const emptyFields = { assignee: null, pmPlanId: null, dueDate: null, closedAt: null, photos: [], events: [] };
  for (;;) {
    const workOrderId = randomUUID();
    const report = { reporter: getMemberSummary(actor.member), createdAt: new Date().toISOString(), status: 'open' };
    const metadata = {
      workOrder: { ...fields, ...emptyFields, ...report, id: workOrderId, siteId, assetName: 'Conveyor' },
    };
    const createEvent = (values) => ({
      ...values,
      workOrderId,
      eventId: randomUUID(),
      note: 'Checked the chain',
      photoKeys: createPhotoKeys(actor, 'work-order'),
    });

    yield { definition: equipment.createWorkOrderCommand, input: { ...fields, workOrderId, photoKeys: [] }, metadata };
    yield { definition: equipment.addWorkOrderCommentCommand, input: createEvent(), metadata };
    for (const status of ['in_progress', 'done']) {
      yield { definition: equipment.changeWorkOrderStatusCommand, input: createEvent({ status }), metadata };
    }
  }
}

function* generateTasks(actor) {
  const { member, site } = actor;
  for (;;) {
    const fields = { title: 'Restock towels', notes: '', dueAt: new Date().toISOString(), requiresPhoto: false };
    const names = { assignee: getMemberSummary(member), creatorName: member.name };
    const task = createOpenTask({ ...fields, ...names, id: randomUUID(), siteId: site.id });
    const input = { ...fields, taskId: task.id, siteId: site.id, assigneeId: member.id };
    const edit = { title: 'Restock towels and soap' };

    yield { definition: tasks.createTaskCommand, input, metadata: task };
    yield { definition: tasks.updateTaskCommand, input: { ...input, ...edit }, metadata: { ...task, ...edit } };
    yield {
      definition: tasks.completeTaskCommand,
      input: { taskId: task.id, photoKeys: createPhotoKeys(actor, 'task') },
      metadata: { ...task, ...edit, status: 'done' },
    };
  }
}

/** Returns the workloads that the role of `actor` allows. A workload appears once per share of the traffic. */
export function createWorkloads(actor) {
  const shares = [
    [generatePunches, 5],
    [generateMessages, 4],
    [generateIncidents, 1],
    [generateWorkOrders, actor.role === 'technician' ? 5 : 0],
    [generateTasks, actor.role === 'manager' ? 8 : 0],
  ];
  return shares.flatMap(([generateWrites, shareCount]) => Array(shareCount).fill(generateWrites(actor)));
}
