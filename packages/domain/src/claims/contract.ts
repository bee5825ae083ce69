import { z } from 'zod';
import { createPageSchema, defineCommand, defineQuery, pageInputShape, sharedFileSchema } from '../api';
import { createRequiredTextSchema, createTextSchema, idSchema, instantSchema, nameSchema, phoneSchema } from '../input';
import { MAX_PHOTOS_PER_FIELD, photoKeySchema, photoSchema } from '../media';
import { memberSummarySchema } from '../workspace';
import { getVinProblem, normalizeVin } from './vin';

export const MIN_CLAIM_PHOTO_COUNT = 2;
const MAX_CLAIM_AMOUNT_CENTS = 100_000_000;

export const damageAreaSchema = z.enum([
  'front_bumper',
  'hood',
  'windshield',
  'roof',
  'rear_window',
  'trunk',
  'rear_bumper',
  'left_mirror',
  'left_front_fender',
  'left_front_door',
  'left_rear_door',
  'left_rear_quarter',
  'left_front_wheel',
  'left_rear_wheel',
  'right_mirror',
  'right_front_fender',
  'right_front_door',
  'right_rear_door',
  'right_rear_quarter',
  'right_front_wheel',
  'right_rear_wheel',
  'wipers',
  'antenna',
  'interior',
  'other',
]);
export type DamageArea = z.infer<typeof damageAreaSchema>;

export const vehicleColourSchema = z.enum([
  'white',
  'silver',
  'gray',
  'black',
  'blue',
  'red',
  'green',
  'brown',
  'beige',
  'yellow',
  'orange',
  'purple',
]);
export type VehicleColour = z.infer<typeof vehicleColourSchema>;

export const claimStatusSchema = z.enum(['submitted', 'under_review', 'accepted', 'rejected']);
export type ClaimStatus = z.infer<typeof claimStatusSchema>;

export const claimCauseSchema = z.enum(['equipment', 'employee', 'customer', 'pre_existing', 'unknown']);
export type ClaimCause = z.infer<typeof claimCauseSchema>;

export const claimStageSchema = z.enum(['open', 'decided']);
export type ClaimStage = z.infer<typeof claimStageSchema>;

const claimEventSchema = z.object({
  kind: z.enum([...claimStatusSchema.options, 'reopened', 'customer_erased']),
  member: memberSummarySchema,
  occurredAt: instantSchema,
  note: z.string(),
});
export type ClaimEvent = z.infer<typeof claimEventSchema>;

export const claimSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  reporter: memberSummarySchema,
  vin: z.string(),
  modelYear: z.int().nullable(),
  make: z.string(),
  model: z.string(),
  plate: z.string(),
  colour: vehicleColourSchema.nullable(),
  areas: z.array(damageAreaSchema),
  photos: z.array(photoSchema.extend({ takenAt: instantSchema })),
  customerName: z.string(),
  customerPhone: z.string(),
  /** When true, `customerName`, `customerPhone` and `plate` are empty. */
  isCustomerErased: z.boolean(),
  description: z.string(),
  washedAt: instantSchema.nullable(),
  status: claimStatusSchema,
  decisionNote: z.string(),
  cause: claimCauseSchema.nullable(),
  amountCents: z.int().nullable(),
  /** Oldest first. */
  timeline: z.array(claimEventSchema),
  /** Device time of the submission. */
  createdAt: instantSchema,
});
export type Claim = z.infer<typeof claimSchema>;

const vinSchema = z
  .string()
  .max(100, { error: 'vin_too_long' })
  .overwrite(normalizeVin)
  .min(1, { error: 'vin_required' })
  .superRefine((vin, context) => {
    const problem = getVinProblem(vin);
    if (problem) context.addIssue(problem);
  });

const claimPhotosSchema = z
  .array(z.object({ key: photoKeySchema, takenAt: instantSchema }))
  .max(MAX_PHOTOS_PER_FIELD)
  .overwrite((photos) => [...new Map(photos.map((photo) => [photo.key, photo])).values()])
  .min(MIN_CLAIM_PHOTO_COUNT, { error: 'at_least_2_photos' });

const claimIdInputSchema = z.object({ claimId: idSchema });

