import {
  canCreateInspectionTask,
  createOpenTask,
  getInspectionTaskDueAt,
  type Inspection,
  type InspectionItem,
  type InspectionResult,
} from '@car-wash/domain';
import { router } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { useLocale, useStrings } from '../../i18n';
import { Button, useFeedback } from '../../ui';
import { useMembership, useRuntime } from '../session';
import { createInspectionTaskCommand } from './commands';
import { inspectionStrings } from './strings';

export type InspectionIdentity = Pick<Inspection, 'id' | 'siteId' | 'inspectorId'>;

interface TaskButtonProps {
  inspection: InspectionIdentity;
  item: InspectionItem;
  result: InspectionResult;
  /** Saves a note that is still being typed, because the server copies the stored note. */
  onBeforeCreate?: () => void;
}

/** Spawns a task from a failed item, or opens the task that the item already has. */
export function TaskButton({ inspection, item, result, onBeforeCreate }: TaskButtonProps): ReactNode {
  const t = useStrings(inspectionStrings);
  const { timezone } = useLocale();
  const { system, systemClock } = useDevice();
  const { outbox } = useRuntime();
  const { member } = useMembership();
  const { showSuccess } = useFeedback();

  function createTask(): void {
    onBeforeCreate?.();
    const task = createOpenTask({
      id: system.generateUuid(),
      siteId: inspection.siteId,
      title: item.label,
      notes: result.note,
      assignee: { id: member.id, name: member.name, photo: member.photo },
      creatorName: member.name,
      dueAt: getInspectionTaskDueAt(systemClock.getNow(), timezone),
      requiresPhoto: false,
    });
    outbox.enqueue(
      createInspectionTaskCommand,
      { inspectionId: inspection.id, itemId: item.id, taskId: task.id },
      { metadata: { ...task, sourceInspectionId: inspection.id, sourcePhotos: result.photos } },
    );
    showSuccess(t('taskCreated'));
  }

  if (result.taskId !== null) {
    return (
      <Button
        size="compact"
        variant="neutral"
        icon={SquareCheck}
        label={t('openTask')}
        accessibilityLabel={`${t('openTask')}: ${item.label}`}
        onPress={() => router.push(`/tasks/${result.taskId}`)}
      />
    );
  }
  if (result.outcome !== 'fail' || !canCreateInspectionTask(member, inspection)) return null;
  return (
    <Button
      size="compact"
      variant="secondary"
      icon={ListPlus}
      label={t('createTask')}
      accessibilityLabel={`${t('createTask')}: ${item.label}`}
      onPress={createTask}
    />
  );
}
