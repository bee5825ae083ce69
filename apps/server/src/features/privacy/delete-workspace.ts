import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../../database/connection';
import { deleteUnusedAccounts } from './accounts';

/**
 * Deletes a workspace's rows, its files, and the accounts that no other workspace uses. The files are deleted before
 * the commit, so after a failure the workspace still exists and the call can be repeated.
 */
export function deleteWorkspace(database: Database, mediaDirectory: string, workspaceId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const workspacesDirectory = join(mediaDirectory, 'ws');
    const file = await transaction
      .selectFrom('mediaFiles')
      .select('key')
      .where('workspaceId', '=', workspaceId)
      .limit(1)
      .executeTakeFirst();
    if (file && !existsSync(workspacesDirectory)) {
      throw new Error(`workspaceId=${workspaceId} has files, but MEDIA_DIRECTORY=${mediaDirectory} holds none`);
    }

    // The lock blocks a concurrent invite, whose account the next statement would miss.
    await transaction.selectFrom('workspaces').select('id').where('id', '=', workspaceId).forUpdate().execute();
    const members = await transaction
      .selectFrom('members')
      .select('userId')
      .where('workspaceId', '=', workspaceId)
      .execute();
    await transaction.deleteFrom('workspaces').where('id', '=', workspaceId).execute();
    await deleteUnusedAccounts(
      transaction,
      members.flatMap(({ userId }) => userId ?? []),
    );
    await rm(join(workspacesDirectory, workspaceId), { recursive: true, force: true });
  });
}
