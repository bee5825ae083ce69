import {
  getPayPeriod,
  type PayPeriod,
  type PayrollFileKind,
  type PayrollReadiness,
  type SharedFile,
  type Site,
} from '@car-wash/domain';
import { sql } from 'kysely';
import type { RequestContext } from '../../context';
import { InvalidInputError } from '../../http/errors';
import { assertSiteAccess } from '../workspace/access';
import { listSites } from '../workspace/queries';
import { loadPayCalendar, lockPayPeriod } from './pay-calendar';
import { createDetailCsv, createSummaryCsv } from './payroll-csv';
import { listPeriodMembers, matchAnyId } from './queries';
import { loadMemberPay } from './timesheets';

interface ExportScope {
  date: string;
  siteId?: string;
}

function getExportedSiteIds(context: RequestContext, siteId: string | undefined): string[] {
  if (siteId === undefined) return context.member.siteIds;
  assertSiteAccess(context, siteId);
  return [siteId];
}

export async function getPayrollReadiness(context: RequestContext, scope: ExportScope): Promise<PayrollReadiness> {
  const siteIds = getExportedSiteIds(context, scope.siteId);
  const period = getPayPeriod(await loadPayCalendar(context), scope.date);
  const counts = await context.database
    .selectFrom('timeEntries')
    .select([
      sql<number>`count(*) filter (where status = 'approved')`.as('approvedCount'),
      sql<number>`count(*) filter (where status = 'closed')`.as('unapprovedCount'),
      sql<number>`count(*) filter (where status = 'open')`.as('openCount'),
      sql<number>`(
        select count(distinct entry_id) from punch_conflicts
        where site_id = any(${siteIds}) and resolved_at is null
          and occurred_at >= ${period.start} and occurred_at < ${period.end}
      )`.as('conflictCount'),
    ])
    .where('siteId', '=', matchAnyId(siteIds))
    .where('clockIn', '>=', period.start)
    .where('clockIn', '<', period.end)
    .executeTakeFirstOrThrow();
  return { period, ...counts };
}

/** The name of a one-site file includes the site, so that the files of two sites do not replace each other. */
function getFileName(fileKind: PayrollFileKind, period: PayPeriod, site: Site | undefined): string {
  const siteWords =
    site?.name
      .normalize('NFD')
      .toLowerCase()
      .replace(/\p{Mark}/gu, '')
      .match(/[a-z0-9]+/g) ?? [];
  return `${['payroll', fileKind, ...siteWords, period.startDate, 'to', period.endDate].join('-')}.csv`;
}

export async function exportPayroll(
  context: RequestContext,
  { date, siteId, fileKind }: ExportScope & { fileKind: PayrollFileKind },
): Promise<SharedFile> {
  const siteIds = getExportedSiteIds(context, siteId);
  const period = await lockPayPeriod(context, (calendar) => getPayPeriod(calendar, date));
  if (period.start > context.now) {
    throw new InvalidInputError('pay_period_not_started', `The period of date=${date} starts at ${period.start}`);
  }

  const timesheets = (await loadMemberPay(context, await listPeriodMembers(context, siteIds, period), period))
    .map(({ member, entries }) => ({
      member,
      entries: entries.filter((entry) => entry.status !== 'voided' && siteIds.includes(entry.siteId)),
    }))
    .filter(({ entries }) => entries.length > 0);
  const sites = await listSites(context, siteIds);
  const csv = fileKind === 'summary' ? createSummaryCsv(timesheets) : createDetailCsv(period, timesheets, sites);

  return {
    fileName: getFileName(fileKind, period, sites.length === 1 ? sites[0] : undefined),
    mimeType: 'text/csv',
    base64: Buffer.from(csv).toString('base64'),
  };
}
