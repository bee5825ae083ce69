import { WORKSPACE_DEPENDENT_QUERIES, type WorkspaceSettings } from '@car-wash/domain';
import type { WorkspaceContext } from '../../context';
import { publishInvalidation } from '../../realtime/publish';

/**
 * Serializes the administrative writes of one workspace, so that a check across rows (the last owner, the last site)
 * still holds at the commit. `for no key update` does not block inserts that reference the workspace.
 */
export async function lockWorkspace({ database, workspace }: WorkspaceContext): Promise<void> {
  await database.selectFrom('workspaces').select('id').where('id', '=', workspace.id).forNoKeyUpdate().execute();
}

export async function updateWorkspace(
  context: WorkspaceContext,
  changes: WorkspaceSettings | { isSetupComplete: true },
): Promise<void> {
  await context.database.updateTable('workspaces').set(changes).where('id', '=', context.workspace.id).execute();
  publishInvalidation(context, {}, WORKSPACE_DEPENDENT_QUERIES);
}
