import {
  getChecklistRunState,
  getChecklistTitle,
  summarizeChecklistRun,
  type ChecklistRun,
  type ChecklistRunAddress,
  type ChecklistRunState,
  type ChecklistRunSummary,
} from '@car-wash/domain';
import { router } from 'expo-router';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { getFirstName, joinCaption, useFormat, useLocale, useStrings } from '../../i18n';
import { Pill, Row, SendingPill, type Tone } from '../../ui';
import { useIsSending } from '../session';
import { getRunPartitionKey } from './commands';
import { ItemProgress } from './item-frame';
import { checklistStrings } from './strings';

export const KIND_ICONS = { opening: Sunrise, closing: MoonStar };

const STATE_TONES: Record<ChecklistRunState, Tone> = {
  pending: 'neutral',
  in_progress: 'primary',
  submitted: 'success',
  late: 'warning',
  missed: 'danger',
};

function openRun({ templateId, date }: ChecklistRunAddress): void {
  router.push(`/checklists/runs/${templateId}/${date}`);
}

/** A run's state, with its submitter or its progress. */
export function RunSummaryRow({
  run,
  now,
  showsDay,
}: {
  run: ChecklistRunSummary;
  now: string;
  showsDay?: boolean;
}): ReactElement {
  const t = useStrings(checklistStrings);
  const format = useFormat();
  const { language, timezone } = useLocale();
  const isSending = useIsSending(getRunPartitionKey(run));
  const state = getChecklistRunState(run, now, timezone);
  const { doneCount, itemCount, outOfRangeCount, submittedAt } = run;
  const detail = submittedAt
    ? joinCaption(getFirstName(run.submitterName ?? ''), format.formatTime(submittedAt))
    : t('progress', { doneCount, itemCount });

  return (
    <Row
      icon={KIND_ICONS[run.kind]}
      title={getChecklistTitle(run, language)}
      caption={joinCaption(showsDay && format.formatDay(run.date), detail)}
      trailing={isSending ? <SendingPill /> : <Pill label={t(state)} tone={STATE_TONES[state]} />}
      onPress={() => openRun(run)}
    >
      {outOfRangeCount > 0 && <Pill tone="warning" label={t('outOfRange', { count: outOfRangeCount })} />}
    </Row>
  );
}

/** A run on Home and the Tasks tab. While it is due, it shows a progress bar. */
export function CurrentRunRow({ run, now }: { run: ChecklistRun; now: string }): ReactElement {
  const { language, timezone } = useLocale();
  const state = getChecklistRunState(run, now, timezone);
  const summary = summarizeChecklistRun(run);
  if (state !== 'pending' && state !== 'in_progress') {
    return <RunSummaryRow run={summary} now={now} showsDay={state === 'missed'} />;
  }
  return (
    <Row icon={KIND_ICONS[run.kind]} title={getChecklistTitle(run, language)} onPress={() => openRun(run)}>
      <ItemProgress doneCount={summary.doneCount} itemCount={summary.itemCount} />
    </Row>
  );
}
