import { z } from 'zod';
import { defineQuery } from '../api';
import { emptyInputSchema } from '../input';
import { shiftWarningSchema, swapRequestSchema } from './schemas';
import { timeOffDetailSchema } from './time-off-contract';

const swapApprovalSchema = swapRequestSchema.extend({
  /** The warnings that assigning the shift to the recipient would cause. */
  warnings: z.array(shiftWarningSchema),
});
export type SwapApproval = z.infer<typeof swapApprovalSchema>;

export const listApprovalsEndpoint = defineQuery({
  name: 'listApprovals',
  summary: 'Lists the swaps, claimed shifts and time off that the caller can decide, earliest first.',
  path: '/v1/approvals',
  access: 'manager',
  isHomeSection: true,
  input: emptyInputSchema,
  response: z.object({ swapRequests: z.array(swapApprovalSchema), timeOffRequests: z.array(timeOffDetailSchema) }),
});
