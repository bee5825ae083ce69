import {
  createSubmittedClaim,
  DAMAGE_AREA_LABELS,
  formatVehicleName,
  getClaimEndpoint,
  listClaimsEndpoint,
  submitClaimEndpoint,
} from '@car-wash/domain';
import { defineOutboxCommand } from '../../sync/command';
import { prependItem } from '../../sync/list-updates';
import { claimStrings } from './strings';

/** The queries that a manager's change to a claim affects. */
export const CLAIM_QUERIES = [getClaimEndpoint, listClaimsEndpoint];

export function getClaimPartitionKey(claimId: string): string {
  return `claim:${claimId}`;
}

export const submitClaimCommand = defineOutboxCommand(submitClaimEndpoint, {
  getPartitionKey: ({ claimId }) => getClaimPartitionKey(claimId),
  getPhotoKeys: ({ photos }) => photos.map(({ key }) => key),
  describe: ({ input }, language) => ({
    title: claimStrings.translate(language, 'claim'),
    content: [
      formatVehicleName(input),
      input.vin,
      input.plate,
      input.areas.map((area) => DAMAGE_AREA_LABELS[area][language]).join(', '),
      input.customerName,
      input.customerPhone,
      input.description,
    ]
      .filter(Boolean)
      .join('\n'),
  }),
  getUpdates: (defineUpdate) => [
    defineUpdate(listClaimsEndpoint, (page, { input, occurredAt }, { queryInput, membership }) => {
      const { stage, siteId = input.siteId } = queryInput;
      if (stage !== 'open' || siteId !== input.siteId) return page;
      return { ...page, items: prependItem(page.items, createSubmittedClaim(input, membership.member, occurredAt)) };
    }),
  ],
});
