import type { Role } from '@car-wash/domain';

/** Members of one workspace. A member must match every condition that is present; `{}` is everyone. */
export interface Audience {
  memberIds?: string[];
  siteIds?: string[];
  minimumRole?: Role;
}

/** Phones of the audience refetch the named queries. */
interface InvalidationEvent {
  type: 'invalidate';
  workspaceId: string;
  audience: Audience;
  queryNames: string[];
}

/** The role, sites, active state or sessions of the audience changed. Their sockets authenticate again. */
interface AccessChangeEvent {
  type: 'access_changed';
  workspaceId: string;
  audience: Audience;
}

/** An event holds ids only, never content. */
export type ServerEvent = InvalidationEvent | AccessChangeEvent;
