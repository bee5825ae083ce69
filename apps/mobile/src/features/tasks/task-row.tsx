import { isTaskEvidenceMissing, isTaskOverdue, type Task } from '@car-wash/domain';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinCaption, useFormat, useStrings } from '../../i18n';
import { Avatar, CheckMark, HStack, Icon, SendingPill, SIZE, SPACING, Text, Touchable, useNow, VStack } from '../../ui';
import { PhotoThumbnail } from '../photos';
import { useCurrentSite, useRuntime, useSiteName } from '../session';
import { taskStrings } from './strings';
import { getEvidenceDraftKey, useTaskActions } from './use-task-actions';
import { useIsTaskSending } from './use-tasks';

interface TaskRowProps {
  task: Task;
  /** Shows who has the task, in place of the button that completes it. */
  showsAssignee?: boolean;
}

function useTaskCaption({ task, showsAssignee }: TaskRowProps, now: string): string {
  const t = useStrings(taskStrings);
  const format = useFormat();
  const getSiteName = useSiteName();
  const { site } = useCurrentSite();
  const instant = task.closedAt ?? task.dueAt;
  const isToday = format.getDate(instant) === format.getToday();
  return joinCaption(
    showsAssignee && task.assignee.name,
    task.status === 'cancelled' && t('cancelled'),
    isTaskOverdue(task, now) && t('overdueStatus'),
    isToday ? format.formatTime(instant) : format.formatDayAndTime(instant),
    task.status === 'open' && task.requiresPhoto && t('photoNeeded'),
    task.siteId !== site.id && getSiteName(task.siteId),
  );
}

/** It reads the time itself, so that a write to another row leaves its props unchanged. */
export const TaskRow = memo(function TaskRow(props: TaskRowProps): ReactElement {
  const { task, showsAssignee } = props;
  const now = useNow();
  const t = useStrings(taskStrings);
  const caption = useTaskCaption(props, now);
  const isSending = useIsTaskSending(task.id);
  const { completeTask } = useTaskActions(task);
  const { drafts } = useRuntime();
  const [evidence] = task.photos;
  const hasCompleteButton = task.status === 'open' && !showsAssignee;
  const openTask = (): void => router.push(`/tasks/${task.id}`);

  function completeOrAskForPhoto(): void {
    // Completing here would omit the photos that the task's screen holds in its draft.
    const hasDraft = drafts.get(getEvidenceDraftKey(task.id)) !== undefined;
    if (hasDraft || isTaskEvidenceMissing(task, task.photos.length)) openTask();
    else completeTask(task.photos.map(({ key }) => key));
  }

  function renderLeading(): ReactElement {
    if (showsAssignee) return <Avatar member={task.assignee} />;
    if (task.status === 'cancelled') return <Icon icon={Ban} size={28} color="textMuted" />;
    return <CheckMark isChecked color="success" />;
  }

  return (
    <HStack gap="none" align="stretch">
      {hasCompleteButton && (
        <Touchable
          aria-label={t('completeNamed', { title: task.title })}
          onPress={completeOrAskForPhoto}
          style={styles.leading}
        >
          <CheckMark isChecked={false} />
        </Touchable>
      )}
      <Touchable onPress={openTask} style={styles.body}>
        {!hasCompleteButton && <VStack style={styles.leading}>{renderLeading()}</VStack>}
        <VStack fills gap="none" align="flex-start" style={styles.text}>
          <Text variant="bodyStrong">{task.title}</Text>
          <Text variant="caption" color={isTaskOverdue(task, now) ? 'danger' : 'textMuted'}>
            {caption}
          </Text>
        </VStack>
        {isSending && <SendingPill />}
        {!isSending &&
          (evidence ? (
            <PhotoThumbnail photo={evidence} size={SIZE.leading} />
          ) : (
            <Icon icon={ChevronRight} color="textMuted" />
          ))}
      </Touchable>
    </HStack>
  );
});

const styles = StyleSheet.create({
  leading: {
    width: SPACING.lg + SIZE.leading + SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: { flex: 1, minHeight: SIZE.listRow, flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  text: { paddingVertical: SPACING.md, paddingRight: SPACING.md },
});
