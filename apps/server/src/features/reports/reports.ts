import { hasMinimumRole, type Endpoint, type MemberSummary } from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { getActionTime } from '../../action-time';
import type { RequestContext } from '../../context';
import type { Json } from '../../database/generated';
import { encodeJson } from '../../database/json';
import { instantCursorSchema, parseCursor } from '../../database/pagination';
import { InvalidInputError } from '../../http/errors';
import { publishInvalidation } from '../../realtime/publish';
import { assertSiteAccess, matchCallerScope } from '../workspace/access';
import { loadMemberSummaries } from '../workspace/members';

// Claims and incidents are both reports: a member files one at a site, and its managers add to its timeline.

interface StoredEvent<Kind> {
  kind: Kind;
  memberId: string;
  occurredAt: string;
  note: string;
}

interface ReportRow<Kind> {
  reporterId: string;
  timeline: StoredEvent<Kind>[];
}

interface ReportMembers<Kind> {
  reporter: MemberSummary;
  timeline: (StoredEvent<Kind> & { member: MemberSummary })[];
}

/** Matches the reports that the caller may read: those of their sites, and for staff only their own. */
export function matchReadableReports(context: RequestContext): RawBuilder<SqlBool> {
  const { member } = context;
  const isAtOwnSite = matchCallerScope(context);
  return hasMinimumRole(member, 'manager') ? isAtOwnSite : sql`${isAtOwnSite} and reporter_id = ${member.id}`;
}

/** Matches the rows of a page that is ordered by `created_at` and `id`, descending. */
export function matchReportPage(
  context: RequestContext,
  { siteId, cursor, statuses }: { siteId?: string; cursor?: string; statuses?: string[] },
): RawBuilder<SqlBool> {
  const conditions = [sql<SqlBool>`true`];
  if (siteId) {
    assertSiteAccess(context, siteId);
    conditions.push(sql`site_id = ${siteId}`);
  }
  if (statuses) conditions.push(sql`status in (${sql.join(statuses)})`);
  if (cursor) conditions.push(sql`(created_at, id) < (${sql.join(parseCursor(cursor, instantCursorSchema))})`);
  return sql`${sql.join(conditions, sql` and `)}`;
}

export function selectTimeline<Kind>(): RawBuilder<StoredEvent<Kind>[]> {
  return sql`timeline`;
}

/** Returns the `timeline` of a new report, dated at the device time of its submission. */
export function createTimeline(context: RequestContext, kind: string): RawBuilder<Json> {
  return encodeJson([{ kind, memberId: context.member.id, occurredAt: getActionTime(context), note: '' }]);
}

export function appendTimelineEvent(context: RequestContext, kind: string, note = ''): RawBuilder<Json> {
  return sql`timeline || ${encodeJson([{ kind, memberId: context.member.id, occurredAt: context.now, note }])}`;
}

/** Loads the members that `rows` reference in one query, and returns a lookup of each row's reporter and timeline. */
export async function loadReportMembers<Kind>(
  context: RequestContext,
  rows: ReportRow<Kind>[],
): Promise<(row: ReportRow<Kind>) => ReportMembers<Kind>> {
  const memberIds = rows.flatMap((row) => [row.reporterId, ...row.timeline.map((event) => event.memberId)]);
  const getMember = await loadMemberSummaries(context, memberIds);
  return (row) => ({
    reporter: getMember(row.reporterId),
    timeline: row.timeline.map((event) => ({ ...event, member: getMember(event.memberId) })),
  });
}

/**
 * Returns the input field `fieldName`, clamped to the server time because the phone's clock can be ahead. Throws 400
 * when it is later than the device time of the submission.
 */
export function getReportedTime(context: RequestContext, fieldName: string, instant: string): string {
  if (instant > context.occurredAt) {
    const message = `${fieldName}=${instant} is after the submission at ${context.occurredAt}`;
    throw new InvalidInputError('invalid_input', message, { [fieldName]: 'time_in_future' });
  }
  return instant < context.now ? instant : context.now;
}

export function publishReportChange(
  context: RequestContext,
  report: { siteId: string; reporterId: string },
  queries: Endpoint[],
): void {
  publishInvalidation(context, { siteIds: [report.siteId], minimumRole: 'manager' }, queries);
  publishInvalidation(context, { memberIds: [report.reporterId] }, queries);
}
