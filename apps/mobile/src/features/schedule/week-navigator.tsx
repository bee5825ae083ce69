import {
  addDays,
  dateSchema,
  DAYS_PER_WEEK,
  getScheduledMinutes,
  getWorkweekOfDate,
  type DateRange,
  type Shift,
} from '@car-wash/domain';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { joinCaption, useFormat, useStrings } from '../../i18n';
import { PeriodNavigator, useNow } from '../../ui';
import { useMembership } from '../session';
import { formatScheduledHours } from './schedule-format';
import { scheduleStrings } from './strings';

/** Returns the route's `date` parameter, or today when it is absent or malformed. */
export function useRouteDate(): string {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return dateSchema.catch(useFormat().getToday()).parse(date);
}

/** Clears the route's `date` parameter when a new day starts, because a tab stays mounted for days. */
export function useDailyDateReset(): void {
  const navigation = useNavigation<{ setParams(params: { date: undefined }): void }>();
  const today = useFormat().getDate(useNow());
  const previousDateRef = useRef(today);
  useEffect(() => {
    if (previousDateRef.current !== today) navigation.setParams({ date: undefined });
    previousDateRef.current = today;
  }, [navigation, today]);
}

/** Weekly queries take the week's `startDate`, so that every date of a week shares one cache entry. */
export function useWorkweek(date: string): DateRange {
  return getWorkweekOfDate(date, useMembership().workspace.payPeriodStartDay);
}

/** Changes the route's `date` parameter. `shifts` is undefined while the week loads. */
export function WeekNavigator({ week, shifts }: { week: DateRange; shifts: Shift[] | undefined }): ReactElement {
  const t = useStrings(scheduleStrings);
  const format = useFormat();
  const moveWeek = (weekCount: number): void =>
    router.setParams({ date: addDays(week.startDate, weekCount * DAYS_PER_WEEK) });

  function getCaption(): string | undefined {
    if (!shifts) return undefined;
    if (shifts.length === 0) return t('noShifts');
    return joinCaption(t('shiftCount', { count: shifts.length }), formatScheduledHours(getScheduledMinutes(shifts)));
  }

  return (
    <PeriodNavigator
      title={format.formatDateRange(week)}
      caption={getCaption()}
      onPrevious={() => moveWeek(-1)}
      onNext={() => moveWeek(1)}
    />
  );
}
