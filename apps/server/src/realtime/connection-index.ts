import { hasMinimumRole } from '@car-wash/domain';
import type { AuthenticatedSession } from '../http/authentication';
import type { Audience } from './events';

export interface Subscriber<Connection> {
  connection: Connection;
  session: AuthenticatedSession;
}

/** Finds the authenticated connections of an audience, at a cost that does not depend on the total count. */
export interface ConnectionIndex<Connection> {
  add(connection: Connection, session: AuthenticatedSession): void;
  remove(connection: Connection): void;
  getSession(connection: Connection): AuthenticatedSession | undefined;
  listConnections(): Connection[];
  /** The subscribers of one member are in the order of their addition. */
  listSubscribers(workspaceId: string, audience: Audience): Subscriber<Connection>[];
}

// A key is the UUID of a workspace, member or site, or the key of a workspace's owners.

function getOwnersKey(workspaceId: string): string {
  return `owners:${workspaceId}`;
}

function listSessionKeys({ workspace, member }: AuthenticatedSession): string[] {
  return [workspace.id, member.id, ...(member.role === 'owner' ? [getOwnersKey(workspace.id)] : member.siteIds)];
}

function listAudienceKeys(workspaceId: string, { memberIds, siteIds, minimumRole }: Audience): string[] {
  if (memberIds) return memberIds;
  if (minimumRole === 'owner') return [getOwnersKey(workspaceId)];
  return siteIds ? [...siteIds, getOwnersKey(workspaceId)] : [workspaceId];
}

/** Checks what `listAudienceKeys` leaves open. An owner also reaches sites that are newer than the session. */
function matchesAudience(session: AuthenticatedSession, workspaceId: string, audience: Audience): boolean {
  const { member, workspace } = session;
  const { siteIds, minimumRole = 'staff' } = audience;
  const reachesSite = !siteIds || member.role === 'owner' || siteIds.some((id) => member.siteIds.includes(id));
  return workspace.id === workspaceId && reachesSite && hasMinimumRole(member, minimumRole);
}

export function createConnectionIndex<Connection>(): ConnectionIndex<Connection> {
  const subscribersByConnection = new Map<Connection, Subscriber<Connection>>();
  const subscribersByKey = new Map<string, Set<Subscriber<Connection>>>();

  return {
    add(connection, session) {
      const subscriber = { connection, session };
      subscribersByConnection.set(connection, subscriber);
      for (const key of listSessionKeys(session)) {
        subscribersByKey.set(key, (subscribersByKey.get(key) ?? new Set()).add(subscriber));
      }
    },

    remove(connection) {
      const subscriber = subscribersByConnection.get(connection);
      if (!subscriber) return;
      subscribersByConnection.delete(connection);
      for (const key of listSessionKeys(subscriber.session)) {
        const subscribers = subscribersByKey.get(key);
        subscribers?.delete(subscriber);
        if (subscribers?.size === 0) subscribersByKey.delete(key);
      }
    },

    getSession: (connection) => subscribersByConnection.get(connection)?.session,

    listConnections: () => [...subscribersByConnection.keys()],

    listSubscribers(workspaceId, audience) {
      const candidates = listAudienceKeys(workspaceId, audience).flatMap((key) => [
        ...(subscribersByKey.get(key) ?? []),
      ]);
      return [...new Set(candidates)].filter(({ session }) => matchesAudience(session, workspaceId, audience));
    },
  };
}
