import { createLocalPhoto, type Task } from '@car-wash/domain';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n';
import { useFeedback } from '../../ui';
import { useMembership, useRuntime } from '../session';
import { cancelTaskCommand, completeTaskCommand, reopenTaskCommand } from './commands';
import { taskStrings } from './strings';

export function getEvidenceDraftKey(taskId: string): string {
  return `task-evidence:${taskId}`;
}

interface TaskActions {
  completeTask(photoKeys: string[]): void;
  reopenTask(): void;
  cancelTask(): Promise<void>;
}

export function useTaskActions(task: Task): TaskActions {
  const t = useStrings(taskStrings);
  const { outbox } = useRuntime();
  const { member } = useMembership();
  const { systemClock } = useDevice();
  const { showSuccess, confirm } = useFeedback();
  const taskId = task.id;

  function getClosedTask(status: Task['status']): Task {
    return { ...task, status, closerName: member.name, closedAt: systemClock.getNow() };
  }

  function reopenTask(closedTask: Task): void {
    const reopenedTask: Task = { ...closedTask, status: 'open', closerName: null, closedAt: null };
    outbox.enqueue(reopenTaskCommand, { taskId }, { metadata: reopenedTask });
    showSuccess(t('reopened'));
  }

  function completeTask(photoKeys: string[]): void {
    const photos = photoKeys.map((key) => task.photos.find((photo) => photo.key === key) ?? createLocalPhoto(key));
    const doneTask = { ...getClosedTask('done'), photos };
    outbox.enqueue(completeTaskCommand, { taskId, photoKeys }, { metadata: doneTask });
    showSuccess(t('completed'), { label: t('undo'), onPress: () => reopenTask(doneTask) });
  }

  async function cancelTask(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('cancelTitle'),
      message: t('cancelMessage', { name: task.assignee.name }),
      confirmLabel: t('cancelTask'),
      cancelLabel: t('keepTask'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    outbox.enqueue(cancelTaskCommand, { taskId }, { metadata: getClosedTask('cancelled') });
    showSuccess(t('cancelledToast'));
  }

  return { completeTask, reopenTask: () => reopenTask(task), cancelTask };
}
