import { addDays, getWorkweekOfDate, type PayPeriod } from '@car-wash/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { LocaleContext, useFormat, useLocale, useStrings } from '../../i18n';
import { PeriodNavigator } from '../../ui';
import { useMembership } from '../session';
import { timesheetStrings } from './strings';

interface PayPeriodNavigatorProps {
  /** Until it loads, the workweek of `date` takes its place. */
  period: PayPeriod | undefined;
  date: string | undefined;
  onChange: (date: string) => void;
}

export function PayPeriodNavigator({ period, date, onChange }: PayPeriodNavigatorProps): ReactElement {
  const t = useStrings(timesheetStrings);
  const format = useFormat();
  const { payPeriodStartDay } = useMembership().workspace;
  const today = format.getToday();
  const { startDate, endDate } = period ?? getWorkweekOfDate(date ?? today, payPeriodStartDay);
  return (
    <PeriodNavigator
      title={format.formatDateRange({ startDate, endDate })}
      caption={t(startDate <= today && today <= endDate ? 'currentPeriod' : 'pastPeriod')}
      onPrevious={() => onChange(addDays(startDate, -1))}
      onNext={endDate < today ? () => onChange(addDays(endDate, 1)) : undefined}
    />
  );
}

/** Formats times in the period's timezone, which a locked period keeps after the workspace's changes. */
export function PeriodTimezone({ period, children }: { period: PayPeriod; children: ReactNode }): ReactElement {
  const { language } = useLocale();
  const { timezone } = period;
  const locale = useMemo(() => ({ language, timezone }), [language, timezone]);
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
