import type { Language, MemberScope, Workspace } from '@car-wash/domain';
import type { Database } from './database/connection';
import type { ServerServices } from './dependencies';
import type { ServerEvent } from './realtime/events';

export interface OperationContext {
  services: ServerServices;
  /** The transaction of a write, or the pool for a read. */
  database: Database;
  /** Server time at the start of the operation. */
  now: string;
  /** Events to publish after the commit. */
  pendingEvents: ServerEvent[];
}

export interface WorkspaceContext extends OperationContext {
  workspace: Workspace;
  /** The member who causes the operation. A job has none. */
  member?: { id: string };
}

export interface AuthenticatedMember extends MemberScope {
  name: string;
  language: Language;
  deactivatedAt: string | null;
}

export interface RequestContext extends WorkspaceContext {
  member: AuthenticatedMember;
  sessionId: string;
  /** Device time of the member's action. It precedes `now` when the action was queued offline. */
  occurredAt: string;
  /** Device time minus server time, when the request was sent. */
  clockSkewMinutes: number;
}

export interface PublicContext extends OperationContext {
  clientAddress: string;
}

/** Returns a context whose statements each commit on their own. */
export function createOperationContext(services: ServerServices): OperationContext {
  return { services, database: services.database, now: services.systemClock.getNow(), pendingEvents: [] };
}

/** Runs `operation` in one transaction, and publishes its events after the commit. */
export async function runInTransaction<Context extends OperationContext, Result>(
  context: Context,
  operation: (context: Context) => Promise<Result>,
): Promise<Result> {
  const pendingEvents: ServerEvent[] = [];
  const result = await context.services.database
    .transaction()
    .execute((database) => operation({ ...context, database, pendingEvents }));
  context.services.eventBus.publish(pendingEvents);
  return result;
}
