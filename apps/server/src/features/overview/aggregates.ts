import type { OverviewFigureName, SiteOverview } from '@car-wash/domain';
import { sql, type RawBuilder } from 'kysely';

/** A site that has no matching data has no row. */
export type FigureRow<Name extends OverviewFigureName> = NonNullable<SiteOverview[Name]> & { siteId: string };

export const ROW_COUNT = sql<number>`count(*)`;

export function countRowsWhere(condition: RawBuilder<unknown>): RawBuilder<number> {
  return sql`count(*) filter (where ${condition})`;
}
