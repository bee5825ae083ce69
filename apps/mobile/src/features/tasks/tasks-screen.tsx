import { TASK_FILTERS, type Task, type TaskFilter } from '@car-wash/domain';
import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { Chip, EmptyState, HStack, QueryList, RowGroup, Screen, Section, Segments, useNow } from '../../ui';
import { CurrentRunRow } from '../checklists/run-rows';
import { checklistStrings } from '../checklists/strings';
import { useCurrentRuns } from '../checklists/use-checklists';
import { inspectionStrings } from '../inspections/strings';
import { useCurrentSite, useIsManager, useRuntime } from '../session';
import { taskStrings } from './strings';
import { TaskRow } from './task-row';
import { useTaskList, type TaskScope } from './use-tasks';

/** It reads its own data, so that a write to a task does not render it. */
const ChecklistsSection = memo(function ChecklistsSection(): ReactElement {
  const t = useStrings(checklistStrings);
  const now = useNow();
  const runs = useCurrentRuns(now);
  const manageAction = useIsManager() ? { label: t('manage'), onPress: () => router.push('/checklists') } : undefined;
  return (
    <Section title={t('title')} action={manageAction}>
      <RowGroup>
        {runs.map((run) => (
          <CurrentRunRow key={`${run.templateId}:${run.date}`} run={run} now={now} />
        ))}
      </RowGroup>
    </Section>
  );
});

export function TasksScreen(): ReactElement {
  const t = useStrings(taskStrings);
  const tInspections = useStrings(inspectionStrings);
  const now = useNow();
  const isManager = useIsManager();
  const { site } = useCurrentSite();
  const { synchronize } = useRuntime();
  const [filter, setFilter] = useState<TaskFilter>('today');
  const [managerScope, setManagerScope] = useState<TaskScope>('site');
  const scope = isManager ? managerScope : 'own';
  const query = useTaskList(scope, filter);
  const overdueCount = useTaskList(scope, 'overdue').data?.length ?? 0;
  const runs = useCurrentRuns(now);
  const showsRuns = filter === 'today' && runs.length > 0;

  const newTaskAction = isManager
    ? { label: t('newTask'), icon: Plus, onPress: () => router.push('/tasks/new') }
    : undefined;
  const filterChoices = TASK_FILTERS.map((value) => ({
    value,
    label: value === 'overdue' && overdueCount > 0 ? `${t(value)} (${overdueCount})` : t(value),
  }));

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('title')}
      actions={[
        { label: tInspections('title'), icon: ClipboardCheck, onPress: () => router.push('/inspections') },
        newTaskAction,
      ]}
      toolbar={<Segments choices={filterChoices} value={filter} onChange={setFilter} />}
    >
      <QueryList
        key={`${scope}:${filter}`}
        query={{ ...query, refetch: synchronize }}
        getItems={(tasks: Task[]) => tasks}
        getSectionTitle={showsRuns ? () => t('title') : undefined}
        renderItem={(task) => <TaskRow task={task} showsAssignee={scope === 'site'} />}
        header={
          <>
            {isManager && (
              <HStack wraps role="radiogroup">
                <Chip
                  role="radio"
                  label={t('everyone', { site: site.name })}
                  isSelected={scope === 'site'}
                  onPress={() => setManagerScope('site')}
                />
                <Chip
                  role="radio"
                  label={t('mine')}
                  isSelected={scope === 'own'}
                  onPress={() => setManagerScope('own')}
                />
              </HStack>
            )}
            {showsRuns && <ChecklistsSection />}
          </>
        }
        empty={
          <EmptyState
            icon={CheckCheck}
            title={t(showsRuns ? 'todayTasksEmpty' : `${filter}Empty`)}
            action={newTaskAction}
          />
        }
      />
    </Screen>
  );
}
