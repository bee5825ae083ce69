import type { Endpoint } from '@car-wash/domain';
import type { OperationContext, WorkspaceContext } from '../context';
import type { Audience } from './events';

/** After the commit, makes the phones of `audience` refetch `queries`. */
export function publishInvalidation(context: WorkspaceContext, audience: Audience, queries: Endpoint[]): void {
  const queryNames = queries.map((query) => query.name);
  context.pendingEvents.push({ type: 'invalidate', workspaceId: context.workspace.id, audience, queryNames });
}

/** After the commit, applies a change of role, sites, active state or sessions to the open sockets of `audience`. */
export function publishAccessChange(context: OperationContext, workspaceId: string, audience: Audience): void {
  context.pendingEvents.push({ type: 'access_changed', workspaceId, audience });
}
