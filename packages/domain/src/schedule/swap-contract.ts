import { z } from 'zod';
import { defineCommand, defineQuery } from '../api';
import { emptyInputSchema, idSchema } from '../input';
import { shiftSchema, swapRequestSchema } from './schemas';

export const listSwapsEndpoint = defineQuery({
  name: 'listSwaps',
  summary: 'Lists the open shifts and offers that the caller can take, and the caller’s pending and recent requests.',
  path: '/v1/swap-requests',
  access: 'staff',
  input: emptyInputSchema,
  response: z.object({ openShifts: z.array(shiftSchema), swapRequests: z.array(swapRequestSchema) }),
});

const swapRequestInputSchema = z.object({ swapRequestId: idSchema });
const swapCommand = { method: 'POST', access: 'staff', input: swapRequestInputSchema } as const;

export const requestSwapEndpoint = defineCommand({
  ...swapCommand,
  name: 'requestSwap',
  summary: 'Offers the caller’s future published shift to a coworker, or to anyone when `recipientId` is null.',
  path: '/v1/shifts/:shiftId/swap-requests',
  input: swapRequestInputSchema.extend({ shiftId: idSchema, recipientId: idSchema.nullable() }),
});

export const claimShiftEndpoint = defineCommand({
  ...swapCommand,
  name: 'claimShift',
  summary: 'Asks a manager for an open shift.',
  path: '/v1/shifts/:shiftId/claim',
  input: swapRequestInputSchema.extend({ shiftId: idSchema }),
});

export const acceptSwapEndpoint = defineCommand({
  ...swapCommand,
  name: 'acceptSwap',
  summary: 'Takes an offered shift, subject to a manager’s approval.',
  path: '/v1/swap-requests/:swapRequestId/accept',
});

export const declineSwapEndpoint = defineCommand({
  ...swapCommand,
  name: 'declineSwap',
  summary: 'Declines a shift that was offered to the caller.',
  path: '/v1/swap-requests/:swapRequestId/decline',
});

export const cancelSwapEndpoint = defineCommand({
  ...swapCommand,
  name: 'cancelSwap',
  summary: 'Cancels the caller’s pending swap or claim.',
  path: '/v1/swap-requests/:swapRequestId/cancel',
});

export const approveSwapEndpoint = defineCommand({
  ...swapCommand,
  name: 'approveSwap',
  summary: 'Checks an accepted swap or a claim again, and assigns the shift to its recipient.',
  path: '/v1/swap-requests/:swapRequestId/approve',
  access: 'manager',
});

export const denySwapEndpoint = defineCommand({
  ...swapCommand,
  name: 'denySwap',
  summary: 'Denies an accepted swap or a claim.',
  path: '/v1/swap-requests/:swapRequestId/deny',
  access: 'manager',
});
