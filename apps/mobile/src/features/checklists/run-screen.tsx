import {
  findChecklistAnswer,
  getChecklistRunState,
  getChecklistTitle,
  summarizeChecklistRun,
  type ChecklistRun,
} from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useLocale, useStrings } from '../../i18n';
import { Button, Notice, QueryContent, RefreshErrorNotice, Screen, Skeleton, useNow, type QueryState } from '../../ui';
import { useCommands, useSiteName } from '../session';
import { getRunPartitionKey, matchesRunAddress, saveChecklistAnswerCommand } from './commands';
import { ItemProgress } from './item-frame';
import { RunItemRow } from './run-item';
import { checklistStrings } from './strings';
import { useChecklistRun } from './use-checklists';
import { useRunEditor } from './use-run-editor';

function RunStateNotice({ run }: { run: ChecklistRun }): ReactNode {
  const t = useStrings(checklistStrings);
  const format = useFormat();
  const state = getChecklistRunState(run, useNow(), useLocale().timezone);
  if (state === 'missed') return <Notice title={t('missedTitle')} message={t('missedMessage')} />;
  if (run.submittedAt === null) return null;
  return (
    <Notice
      icon={CircleCheck}
      tone={state === 'late' ? 'warning' : 'success'}
      title={t(state === 'late' ? 'submittedLateBy' : 'submittedBy', { name: run.submitterName ?? '' })}
      message={format.formatDayAndTime(run.submittedAt)}
    />
  );
}

function LoadedRunScreen({ run, query }: { run: ChecklistRun; query: QueryState<ChecklistRun> }): ReactElement {
  const t = useStrings(checklistStrings);
  const format = useFormat();
  const { language } = useLocale();
  const getSiteName = useSiteName();
  const { typedTexts, highlight, saveAnswer, submitRun } = useRunEditor(run);
  const sendingItemIds = useCommands(saveChecklistAnswerCommand)
    .filter(({ input, failure }) => !failure && matchesRunAddress(run, input))
    .map(({ input }) => input.itemId);
  const { doneCount, itemCount } = summarizeChecklistRun(run);
  const isSubmitted = run.status === 'submitted';
  const highlightedIndex = run.items.findIndex(({ id }) => id === highlight?.itemId);
  const startsCard = (index: number): boolean => [0, itemCount, highlightedIndex, highlightedIndex + 1].includes(index);

  return (
    <Screen
      title={getChecklistTitle(run, language)}
      subtitle={`${getSiteName(run.siteId)} · ${format.formatDate(run.date)}`}
      toolbar={<ItemProgress doneCount={doneCount} itemCount={itemCount} />}
      footer={!isSubmitted && <Button label={t('submit')} onPress={submitRun} />}
      onRefresh={query.refetch}
    >
      <RefreshErrorNotice query={query} />
      <RunStateNotice run={run} />
      <View>
        {run.items.map((item, index) => (
          <RunItemRow
            key={item.id}
            runKey={getRunPartitionKey(run)}
            item={item}
            answer={findChecklistAnswer(run, item.id)}
            isFirst={startsCard(index)}
            isLast={startsCard(index + 1)}
            isReadOnly={isSubmitted}
            isSending={sendingItemIds.includes(item.id)}
            highlight={index === highlightedIndex ? highlight : null}
            typedTexts={typedTexts}
            onChange={saveAnswer}
          />
        ))}
      </View>
    </Screen>
  );
}

export function ChecklistRunScreen(): ReactElement {
  const t = useStrings(checklistStrings);
  const { templateId, date } = useLocalSearchParams<{ templateId: string; date: string }>();
  const query = useChecklistRun({ templateId, date });
  if (query.data) return <LoadedRunScreen key={getRunPartitionKey(query.data)} run={query.data} query={query} />;
  return (
    <Screen title={t('checklist')}>
      <QueryContent query={query} skeleton={<Skeleton rowCount={8} />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
