import { z } from 'zod';
import { defineAction, defineCommand } from '../api';
import { newPasswordSchema, passwordSchema } from '../auth';
import { languageSchema, phoneSchema } from '../input';
import { photoKeySchema } from '../media';

const profileChangesSchema = z.object({
  phone: phoneSchema.optional(),
  language: languageSchema.optional(),
  /** Null removes the photo. */
  photoKey: photoKeySchema.nullable().optional(),
});
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const updateProfileEndpoint = defineCommand({
  name: 'updateProfile',
  summary: 'Changes the caller’s phone number, language or photo. An omitted field keeps its value.',
  method: 'PATCH',
  path: '/v1/profile',
  access: 'staff',
  input: profileChangesSchema,
});

export const changePasswordEndpoint = defineAction({
  name: 'changePassword',
  summary: 'Sets a new password and revokes every other session of the account. Attempts are rate-limited.',
  path: '/v1/profile/password',
  access: 'staff',
  input: z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema }),
  response: z.object({ status: z.enum(['changed', 'wrong_password']) }),
});
