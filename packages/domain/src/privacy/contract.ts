import { z } from 'zod';
import { createPageSchema, defineCommand, defineQuery, pageInputShape } from '../api';
import { dateSchema, emptyInputSchema, idSchema, instantSchema } from '../input';
import { memberSummarySchema } from '../workspace';

export const deletionRequestStatusSchema = z.enum(['pending', 'completed']);
export type DeletionRequestStatus = z.infer<typeof deletionRequestStatusSchema>;

const deletionRequestSchema = z.object({
  id: idSchema,
  member: memberSummarySchema,
  source: z.enum(['app', 'web']),
  requestedAt: instantSchema,
  dueDate: dateSchema,
  /** The request cannot be completed until another owner exists. */
  isLastOwner: z.boolean(),
  /** The member has an open time entry, which a manager must close. */
  isClockedIn: z.boolean(),
  completion: z
    .object({
      completedAt: instantSchema,
      completerName: z.string(),
      noticeStatus: z.enum(['queued', 'sent', 'failed']),
    })
    .nullable(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

const privacyDetailsSchema = z.object({
  /** The active owners. */
  contacts: z.array(memberSummarySchema.extend({ email: z.string(), phone: z.string() })),
  deletionRequest: deletionRequestSchema.pick({ requestedAt: true, dueDate: true }).nullable(),
});
export type PrivacyDetails = z.infer<typeof privacyDetailsSchema>;

const requestIdInputSchema = z.object({ requestId: idSchema });

export const getPrivacyDetailsEndpoint = defineQuery({
  name: 'getPrivacyDetails',
  summary: 'Returns the employer’s contacts, and the caller’s pending deletion request.',
  path: '/v1/privacy',
  access: 'staff',
  input: emptyInputSchema,
  response: privacyDetailsSchema,
});

export const requestDeletionEndpoint = defineCommand({
  name: 'requestDeletion',
  summary: 'Asks the owners to delete the caller’s data. A second request keeps the first one’s due date.',
  method: 'PUT',
  path: '/v1/privacy/deletion-request',
  access: 'staff',
  input: emptyInputSchema,
});

export const withdrawDeletionRequestEndpoint = defineCommand({
  name: 'withdrawDeletionRequest',
  summary: 'Withdraws the caller’s pending deletion request, if there is one.',
  method: 'POST',
  path: '/v1/privacy/deletion-request/withdrawal',
  access: 'staff',
  input: emptyInputSchema,
});

export const listDeletionRequestsEndpoint = defineQuery({
  name: 'listDeletionRequests',
  summary: 'Lists pending requests oldest first, or completed requests newest first.',
  path: '/v1/deletion-requests',
  access: 'owner',
  input: z.object({ status: deletionRequestStatusSchema, ...pageInputShape }),
  response: createPageSchema(deletionRequestSchema),
});

export const getDeletionRequestEndpoint = defineQuery({
  name: 'getDeletionRequest',
  summary: 'Returns one deletion request.',
  path: '/v1/deletion-requests/:requestId',
  access: 'owner',
  input: requestIdInputSchema,
  response: deletionRequestSchema,
});

export const completeDeletionRequestEndpoint = defineCommand({
  name: 'completeDeletionRequest',
  summary: 'Irreversibly erases the member’s personal data, and mails them a notice. It refuses the last owner.',
  method: 'POST',
  path: '/v1/deletion-requests/:requestId/completion',
  access: 'owner',
  input: requestIdInputSchema,
});
