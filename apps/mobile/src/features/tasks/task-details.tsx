import { isTaskOverdue, type Task } from '@car-wash/domain';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { Avatar, Card, HStack, Pill, Row, RowGroup, SendingPill, Text, useNow } from '../../ui';
import { PhotoGallery } from '../photos';
import { taskStrings } from './strings';
import { useIsTaskSending } from './use-tasks';

function TaskStatusPill({ task, isOverdue }: { task: Task; isOverdue: boolean }): ReactElement {
  const t = useStrings(taskStrings);
  if (task.status === 'done') return <Pill label={t('doneStatus')} tone="success" icon={Check} />;
  if (task.status === 'cancelled') return <Pill label={t('cancelled')} icon={Ban} />;
  return isOverdue ? <Pill label={t('overdueStatus')} tone="danger" /> : <Pill label={t('open')} tone="primary" />;
}

export function TaskDetails({ task }: { task: Task }): ReactElement {
  const t = useStrings(taskStrings);
  const format = useFormat();
  const isOverdue = isTaskOverdue(task, useNow());
  const isSending = useIsTaskSending(task.id);
  const isDone = task.status === 'done';

  return (
    <>
      <Card>
        <HStack wraps>
          <TaskStatusPill task={task} isOverdue={isOverdue} />
          {isSending && <SendingPill />}
        </HStack>
        <Text variant="heading" role="heading">
          {task.title}
        </Text>
        {task.notes ? <Text selectable>{task.notes}</Text> : null}
        {task.sourcePhotos.length > 0 && <PhotoGallery photos={task.sourcePhotos} />}
      </Card>
      <RowGroup>
        <Row
          icon={CalendarClock}
          iconTone={isOverdue ? 'danger' : 'primary'}
          title={format.formatDayAndTime(task.dueAt)}
          caption={t('due')}
        />
        <Row
          leading={<Avatar member={task.assignee} />}
          title={task.assignee.name}
          caption={t('assignedBy', { name: task.creatorName })}
        />
        {task.closedAt !== null && (
          <Row
            icon={isDone ? Check : Ban}
            iconTone={isDone ? 'success' : 'neutral'}
            title={t(isDone ? 'doneBy' : 'cancelledBy', { name: task.closerName ?? '' })}
            caption={format.formatDayAndTime(task.closedAt)}
          />
        )}
        {task.sourceInspectionId !== null && (
          <Row
            icon={ClipboardCheck}
            title={t('fromInspection')}
            caption={t('fromInspectionDetail')}
            onPress={() => router.push(`/inspections/${task.sourceInspectionId}`)}
          />
        )}
      </RowGroup>
    </>
  );
}
