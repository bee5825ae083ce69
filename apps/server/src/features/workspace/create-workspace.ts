import { randomUUID } from 'node:crypto';
import { emailSchema, languageSchema, nameSchema, timezoneSchema } from '@car-wash/domain';
import { z } from 'zod';
import type { OperationContext } from '../../context';
import { findOrCreateUser, issueInvite } from '../auth/invites';

export const newWorkspaceSchema = z.object({
  name: nameSchema,
  timezone: timezoneSchema,
  site: nameSchema,
  email: emailSchema,
  language: languageSchema.default('en'),
});

/** Creates a workspace with its first site and its owner, and enqueues the owner's invite. Returns its id. */
export async function createWorkspace(
  context: Pick<OperationContext, 'database' | 'now'>,
  { name, timezone, site, email, language }: z.infer<typeof newWorkspaceSchema>,
): Promise<string> {
  const { database, now } = context;
  const workspaceId = randomUUID();
  const memberId = randomUUID();
  const userId = await findOrCreateUser(context, email);

  await database.insertInto('workspaces').values({ id: workspaceId, name, timezone, createdAt: now }).execute();
  await database.insertInto('sites').values({ id: randomUUID(), workspaceId, name: site }).execute();
  // The owner enters their name when they accept the invite.
  await database
    .insertInto('members')
    .values({ id: memberId, workspaceId, userId, name: '', role: 'owner', language, createdAt: now })
    .execute();
  await issueInvite(context, memberId);
  return workspaceId;
}
