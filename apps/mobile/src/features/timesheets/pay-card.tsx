import { listPayPeriodDates, MILLISECONDS_PER_HOUR, type PayPeriod, type PayTotals } from '@car-wash/domain';
import type { ReactElement, ReactNode } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { BarChart, Card, Divider, HStack, Pill, Text, VStack } from '../../ui';
import { timesheetStrings } from './strings';
import { formatMilliseconds } from './timesheet';

const FULL_DAY_MS = 8 * MILLISECONDS_PER_HOUR;

export function DailyHoursChart({ period, dailyPaidMs }: { period: PayPeriod; dailyPaidMs: number[] }): ReactElement {
  const format = useFormat();
  const bars = listPayPeriodDates(period).map((date, index) => {
    const value = dailyPaidMs[index] ?? 0;
    return {
      key: date,
      value,
      label: format.formatDate(date, 'shortWeekday').charAt(0),
      accessibilityLabel: `${format.formatDate(date)}: ${formatMilliseconds(value)}`,
    };
  });
  return <BarChart bars={bars} minScale={FULL_DAY_MS} />;
}

/** Shows overtime and double time together. */
export function OvertimePill({ pay }: { pay: PayTotals }): ReactNode {
  const t = useStrings(timesheetStrings);
  const premiumMs = pay.overtimeMs + pay.doubleTimeMs;
  return (
    premiumMs > 0 && <Pill tone="warning" label={t('overtimeAmount', { duration: formatMilliseconds(premiumMs) })} />
  );
}

interface PayCardProps {
  label: string;
  pay: PayTotals;
  /** The time of an open entry, which `pay` does not include. */
  runningMs?: number;
  /** Shown beside the worked time. */
  badge?: ReactNode;
  children?: ReactNode;
}

/** The worked time, above those pay figures that differ from it. */
export function PayCard({ label, pay, runningMs = 0, badge, children }: PayCardProps): ReactElement {
  const t = useStrings(timesheetStrings);
  const hasPremium = pay.regularMs < pay.paidMs;
  const lines = (
    [
      { key: 'paidBreaks', milliseconds: pay.paidBreakMs, isShown: pay.paidBreakMs > 0 },
      { key: 'paidTime', milliseconds: pay.paidMs, isShown: pay.paidBreakMs > 0 },
      { key: 'regular', milliseconds: pay.regularMs, isShown: hasPremium },
      { key: 'overtime', milliseconds: pay.overtimeMs, isShown: hasPremium },
      { key: 'doubleTime', milliseconds: pay.doubleTimeMs, isShown: pay.doubleTimeMs > 0 },
      { key: 'runningTime', milliseconds: runningMs, isShown: runningMs > 0 },
    ] as const
  ).filter(({ isShown }) => isShown);

  return (
    <Card>
      <HStack wraps justify="space-between">
        <VStack gap="none">
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant="title" isTabular>
            {formatMilliseconds(pay.workedMs)}
          </Text>
        </VStack>
        {badge}
      </HStack>
      {children}
      {lines.length > 0 && (
        <>
          <Divider />
          <VStack>
            {lines.map(({ key, milliseconds }) => (
              <HStack key={key} accessible wraps gap="xs" justify="space-between">
                <Text variant="caption" color="textMuted">
                  {t(key)}
                </Text>
                <Text variant="captionStrong" isTabular>
                  {key === 'runningTime' && '+ '}
                  {formatMilliseconds(milliseconds)}
                </Text>
              </HStack>
            ))}
          </VStack>
        </>
      )}
    </Card>
  );
}
