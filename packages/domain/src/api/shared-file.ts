import { z } from 'zod';

/** A generated document that the app hands to the share sheet. */
export const sharedFileSchema = z.object({ fileName: z.string(), mimeType: z.string(), base64: z.string() });
export type SharedFile = z.infer<typeof sharedFileSchema>;
