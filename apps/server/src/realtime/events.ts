import type { ChannelKind, Role } from '@car-wash/domain';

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

/** A server process was disconnected from the others. Every socket authenticates again, and its phone refetches. */
interface EventsLostEvent {
  type: 'events_lost';
}

export type RoomEventPayload =
  | { type: 'message.new' | 'message.deleted'; messageId: string }
  | { type: 'typing'; memberId: string }
  | { type: 'read'; memberId: string; sequence: number };

/** Reaches the members of `audience` who belong to a channel of `channelKind`. */
export interface RoomEvent {
  type: 'room';
  workspaceId: string;
  audience: Audience;
  channelId: string;
  channelKind: ChannelKind;
  payload: RoomEventPayload;
}

/** An event holds ids only, never content. */
export type ServerEvent = InvalidationEvent | AccessChangeEvent | EventsLostEvent | RoomEvent;
