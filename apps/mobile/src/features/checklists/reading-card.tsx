import {
  addDays,
  CHECKLIST_READING_DAY_COUNT,
  getChecklistTitle,
  getDaysBetween,
  getReadingDeviation,
  type ChecklistReadingSeries,
} from '@car-wash/domain';
import type { ReactElement } from 'react';
import { useFormat, useLocale, useStrings } from '../../i18n';
import { Card, HStack, LineChart, Pill, Text, VStack } from '../../ui';
import { checklistStrings } from './strings';
import { useRangeFormatter } from './use-checklists';

export function ReadingCard({ series }: { series: ChecklistReadingSeries }): ReactElement {
  const t = useStrings(checklistStrings);
  const format = useFormat();
  const { language } = useLocale();
  const { item } = series;
  const range = useRangeFormatter()(item);
  const today = format.getToday();
  const lastDayIndex = CHECKLIST_READING_DAY_COUNT - 1;
  const startDate = addDays(today, -lastDayIndex);
  const readings = series.readings.filter(({ date }) => date >= startDate);
  const latestReading = readings.at(-1);
  const values = readings.map(({ value }) => value);
  const points = readings.map(({ date, value }) => ({
    position: getDaysBetween(startDate, date) / lastDayIndex,
    value,
    isFlagged: getReadingDeviation(item, value) !== null,
  }));
  const outOfRangeCount = points.filter(({ isFlagged }) => isFlagged).length;

  return (
    <Card>
      <HStack gap="md" align="flex-start">
        <VStack fills gap="none">
          <Text variant="bodyStrong">{item.label}</Text>
          <Text variant="caption" color="textMuted">
            {getChecklistTitle(series, language)}
          </Text>
        </VStack>
        {latestReading && (
          <VStack gap="none" align="flex-end">
            <Text variant="heading" isTabular color={points.at(-1)?.isFlagged ? 'warning' : 'text'}>
              {`${latestReading.value} ${item.unit}`.trim()}
            </Text>
            <Text variant="caption" color="textMuted">
              {format.formatDay(latestReading.date, 'monthDay')}
            </Text>
          </VStack>
        )}
      </HStack>
      {latestReading ? (
        <LineChart
          points={points}
          normalRange={item}
          startLabel={format.formatDate(startDate, 'monthDay')}
          endLabel={format.formatDay(today)}
          accessibilityLabel={t('chartLabel', {
            label: item.label,
            min: Math.min(...values),
            max: Math.max(...values),
          })}
        />
      ) : (
        <Text color="textMuted">{t('noRecentReadings')}</Text>
      )}
      {range ? (
        <HStack wraps>
          <Pill tone="success" label={t('normalBetween', { range })} />
          {outOfRangeCount > 0 && <Pill tone="warning" label={t('outOfRange', { count: outOfRangeCount })} />}
        </HStack>
      ) : null}
    </Card>
  );
}
