import {
  addDays,
  getChecklistRunEndpoint,
  getSiteChecklistsEndpoint,
  listChecklistRunsOfDate,
  type ChecklistItem,
  type ChecklistRun,
  type ChecklistRunAddress,
  type SiteChecklists,
} from '@car-wash/domain';
import { useFormat, useStrings } from '../../i18n';
import type { QueryState } from '../../ui';
import { useCurrentSite, useEndpointQuery } from '../session';
import { matchesRunAddress } from './commands';
import { checklistStrings } from './strings';

export function useSiteChecklists(): QueryState<SiteChecklists> {
  return useEndpointQuery(getSiteChecklistsEndpoint, { siteId: useCurrentSite().site.id });
}

/** Returns today's runs of the current site, then yesterday's unsubmitted ones. */
export function useCurrentRuns(now: string): ChecklistRun[] {
  const today = useFormat().getDate(now);
  const checklists = useSiteChecklists().data;
  if (!checklists) return [];
  const unsubmittedRuns = listChecklistRunsOfDate(checklists, addDays(today, -1)).filter(
    (run) => run.status !== 'submitted',
  );
  return [...listChecklistRunsOfDate(checklists, today), ...unsubmittedRuns];
}

/** Reads the run from the site's cached checklists, so that it opens offline. Any other run is fetched. */
export function useChecklistRun(address: ChecklistRunAddress): QueryState<ChecklistRun> {
  const isFuture = address.date > useFormat().getToday();
  const siteQuery = useSiteChecklists();
  const siteRuns = siteQuery.data && !isFuture ? listChecklistRunsOfDate(siteQuery.data, address.date) : [];
  const siteRun = siteRuns.find((run) => matchesRunAddress(run, address));
  const runQuery = useEndpointQuery(getChecklistRunEndpoint, address, { isEnabled: !siteRun });
  return siteRun ? { ...siteQuery, data: siteRun } : runQuery;
}

/** Returns a function that formats an item's normal range with its unit, or gives '' when it has none. */
export function useRangeFormatter(): (item: ChecklistItem) => string {
  const t = useStrings(checklistStrings);
  return ({ min, max, unit }) => {
    const appendUnit = (bound: number): string => `${bound} ${unit}`.trim();
    if (max === null) return min === null ? '' : t('rangeFrom', { min: appendUnit(min) });
    return min === null ? t('rangeUpTo', { max: appendUnit(max) }) : t('rangeBetween', { min, max: appendUnit(max) });
  };
}
