import { canCompleteTask, canReopenTask, isTaskEvidenceMissing, photoKeysSchema, type Task } from '@car-wash/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useStrings } from '../../i18n';
import {
  Button,
  FormField,
  FormScreen,
  goBack,
  QueryContent,
  RefreshErrorNotice,
  Screen,
  Section,
  Skeleton,
  TextButton,
  type QueryState,
} from '../../ui';
import { PhotoField, PhotoGallery } from '../photos';
import { useDraftForm, useIsManager, useMembership, useSiteName } from '../session';
import { taskStrings } from './strings';
import { TaskDetails } from './task-details';
import { getEvidenceDraftKey, useTaskActions } from './use-task-actions';
import { useTask } from './use-tasks';

const EVIDENCE_PHOTO_SIZE = 160;

interface LoadedTaskProps {
  task: Task;
  query: QueryState<Task>;
}

function CompletableTaskScreen({ task, query }: LoadedTaskProps): ReactElement {
  const t = useStrings(taskStrings);
  const isManager = useIsManager();
  const getSiteName = useSiteName();
  const { completeTask, cancelTask } = useTaskActions(task);
  const draftKey = getEvidenceDraftKey(task.id);
  const evidenceSchema = z.object({
    photoKeys: photoKeysSchema.refine((keys) => !isTaskEvidenceMissing(task, keys.length), {
      error: 'task_photo_required',
    }),
  });
  const form = useDraftForm(draftKey, evidenceSchema, { photoKeys: task.photos.map(({ key }) => key) });

  return (
    <FormScreen
      hasDraft
      form={form}
      title={t('task')}
      subtitle={getSiteName(task.siteId)}
      actions={[
        isManager && { label: t('editTask'), icon: Pencil, onPress: () => router.push(`/tasks/${task.id}/edit`) },
      ]}
      onRefresh={query.refetch}
      submitLabel={t('complete')}
      submitIcon={Check}
      onSubmit={({ photoKeys }) => {
        completeTask(photoKeys);
        goBack();
      }}
    >
      <RefreshErrorNotice query={query} />
      <TaskDetails task={task} />
      <FormField form={form} name="photoKeys">
        {(field) => (
          <PhotoField
            {...field}
            label={t('evidence')}
            isOptional={!task.requiresPhoto}
            entity="task"
            savedPhotos={task.photos}
            captureId={draftKey}
          />
        )}
      </FormField>
      {isManager && <TextButton label={t('cancelTask')} color="danger" onPress={cancelTask} />}
    </FormScreen>
  );
}

function ReadOnlyTaskScreen({ task, query }: LoadedTaskProps): ReactElement {
  const t = useStrings(taskStrings);
  const { member } = useMembership();
  const getSiteName = useSiteName();
  const { reopenTask } = useTaskActions(task);
  const canReopen = task.status !== 'open' && canReopenTask(member, task.assignee.id, task.status);

  return (
    <Screen
      title={t('task')}
      subtitle={getSiteName(task.siteId)}
      onRefresh={query.refetch}
      footer={canReopen && <Button variant="secondary" icon={Undo2} label={t('reopenTask')} onPress={reopenTask} />}
    >
      <RefreshErrorNotice query={query} />
      <TaskDetails task={task} />
      {task.photos.length > 0 && (
        <Section title={t('evidence')}>
          <PhotoGallery photos={task.photos} size={EVIDENCE_PHOTO_SIZE} />
        </Section>
      )}
    </Screen>
  );
}

export function TaskScreen(): ReactElement {
  const t = useStrings(taskStrings);
  const { member } = useMembership();
  const query = useTask(useLocalSearchParams<{ taskId: string }>().taskId);
  const task = query.data;

  if (!task) {
    return (
      <Screen title={t('task')}>
        <QueryContent query={query} skeleton={<Skeleton hasSummary rowCount={2} />}>
          {() => null}
        </QueryContent>
      </Screen>
    );
  }
  const isCompletable = task.status === 'open' && canCompleteTask(member, task.assignee.id);
  return isCompletable ? (
    <CompletableTaskScreen task={task} query={query} />
  ) : (
    <ReadOnlyTaskScreen task={task} query={query} />
  );
}
