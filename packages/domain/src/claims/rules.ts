import { z } from 'zod';
import { decimalTextSchema } from '../input';
import { createLocalPhoto } from '../media';
import type { MemberSummary } from '../workspace';
import type { Claim, ClaimStage, ClaimStatus, ClaimSubmission } from './contract';

export const CLAIM_STATUSES_BY_STAGE: Record<ClaimStage, ClaimStatus[]> = {
  open: ['submitted', 'under_review'],
  decided: ['accepted', 'rejected'],
};

const CENTS_PER_DOLLAR = 100;

export function isClaimDecided(claim: Pick<Claim, 'status'>): boolean {
  return CLAIM_STATUSES_BY_STAGE.decided.includes(claim.status);
}

/** Returns the claim that `submission` becomes, before its photos have URLs. */
export function createSubmittedClaim(submission: ClaimSubmission, reporter: MemberSummary, createdAt: string): Claim {
  const { claimId, photos, ...details } = submission;
  return {
    ...details,
    id: claimId,
    reporter,
    photos: photos.map(({ key, takenAt }) => ({ ...createLocalPhoto(key), takenAt })),
    isCustomerErased: false,
    status: 'submitted',
    decisionNote: '',
    cause: null,
    amountCents: null,
    timeline: [{ kind: 'submitted', member: reporter, occurredAt: createdAt, note: '' }],
    createdAt,
  };
}

/** Formats a vehicle as `2003 Honda Accord`. The result is empty when nothing is known. */
export function formatVehicleName({ modelYear, make, model }: Pick<Claim, 'modelYear' | 'make' | 'model'>): string {
  return [modelYear, make, model].filter(Boolean).join(' ');
}

/** Formats cents as `$1,250.00`. */
export function formatClaimAmount(amountCents: number): string {
  return (amountCents / CENTS_PER_DOLLAR).toLocaleString('en-US', { style: 'currency', currency: 'USD' });
}

/** Converts typed dollars to cents, or to null when blank. Money has two decimals, so `1,200` is not ambiguous. */
export const claimAmountTextSchema = z
  .string()
  .overwrite((text) => text.replace(/[$\s]/g, '').replace(/^(\d{1,3}),(\d{3})$/, '$1$2'))
  .refine((text) => !/\.\d{3,}$/.test(text), { error: 'invalid_claim_amount' })
  .pipe(decimalTextSchema)
  .transform((dollars) => (dollars === null ? null : Math.round(dollars * CENTS_PER_DOLLAR)));
