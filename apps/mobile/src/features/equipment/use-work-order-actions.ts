import type { MemberSummary, WorkOrder, WorkOrderFields, WorkOrderNote, WorkOrderStatus } from '@car-wash/domain';
import { useDevice } from '../../device/context';
import { commonStrings, useStrings } from '../../i18n';
import { useFeedback } from '../../ui';
import { useMembership, useRuntime } from '../session';
import {
  addWorkOrderCommentCommand,
  assignWorkOrderCommand,
  changeWorkOrderStatusCommand,
  updateWorkOrderCommand,
} from './commands';
import { workOrderStrings } from './work-order-strings';

interface WorkOrderActions {
  changeStatus(status: WorkOrderStatus, content?: WorkOrderNote): void;
  setAssignee(assignee: MemberSummary | null): void;
  addComment(content: WorkOrderNote): void;
  saveFields(fields: WorkOrderFields): void;
}

type NewWorkOrderValues = WorkOrderFields & Partial<WorkOrder>;

export const EMPTY_NOTE: WorkOrderNote = { note: '', photoKeys: [] };

/** Returns a function that builds a work order as the server will create it for the signed-in member. */
export function useWorkOrderBuilder(): (
  asset: { id: string; siteId: string; name: string },
  values: NewWorkOrderValues,
) => WorkOrder {
  const { system, systemClock } = useDevice();
  const { id, name, photo } = useMembership().member;
  return (asset, values) => ({
    id: system.generateUuid(),
    siteId: asset.siteId,
    assetId: asset.id,
    assetName: asset.name,
    status: 'open',
    reporter: { id, name, photo },
    assignee: null,
    photos: [],
    pmPlanId: null,
    dueDate: null,
    createdAt: systemClock.getNow(),
    closedAt: null,
    events: [],
    ...values,
  });
}

/** Each action goes through the outbox and shows a confirmation. */
export function useWorkOrderActions(workOrder: WorkOrder): WorkOrderActions {
  const t = useStrings(workOrderStrings);
  const tCommon = useStrings(commonStrings);
  const { system } = useDevice();
  const { outbox } = useRuntime();
  const { showSuccess } = useFeedback();
  const metadata = { workOrder };
  const createIds = (): { workOrderId: string; eventId: string } => ({
    workOrderId: workOrder.id,
    eventId: system.generateUuid(),
  });

  return {
    changeStatus(status, content = EMPTY_NOTE) {
      outbox.enqueue(changeWorkOrderStatusCommand, { ...createIds(), ...content, status }, { metadata });
      showSuccess(t(`changedTo_${status}`));
    },
    setAssignee(assignee) {
      const input = { ...createIds(), assigneeId: assignee?.id ?? null };
      outbox.enqueue(assignWorkOrderCommand, input, { metadata: { workOrder, assignee } });
      showSuccess(assignee ? t('assignedTo', { name: assignee.name }) : t('unassigned'));
    },
    addComment(content) {
      outbox.enqueue(addWorkOrderCommentCommand, { ...createIds(), ...content }, { metadata });
      showSuccess(t('commentAdded'));
    },
    saveFields(fields) {
      outbox.enqueue(updateWorkOrderCommand, { ...createIds(), ...fields }, { metadata });
      showSuccess(tCommon('saved'));
    },
  };
}
