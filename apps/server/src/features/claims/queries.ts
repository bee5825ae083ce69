import {
  CLAIM_STATUSES_BY_STAGE,
  PAGE_SIZE,
  type Claim,
  type ClaimEvent,
  type ClaimSubmission,
  type DamageArea,
  type listClaimsEndpoint,
  type Page,
  type ParsedEndpointInput,
} from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context';
import { createPage, PAGE_QUERY_LIMIT } from '../../database/pagination';
import { NotFoundError } from '../../http/errors';
import { signPhoto } from '../../media/signed-urls';
import { loadReportMembers, matchReadableReports, matchReportPage, selectTimeline } from '../reports/reports';
import { buildSearchPatterns } from './search';

/** Returns up to `limit` readable claims that meet every condition, newest first. */
async function findClaims(context: RequestContext, conditions: RawBuilder<SqlBool>[], limit: number): Promise<Claim[]> {
  const rows = await context.database
    .selectFrom('claims')
    .select(['id', 'siteId', 'reporterId', 'vin', 'modelYear', 'make', 'model', 'plate', 'colour'])
    .select(['customerName', 'customerPhone', 'isCustomerErased', 'description', 'washedAt', 'createdAt'])
    .select(['status', 'decisionNote', 'cause', 'amountCents'])
    .select([
      sql<DamageArea[]>`areas`.as('areas'),
      sql<ClaimSubmission['photos']>`photos`.as('photos'),
      selectTimeline<ClaimEvent['kind']>().as('timeline'),
    ])
    .where((where) => where.and([matchReadableReports(context), ...conditions]))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  const getMembers = await loadReportMembers(context, rows);
  return rows.map((row) => ({
    ...row,
    ...getMembers(row),
    photos: row.photos.map(({ key, takenAt }) => ({ ...signPhoto(context, key), takenAt })),
  }));
}

export async function listClaims(
  context: RequestContext,
  { stage, siteId, search = '', cursor }: ParsedEndpointInput<typeof listClaimsEndpoint>,
): Promise<Page<Claim>> {
  const conditions = [
    matchReportPage(context, { siteId, cursor, statuses: stage && CLAIM_STATUSES_BY_STAGE[stage] }),
    ...buildSearchPatterns(search).map((pattern) => sql<SqlBool>`search_text like ${pattern}`),
  ];
  return createPage(await findClaims(context, conditions, PAGE_QUERY_LIMIT), (claim) => [claim.createdAt, claim.id]);
}

export async function getClaim(context: RequestContext, claimId: string): Promise<Claim> {
  const [claim] = await findClaims(context, [sql`id = ${claimId}`], 1);
  if (!claim) throw new NotFoundError('claimId', claimId);
  return claim;
}

export function listEarlierClaims(context: RequestContext, claim: Claim): Promise<Claim[]> {
  return findClaims(context, [sql`vin = ${claim.vin} and created_at < ${claim.createdAt}`], PAGE_SIZE);
}

export type LockedClaim = Pick<
  Claim,
  'id' | 'siteId' | 'status' | 'vin' | 'modelYear' | 'make' | 'model' | 'isCustomerErased'
> & { reporterId: string };

export function lockClaim(context: RequestContext, claimId: string): Promise<LockedClaim> {
  return context.database
    .selectFrom('claims')
    .select(['id', 'siteId', 'reporterId', 'status', 'vin', 'modelYear', 'make', 'model', 'isCustomerErased'])
    .where('id', '=', claimId)
    .where(matchReadableReports(context))
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('claimId', claimId));
}
