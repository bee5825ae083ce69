import {
  CLAIM_EVENT_LABELS,
  CLAIM_STATUSES_BY_STAGE,
  formatVehicleName,
  getClaimEndpoint,
  listClaimsEndpoint,
  listEarlierClaimsEndpoint,
  type ClaimDecision,
  type ClaimStatus,
  type ClaimSubmission,
  type LocalizedText,
} from '@car-wash/domain';
import type { UpdateObject } from 'kysely';
import { getActionTime } from '../../action-time';
import type { RequestContext } from '../../context';
import type { DB } from '../../database/generated';
import { encodeJson } from '../../database/json';
import { ConflictError } from '../../http/errors';
import { attachMediaFiles } from '../../media/attachments';
import { notifyMembers } from '../notifications/notify-members';
import { appendTimelineEvent, createTimeline, getReportedTime, publishReportChange } from '../reports/reports';
import { assertSiteAccess } from '../workspace/access';
import { listSiteManagerIds } from '../workspace/members';
import { getSite } from '../workspace/queries';
import { lockClaim, type LockedClaim } from './queries';
import { buildSearchText } from './search';

const CLAIM_QUERIES = [listClaimsEndpoint, getClaimEndpoint, listEarlierClaimsEndpoint];

function assertClaimStatus(claim: LockedClaim, expectedStatuses: ClaimStatus[]): void {
  if (!expectedStatuses.includes(claim.status)) {
    const message = `claimId=${claim.id} has status=${claim.status}, expected ${expectedStatuses.join(' or ')}`;
    throw new ConflictError('claim_status_changed', message);
  }
}

async function updateClaim(
  context: RequestContext,
  claim: LockedClaim,
  values: UpdateObject<DB, 'claims'>,
): Promise<void> {
  await context.database.updateTable('claims').set(values).where('id', '=', claim.id).execute();
  publishReportChange(context, claim, CLAIM_QUERIES);
}

/** The title ends with the vehicle, never with the customer's name or plate. */
function notifyAboutClaim(
  context: RequestContext,
  recipientIds: string[],
  claim: Pick<LockedClaim, 'id' | 'modelYear' | 'make' | 'model'>,
  headline: LocalizedText,
): Promise<void> {
  const vehicleName = formatVehicleName(claim);
  const suffix = vehicleName && `: ${vehicleName}`;
  const title = { en: headline.en + suffix, es: headline.es + suffix };
  return notifyMembers(context, { recipientIds, kind: 'claims', refType: 'claim', refId: claim.id, title });
}

export async function submitClaim(context: RequestContext, submission: ClaimSubmission): Promise<void> {
  const { claimId, photos, ...details } = submission;
  assertSiteAccess(context, details.siteId);
  const washedAt = details.washedAt && getReportedTime(context, 'washedAt', details.washedAt);
  await attachMediaFiles(
    context,
    photos.map((photo) => photo.key),
    claimId,
  );

  const claim = { ...details, washedAt, id: claimId, reporterId: context.member.id };
  await context.database
    .insertInto('claims')
    .values({
      ...claim,
      workspaceId: context.workspace.id,
      photos: encodeJson(photos),
      searchText: buildSearchText(claim),
      timeline: createTimeline(context, 'submitted'),
      createdAt: getActionTime(context),
      receivedAt: context.now,
    })
    .execute();

  const site = await getSite(context, claim.siteId);
  await notifyAboutClaim(context, await listSiteManagerIds(context, site.id), claim, {
    en: `New damage claim at ${site.name}`,
    es: `Nuevo reclamo por daños en ${site.name}`,
  });
  publishReportChange(context, claim, CLAIM_QUERIES);
}

export async function startClaimReview(context: RequestContext, claimId: string): Promise<void> {
  const claim = await lockClaim(context, claimId);
  assertClaimStatus(claim, ['submitted']);
  await updateClaim(context, claim, { status: 'under_review', timeline: appendTimelineEvent(context, 'under_review') });
}

export async function decideClaim(context: RequestContext, { claimId, ...decision }: ClaimDecision): Promise<void> {
  const claim = await lockClaim(context, claimId);
  assertClaimStatus(claim, ['under_review']);
  const timeline = appendTimelineEvent(context, decision.status, decision.decisionNote);
  await updateClaim(context, claim, { ...decision, timeline });

  const statusLabel = CLAIM_EVENT_LABELS[decision.status];
  await notifyAboutClaim(context, [claim.reporterId], claim, {
    en: `Claim ${statusLabel.en.toLowerCase()}`,
    es: `Reclamo ${statusLabel.es.toLowerCase()}`,
  });
}

export async function reopenClaim(context: RequestContext, claimId: string): Promise<void> {
  const claim = await lockClaim(context, claimId);
  assertClaimStatus(claim, CLAIM_STATUSES_BY_STAGE.decided);
  await updateClaim(context, claim, {
    status: 'under_review',
    decisionNote: '',
    cause: null,
    amountCents: null,
    timeline: appendTimelineEvent(context, 'reopened'),
  });
}

export async function eraseClaimCustomer(context: RequestContext, claimId: string): Promise<void> {
  const claim = await lockClaim(context, claimId);
  assertClaimStatus(claim, CLAIM_STATUSES_BY_STAGE.decided);
  if (claim.isCustomerErased) return;

  const erasedFields = { customerName: '', customerPhone: '', plate: '' };
  await updateClaim(context, claim, {
    ...erasedFields,
    isCustomerErased: true,
    searchText: buildSearchText({ vin: claim.vin, ...erasedFields }),
    timeline: appendTimelineEvent(context, 'customer_erased'),
  });
}
