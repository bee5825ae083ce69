import type { RequestContext, WorkspaceContext } from '../context';
import { ConflictError, NotFoundError } from '../http/errors';

/**
 * Marks uploaded files as belonging to the item `attachedToId`. Each key must be the caller's own unattached upload.
 * A file that already has this `attachedToId` is refused too, because a phone can give a new item the id of an item
 * in another table. On `photo_missing`, the phone uploads the keys in `fields` again.
 */
export async function attachMediaFiles(context: RequestContext, keys: string[], attachedToId: string): Promise<void> {
  if (keys.length === 0) return;
  const foreignKey = keys.find((key) => !key.startsWith(`ws/${context.workspace.id}/`));
  if (foreignKey) throw new NotFoundError('key', foreignKey);

  const files = await context.database
    .selectFrom('mediaFiles')
    .select(['key', 'uploaderId', 'attachedToId'])
    .where('key', 'in', keys)
    .orderBy('key')
    .forUpdate()
    .execute();
  const inaccessibleFile = files.find((file) => file.attachedToId !== null || file.uploaderId !== context.member.id);
  if (inaccessibleFile) throw new NotFoundError('key', inaccessibleFile.key);

  const missingKeys = keys.filter((key) => !files.some((file) => file.key === key));
  if (missingKeys.length > 0) {
    const fields = Object.fromEntries(missingKeys.map((key) => [key, 'photo_missing']));
    throw new ConflictError('photo_missing', `keys=${missingKeys.join()} are not uploaded`, fields);
  }
  await context.database
    .updateTable('mediaFiles')
    .set({ attachedToId, detachedAt: null })
    .where('key', 'in', keys)
    .execute();
}

/** Releases files that an item no longer uses. The clean-up job deletes unattached files. */
export async function detachMediaFiles(context: WorkspaceContext, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await context.database
    .updateTable('mediaFiles')
    .set({ attachedToId: null, detachedAt: context.now })
    .where('workspaceId', '=', context.workspace.id)
    .where('key', 'in', keys)
    .execute();
}

/** Attaches the keys that are only in `keys`, and detaches those that are only in `previousKeys`. */
export async function replaceMediaFiles(
  context: RequestContext,
  { previousKeys, keys }: { previousKeys: string[]; keys: string[] },
  attachedToId: string,
): Promise<void> {
  const addedKeys = keys.filter((key) => !previousKeys.includes(key));
  const removedKeys = previousKeys.filter((key) => !keys.includes(key));
  await attachMediaFiles(context, addedKeys, attachedToId);
  await detachMediaFiles(context, removedKeys);
}
