import type { OverviewFigureName, SiteOverview } from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context';

/** A site that has no matching data has no row. */
export type FigureRow<Name extends OverviewFigureName> = NonNullable<SiteOverview[Name]> & { siteId: string };

export const ROW_COUNT = sql<number>`count(*)`;

export function countRowsWhere(condition: RawBuilder<unknown>): RawBuilder<number> {
  return sql`count(*) filter (where ${condition})`;
}

export function matchCallerSiteId(context: RequestContext): RawBuilder<SqlBool> {
  return sql`site_id = any(${context.member.siteIds})`;
}
