import { canWorkOnEquipment, type WorkOrder } from '@car-wash/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useStrings } from '../../i18n';
import type { Action } from '../../ui';
import { useMembership } from '../session';
import { useWorkOrderActions } from './use-work-order-actions';
import { workOrderStrings } from './work-order-strings';

/** Returns the status changes that apply now, the most likely one first. */
function useStatusActions(workOrder: WorkOrder): [Action, ...Action[]] {
  const t = useStrings(workOrderStrings);
  const { changeStatus } = useWorkOrderActions(workOrder);
  const { id, status } = workOrder;
  const start = {
    label: t(status === 'on_hold' ? 'resume' : 'start'),
    icon: Play,
    onPress: () => changeStatus('in_progress'),
  };
  const reopen = {
    label: t(status === 'done' ? 'reopen' : 'moveToOpen'),
    icon: RotateCcw,
    onPress: () => changeStatus('open'),
  };
  const hold = { label: t('hold'), icon: Pause, onPress: () => router.push(`/work-orders/${id}/note?status=on_hold`) };
  const finish = { label: t('finish'), icon: Check, onPress: () => router.push(`/work-orders/${id}/note?status=done`) };

  if (status === 'open') return [start, finish, hold];
  if (status === 'in_progress') return [finish, hold, reopen];
  return status === 'on_hold' ? [start, finish, reopen] : [reopen];
}

interface NextActions {
  footerAction: Action;
  /** The status changes that are not in the footer. */
  statusActions: Action[];
  /** Undefined when commenting is the footer's action. */
  commentAction?: Action;
}

/** Returns what the signed-in member can do next with `workOrder`, grouped by where the screen offers it. */
export function useNextActions(workOrder: WorkOrder): NextActions {
  const t = useStrings(workOrderStrings);
  const { member } = useMembership();
  const statusActions = useStatusActions(workOrder);
  const commentAction = {
    label: t('addComment'),
    icon: MessageSquare,
    onPress: () => router.push(`/work-orders/${workOrder.id}/note`),
  };

  if (!canWorkOnEquipment(member)) return { footerAction: commentAction, statusActions: [] };
  // Reopen stays out of the footer, where a double tap on Mark done would reach it.
  if (workOrder.status === 'done') return { footerAction: commentAction, statusActions };
  const [footerAction, ...otherStatusActions] = statusActions;
  return { footerAction, statusActions: otherStatusActions, commentAction };
}
