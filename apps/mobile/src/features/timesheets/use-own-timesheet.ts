import {
  attributePay,
  getOwnTimesheetEndpoint,
  getPayPeriod,
  isInPayPeriod,
  type OwnTimesheet,
  type TimeRecords,
  type Workspace,
} from '@car-wash/domain';
import { useIsOnline } from '../../device/context';
import { useFormat } from '../../i18n';
import type { QueryState } from '../../ui';
import { useEndpointQuery, useMembership } from '../session';
import { useTimeRecords } from '../time-clock/use-time-clock';
import type { Timesheet } from './timesheet';

interface OwnTimesheetQuery extends QueryState<Timesheet> {
  /** The pay rules are unknown, so the timesheet is the current workweek with worked time only. */
  isProvisional: boolean;
}

function createProvisionalTimesheet(workspace: Workspace, today: string, records: TimeRecords): OwnTimesheet {
  const currentRules = {
    ...workspace,
    payPeriodWeekCount: 1,
    payPeriodFirstDate: today,
    paidBreakLimitMinutes: 0,
    overtimeRule: 'none',
  } as const;
  const period = getPayPeriod({ snapshots: [], currentRules }, today);
  const conflicts = records.conflicts.filter(({ occurredAt }) => isInPayPeriod(period, occurredAt));
  return { period, entries: records.entries, conflicts, changes: [], dismissedPunches: [] };
}

/** Returns the member's period that contains `date`, or the current one, with queued punches applied. */
export function useOwnTimesheet(date: string | undefined): OwnTimesheetQuery {
  const { workspace } = useMembership();
  const today = useFormat().getToday();
  const isOnline = useIsOnline();
  const selectedDate = date ?? today;

  // The query without a date is prefetched. Offline, its period can end before today.
  const latestQuery = useEndpointQuery(getOwnTimesheetEndpoint, {});
  const latestPeriod = latestQuery.data?.period;
  const isLatest = latestPeriod
    ? latestPeriod.startDate <= selectedDate && selectedDate <= latestPeriod.endDate
    : !date;
  const datedQuery = useEndpointQuery(getOwnTimesheetEndpoint, { date: selectedDate }, { isEnabled: !isLatest });
  const query = isLatest ? latestQuery : datedQuery;

  const { data: records, hasLoaded } = useTimeRecords();
  const hasKnownRecords = records !== undefined && (hasLoaded || records.entries.length > 0);
  const fallback =
    !query.data && hasKnownRecords && (query.error || !isOnline)
      ? createProvisionalTimesheet(workspace, today, records)
      : undefined;
  const isProvisional = fallback !== undefined && fallback.period.startDate <= selectedDate;
  const timesheet = isProvisional ? fallback : query.data;

  return {
    ...query,
    isProvisional,
    data: timesheet && { ...timesheet, entries: attributePay(timesheet.period, timesheet.entries) },
  };
}
