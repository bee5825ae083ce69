import {
  addWorkOrderCommentEndpoint,
  assignWorkOrderEndpoint,
  changeWorkOrderStatusEndpoint,
  createLocalPhoto,
  createWorkOrderEndpoint,
  getWorkOrderStatusFields,
  startPmPlanEndpoint,
  updateWorkOrderEndpoint,
  type Endpoint,
  type MemberSummary,
  type ParsedEndpointInput,
  type WorkOrder,
  type WorkOrderEvent,
} from '@car-wash/domain';
import type { z } from 'zod';
import type { Translate } from '../../i18n';
import { defineOutboxCommand, type OutboxCommand } from '../../sync/command';
import { workOrderStrings } from './work-order-strings';
import {
  defineWorkOrderUpdates,
  type WorkOrderChange,
  type WorkOrderCommand,
  type WorkOrderMetadata,
} from './work-order-updates';

interface WorkOrderInput {
  workOrderId: string;
  description?: string;
  note?: string;
  photoKeys?: string[];
}

type WorkOrderEndpoint = Endpoint & { input: z.ZodType<WorkOrderInput> };
type TitleKey = Parameters<Translate<typeof workOrderStrings>>[0];

export function getWorkOrderPartitionKey(workOrderId: string): string {
  return `work-order:${workOrderId}`;
}

function defineWorkOrderCommand<Definition extends WorkOrderEndpoint>(
  endpoint: Definition,
  getTitleKey: (input: ParsedEndpointInput<Definition>) => TitleKey,
  applyChange: WorkOrderChange<ParsedEndpointInput<Definition>>,
): OutboxCommand<Definition, WorkOrderMetadata> {
  return defineOutboxCommand<Definition, WorkOrderMetadata>(endpoint, {
    getPartitionKey: (input) => getWorkOrderPartitionKey(input.workOrderId),
    getPhotoKeys: (input) => input.photoKeys ?? [],
    getUpdates: (defineUpdate) => defineWorkOrderUpdates(defineUpdate, applyChange),
    describe({ input, metadata }, language) {
      const { note, description } = input;
      const action = workOrderStrings.translate(language, getTitleKey(input));
      return { title: `${action}: ${metadata.workOrder.title}`, content: note ?? description };
    },
  });
}

/** Appends the command's event and applies `fields`, unless the timeline already holds that event. */
function applyEvent(
  workOrder: WorkOrder,
  { input, occurredAt }: WorkOrderCommand<WorkOrderInput & { eventId: string }>,
  event: Partial<WorkOrderEvent> & { kind: WorkOrderEvent['kind']; actor: MemberSummary },
  fields: Partial<WorkOrder> = {},
): WorkOrder {
  const { eventId: id, note = '', photoKeys = [] } = input;
  if (workOrder.events.some((other) => other.id === id)) return workOrder;
  const defaults = { id, note, photos: photoKeys.map(createLocalPhoto), occurredAt, status: null, assignee: null };
  return { ...workOrder, ...fields, events: [...workOrder.events, { ...defaults, ...event }] };
}

// The metadata of the two commands that create a work order is already the new work order.

export const createWorkOrderCommand = defineWorkOrderCommand(
  createWorkOrderEndpoint,
  () => 'newWorkOrder',
  (workOrder) => workOrder,
);

export const startPmPlanCommand = defineWorkOrderCommand(
  startPmPlanEndpoint,
  () => 'newWorkOrder',
  (workOrder) => workOrder,
);

export const updateWorkOrderCommand = defineWorkOrderCommand(
  updateWorkOrderEndpoint,
  () => 'editWorkOrder',
  (workOrder, command, actor) => {
    const { title, description, priority } = command.input;
    return applyEvent(workOrder, command, { kind: 'edit', actor }, { title, description, priority });
  },
);

export const assignWorkOrderCommand = defineWorkOrderCommand(
  assignWorkOrderEndpoint,
  () => 'assignee',
  (workOrder, command, actor) => {
    const { assignee = null } = command.metadata;
    return applyEvent(workOrder, command, { kind: 'assignment', actor, assignee }, { assignee });
  },
);

export const changeWorkOrderStatusCommand = defineWorkOrderCommand(
  changeWorkOrderStatusEndpoint,
  ({ status }) => `changedTo_${status}`,
  (workOrder, command, actor) => {
    const { status } = command.input;
    const fields = getWorkOrderStatusFields(workOrder.assignee, { status, actor, occurredAt: command.occurredAt });
    return applyEvent(workOrder, command, { kind: 'status_change', actor, status }, fields);
  },
);

export const addWorkOrderCommentCommand = defineWorkOrderCommand(
  addWorkOrderCommentEndpoint,
  () => 'comment',
  (workOrder, command, actor) => applyEvent(workOrder, command, { kind: 'comment', actor }),
);
