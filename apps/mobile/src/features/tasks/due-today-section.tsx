import { listChecklistRunsOfDate, listOwnTasksEndpoint } from '@car-wash/domain';
import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListTodo from 'lucide-react-native/icons/list-todo';
import type { ReactNode } from 'react';
import { commonStrings, useFormat, useStrings } from '../../i18n';
import { Row, RowGroup, Section, useNow } from '../../ui';
import { CurrentRunRow } from '../checklists/run-rows';
import { useSiteChecklists } from '../checklists/use-checklists';
import { useEndpointQuery } from '../session';
import { taskStrings } from './strings';
import { TaskRow } from './task-row';
import { sortTasksByDueTime } from './use-tasks';

const MAX_TASK_ROW_COUNT = 5;

export function DueTodaySection(): ReactNode {
  const t = useStrings(taskStrings);
  const tCommon = useStrings(commonStrings);
  const format = useFormat();
  const now = useNow();
  const today = format.getDate(now);
  // The prefetch loads this query anyway, so that a run opens offline. Reading it here adds no request.
  const checklists = useSiteChecklists().data;
  const ownTasks = useEndpointQuery(listOwnTasksEndpoint, {}).data?.tasks;

  const runs = checklists ? listChecklistRunsOfDate(checklists, today) : [];
  const tasks = sortTasksByDueTime(
    (ownTasks ?? []).filter((task) => task.status === 'open' && format.getDate(task.dueAt) <= today),
  );
  const isEmpty = runs.length === 0 && tasks.length === 0;
  if (isEmpty && (!checklists || !ownTasks)) return null;

  const hiddenTaskCount = tasks.length - MAX_TASK_ROW_COUNT;
  const openTasksTab = (): void => router.navigate('/tasks');
  return (
    <Section title={t('dueToday')} action={{ label: tCommon('seeAll'), onPress: openTasksTab }}>
      <RowGroup>
        {isEmpty && <Row icon={CheckCheck} iconTone="success" title={t('todayEmpty')} />}
        {runs.map((run) => (
          <CurrentRunRow key={run.templateId} run={run} now={now} />
        ))}
        {tasks.slice(0, MAX_TASK_ROW_COUNT).map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {hiddenTaskCount > 0 && (
          <Row
            icon={ListTodo}
            iconTone="neutral"
            title={t('moreDue', { count: hiddenTaskCount })}
            onPress={openTasksTab}
          />
        )}
      </RowGroup>
    </Section>
  );
}
