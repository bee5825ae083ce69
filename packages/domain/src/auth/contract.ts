import { z } from 'zod';
import { defineAction } from '../api';
import { emailSchema, emptyInputSchema, idSchema, languageSchema, nameSchema } from '../input';
import { membershipSchema } from '../workspace';
import { MIN_PASSWORD_LENGTH, RESET_CODE_LENGTH } from './rules';

export const passwordSchema = z.string().min(1).max(256).normalize('NFKC');
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

const inviteTokenSchema = z.string().min(1).max(100);

export const resetCodeSchema = z
  .string()
  .max(40)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), { error: 'reset_code_format' });

const signedInSchema = z.object({
  status: z.literal('signed_in'),
  sessionToken: z.string(),
  membership: membershipSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;

const workspaceChoiceSchema = z.object({ id: idSchema, name: z.string() });
export type WorkspaceChoice = z.infer<typeof workspaceChoiceSchema>;

export const signInEndpoint = defineAction({
  name: 'signIn',
  summary: 'Creates a session. An account with several memberships repeats the request with `workspaceId`.',
  path: '/v1/auth/sign-in',
  access: 'public',
  input: z.object({ email: emailSchema, password: passwordSchema, workspaceId: idSchema.optional() }),
  response: z.discriminatedUnion('status', [
    signedInSchema,
    z.object({ status: z.literal('workspace_required'), workspaces: z.array(workspaceChoiceSchema) }),
  ]),
});

export const signOutEndpoint = defineAction({
  name: 'signOut',
  summary: 'Revokes the current session.',
  path: '/v1/auth/sign-out',
  access: 'staff',
  input: emptyInputSchema,
  response: z.void(),
});

export const inviteDetailsSchema = z.object({
  workspaceName: z.string(),
  email: z.string(),
  name: z.string(),
  needsPassword: z.boolean(),
});
export type InviteDetails = z.infer<typeof inviteDetailsSchema>;

export const inspectInviteEndpoint = defineAction({
  name: 'inspectInvite',
  summary: 'Describes an invite without consuming it.',
  path: '/v1/auth/invites/inspect',
  access: 'public',
  input: z.object({ inviteToken: inviteTokenSchema }),
  response: inviteDetailsSchema,
});

export const acceptInviteEndpoint = defineAction({
  name: 'acceptInvite',
  summary: 'Consumes an invite and creates a session. `password` applies only to an account that has none.',
  path: '/v1/auth/invites/accept',
  access: 'public',
  input: z.object({
    inviteToken: inviteTokenSchema,
    name: nameSchema,
    language: languageSchema,
    password: newPasswordSchema.optional(),
  }),
  response: signedInSchema,
});

export const requestPasswordResetEndpoint = defineAction({
  name: 'requestPasswordReset',
  summary: 'Mails a reset code. The response is the same whether or not the account exists.',
  path: '/v1/auth/password-resets',
  access: 'public',
  input: z.object({ email: emailSchema, language: languageSchema }),
  response: z.void(),
});

export const resetPasswordEndpoint = defineAction({
  name: 'resetPassword',
  summary: 'Sets a new password and revokes every session of the account.',
  path: '/v1/auth/password-resets/confirm',
  access: 'public',
  input: z.object({ email: emailSchema, code: resetCodeSchema, password: newPasswordSchema }),
  response: z.void(),
});