export const submitClaimEndpoint = defineCommand({
  name: 'submitClaim',
  summary: 'Files a damage claim and notifies the site’s managers.',
  method: 'POST',
  path: '/v1/claims',
  access: 'staff',
  input: claimIdInputSchema.extend({
    siteId: idSchema,
    vin: vinSchema,
    modelYear: z.int().min(1900, { error: 'invalid_model_year' }).max(2100, { error: 'invalid_model_year' }).nullable(),
    make: createTextSchema(60),
    model: createTextSchema(60),
    plate: createTextSchema(20).toUpperCase(),
    colour: vehicleColourSchema.nullable(),
    areas: z
      .array(damageAreaSchema)
      .min(1, { error: 'damage_area_required' })
      .max(100)
      .overwrite((areas) => [...new Set(areas)]),
    photos: claimPhotosSchema,
    customerName: nameSchema,
    customerPhone: phoneSchema,
    description: createTextSchema(5000),
    washedAt: instantSchema.nullable(),
  }),
});
export type ClaimSubmission = z.output<typeof submitClaimEndpoint.input>;

export const listClaimsEndpoint = defineQuery({
  name: 'listClaims',
  summary: 'Lists claims, newest first: those of the caller’s sites for a manager, and their own for staff.',
  path: '/v1/claims',
  access: 'staff',
  input: z.object({
    ...pageInputShape,
    stage: claimStageSchema.optional(),
    siteId: idSchema.optional(),
    search: createTextSchema(120).optional().describe('Words that all occur in the VIN, plate or customer name.'),
  }),
  response: createPageSchema(claimSchema),
});

export const getClaimEndpoint = defineQuery({
  name: 'getClaim',
  summary: 'Returns a claim to its reporter or to a manager of its site.',
  path: '/v1/claims/:claimId',
  access: 'staff',
  input: claimIdInputSchema,
  response: claimSchema,
});

export const listEarlierClaimsEndpoint = defineQuery({
  name: 'listEarlierClaims',
  summary: 'Lists the 50 latest earlier claims for the same VIN at the caller’s sites.',
  path: '/v1/claims/:claimId/earlier-claims',
  access: 'manager',
  input: claimIdInputSchema,
  response: z.object({ claims: z.array(claimSchema) }),
});

export const getClaimPdfEndpoint = defineQuery({
  name: 'getClaimPdf',
  summary: 'Returns the claim as one PDF, in the caller’s language.',
  path: '/v1/claims/:claimId/pdf',
  access: 'manager',
  input: claimIdInputSchema,
  response: sharedFileSchema,
});

const managerCommand = { method: 'POST', access: 'manager' } as const;

export const startClaimReviewEndpoint = defineCommand({
  ...managerCommand,
  name: 'startClaimReview',
  summary: 'Moves a submitted claim to under review.',
  path: '/v1/claims/:claimId/review',
  input: claimIdInputSchema,
});

export const decideClaimEndpoint = defineCommand({
  ...managerCommand,
  name: 'decideClaim',
  summary: 'Accepts or rejects a claim that is under review, and notifies its reporter.',
  path: '/v1/claims/:claimId/decision',
  input: claimIdInputSchema.extend({
    status: claimStatusSchema.extract(['accepted', 'rejected']),
    decisionNote: createRequiredTextSchema(2000),
    cause: claimCauseSchema.nullable(),
    amountCents: z
      .int()
      .min(0, { error: 'invalid_claim_amount' })
      .max(MAX_CLAIM_AMOUNT_CENTS, { error: 'invalid_claim_amount' })
      .nullable(),
  }),
});
export type ClaimDecision = z.output<typeof decideClaimEndpoint.input>;

export const reopenClaimEndpoint = defineCommand({
  ...managerCommand,
  name: 'reopenClaim',
  summary: 'Returns a decided claim to under review. The timeline keeps the earlier decision.',
  path: '/v1/claims/:claimId/reopening',
  input: claimIdInputSchema,
});

export const eraseClaimCustomerEndpoint = defineCommand({
  ...managerCommand,
  name: 'eraseClaimCustomer',
  summary: 'Erases the customer’s name, phone and plate from a decided claim.',
  path: '/v1/claims/:claimId/customer-erasure',
  input: claimIdInputSchema,
});
