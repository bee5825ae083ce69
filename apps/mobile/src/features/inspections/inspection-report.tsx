import { countInspectionOutcomes, getInspectionResult, type Inspection, type InspectionItem } from '@car-wash/domain';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useStrings } from '../../i18n';
import {
  Card,
  HStack,
  Pill,
  ProgressRing,
  Row,
  RowGroup,
  Section,
  SendingPill,
  SPACING,
  StatTile,
  Text,
  TONE_COLORS,
  VStack,
} from '../../ui';
import { checklistStrings } from '../checklists/strings';
import { PhotoGallery } from '../photos';
import { getScoreTone, OUTCOME_APPEARANCES } from './outcomes';
import { inspectionStrings } from './strings';
import { TaskButton } from './task-button';
import { useIsInspectionSending } from './use-inspections';

const SCORE_RING_SIZE = 112;

function ScoreCard({ inspection }: { inspection: Inspection }): ReactElement {
  const t = useStrings(inspectionStrings);
  const format = useFormat();
  const isSending = useIsInspectionSending(inspection.id);
  const { score, status, results } = inspection;
  const unscoredLabels = { completed: t('noScore'), in_progress: t('inProgress'), discarded: t('discarded') };
  const failCount = countInspectionOutcomes(results, 'fail');

  return (
    <Card>
      <HStack gap="lg">
        {score !== null && (
          <ProgressRing
            size={SCORE_RING_SIZE}
            fraction={score / 100}
            color={TONE_COLORS[getScoreTone(score)].foreground}
          >
            <Text variant="title" isTabular maxFontSizeMultiplier={1}>{`${score}%`}</Text>
          </ProgressRing>
        )}
        <VStack fills gap="xs" align="flex-start">
          {score === null && <Text variant="title">{unscoredLabels[status]}</Text>}
          <Text variant="bodyStrong">{inspection.inspectorName}</Text>
          <Text variant="caption" color="textMuted">
            {format.formatDayAndTime(inspection.completedAt ?? inspection.startedAt)}
          </Text>
          {isSending && <SendingPill />}
        </VStack>
      </HStack>
      <HStack wraps>
        <StatTile label={t('passed')} value={String(countInspectionOutcomes(results, 'pass'))} />
        <StatTile label={t('failed')} value={String(failCount)} color={failCount > 0 ? 'danger' : 'text'} />
        <StatTile label={t('na')} value={String(countInspectionOutcomes(results, 'na'))} />
      </HStack>
    </Card>
  );
}

function ResultRow({ inspection, item }: { inspection: Inspection; item: InspectionItem }): ReactElement {
  const t = useStrings(inspectionStrings);
  const result = getInspectionResult(inspection, item.id);
  const { outcome, note, photos, taskId } = result;
  const { icon, tone } = outcome ? OUTCOME_APPEARANCES[outcome] : { icon: CircleDashed, tone: 'neutral' as const };
  const hasDetails = note !== '' || photos.length > 0 || outcome === 'fail' || taskId !== null;
  return (
    <View>
      <Row
        title={item.label}

        trailing={<Pill icon={icon} tone={tone} label={t(outcome ?? 'unmarked')} />}
      />
      {hasDetails && (
        <VStack gap="md" style={styles.details}>
          {note !== '' && <Text color="textMuted">{note}</Text>}
          {photos.length > 0 && <PhotoGallery photos={photos} />}
          <TaskButton inspection={inspection} item={item} result={result} />
        </VStack>
      )}
    </View>
  );
}

/** The score and the results, failed items first. */
export function InspectionReport({ inspection }: { inspection: Inspection }): ReactElement {
  const t = useStrings(inspectionStrings);
  const tChecklists = useStrings(checklistStrings);
  const failedItems = inspection.items.filter(({ id }) => getInspectionResult(inspection, id).outcome === 'fail');
  const otherItems = inspection.items.filter((item) => !failedItems.includes(item));
  const sections = [
    { title: t('failed'), items: failedItems },
    { title: failedItems.length > 0 ? t('otherItems') : tChecklists('items'), items: otherItems },
  ].filter(({ items }) => items.length > 0);

  return (
    <>
      <ScoreCard inspection={inspection} />
      {sections.map(({ title, items }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {items.map((item) => (
              <ResultRow key={item.id} inspection={inspection} item={item} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ details: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg } });
