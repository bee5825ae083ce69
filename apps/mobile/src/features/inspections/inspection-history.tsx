import { listInspectionsEndpoint, type InspectionSummary } from '@car-wash/domain';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { joinCaption, useFormat, useStrings } from '../../i18n';
import {
  Card,
  EmptyState,
  HStack,
  IconTile,
  LineChart,
  Pill,
  ProgressRing,
  QueryList,
  Row,
  SelectField,
  SendingPill,
  Skeleton,
  Text,
  TONE_COLORS,
  VStack,
  type Action,
} from '../../ui';
import { useCurrentSite, useEndpointQuery } from '../session';
import { getScoreTone } from './outcomes';
import { inspectionStrings } from './strings';
import { useIsInspectionSending, useSiteInspections } from './use-inspections';

const TREND_SCORE_COUNT = 12;
const SCORE_RING_SIZE = 52;

/** `inspections` is latest first. */
function ScoreTrend({ inspections }: { inspections: InspectionSummary[] }): ReactNode {
  const t = useStrings(inspectionStrings);
  const format = useFormat();
  const entries = inspections
    .flatMap(({ score, completedAt }) =>
      score === null || completedAt === null ? [] : { score, date: format.getDate(completedAt) },
    )
    .slice(0, TREND_SCORE_COUNT)
    .reverse();
  const [firstEntry] = entries;
  const lastEntry = entries.at(-1);
  if (!firstEntry || !lastEntry || entries.length < 2) return null;

  const scores = entries.map(({ score }) => score);
  const averageScore = Math.round(scores.reduce((sum, score) => sum + score) / scores.length);
  return (
    <Card>
      <HStack justify="space-between">
        <VStack fills gap="none">
          <Text variant="caption" color="textMuted">
            {t('latestScore')}
          </Text>
          <Text variant="title" isTabular>{`${lastEntry.score}%`}</Text>
        </VStack>
        <Pill label={t('average', { score: averageScore })} />
      </HStack>
      <LineChart
        points={scores.map((value, index) => ({ value, position: index / (scores.length - 1) }))}
        axisValues={[50, 75, 100]}
        startLabel={format.formatDay(firstEntry.date, 'monthDay')}
        endLabel={format.formatDay(lastEntry.date, 'monthDay')}
        accessibilityLabel={t('chartLabel', { scores: scores.join(', ') })}
      />
    </Card>
  );
}

function ScoreRing({ score }: { score: number }): ReactElement {
  return (
    <ProgressRing size={SCORE_RING_SIZE} fraction={score / 100} color={TONE_COLORS[getScoreTone(score)].foreground}>
      <Text variant="label" isTabular maxFontSizeMultiplier={1}>{`${score}%`}</Text>
    </ProgressRing>
  );
}

function HistoryRow({ inspection }: { inspection: InspectionSummary }): ReactElement {
  const t = useStrings(inspectionStrings);
  const format = useFormat();
  const isSending = useIsInspectionSending(inspection.id);
  const { id, title, score, failCount, inspectorName, completedAt, startedAt } = inspection;
  const day = format.formatDay(format.getDate(completedAt ?? startedAt), 'monthDay');
  return (
    <Row
      title={title}
      caption={joinCaption(
        day,
        inspectorName,
        score === null && t('noScore'),
        failCount > 0 && t('failCount', { count: failCount }),
      )}
      leading={
        score === null ? (
          <IconTile icon={ClipboardCheck} tone="neutral" size={SCORE_RING_SIZE} />
        ) : (
          <ScoreRing score={score} />
        )
      }
      onPress={() => router.push(`/inspections/${id}`)}
    >
      {isSending && <SendingPill />}
    </Row>
  );
}

export function InspectionHistory({ startAction }: { startAction: Action }): ReactElement {
  const t = useStrings(inspectionStrings);
  const [templateId, setTemplateId] = useState<string>();
  const templates = useSiteInspections().data?.templates ?? [];
  const query = useEndpointQuery(listInspectionsEndpoint, { siteId: useCurrentSite().site.id, templateId });
  const options = [
    { value: undefined, label: t('allTemplates') },
    ...templates.map(({ id, title }) => ({ value: id, label: title })),
  ];

  return (
    <QueryList
      query={query}
      getItems={({ items }) => items}
      renderItem={(inspection) => <HistoryRow inspection={inspection} />}
      skeleton={<Skeleton hasSummary />}
      header={
        <>
          {templates.length > 1 && (
            <SelectField label={t('show')} options={options} value={templateId} onChange={setTemplateId} />
          )}
          <ScoreTrend inspections={query.data?.items ?? []} />
        </>
      }
      empty={<EmptyState icon={ClipboardCheck} title={t('historyEmpty')} action={startAction} />}
    />
  );
}
