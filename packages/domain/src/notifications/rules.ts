import { hasMinimumRole, type Role } from '../access';
import type { NotificationReference } from './contract';
import { notificationKindSchema, type NotificationKind } from './kinds';

export const NOTIFICATION_RETENTION_DAYS = 90;

export function isSameNotificationReference(first: NotificationReference, second: NotificationReference): boolean {
  return first.refType === second.refType && first.refId === second.refId;
}

/** Returns the kinds that `member` can receive. Only managers and owners approve. */
export function listNotificationKinds(member: { role: Role }): NotificationKind[] {
  return notificationKindSchema.options.filter((kind) => kind !== 'approvals' || hasMinimumRole(member, 'manager'));
}

export function applyPushKindSetting(
  mutedKinds: NotificationKind[],
  { kind, isEnabled }: { kind: NotificationKind; isEnabled: boolean },
): NotificationKind[] {
  const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
  return isEnabled ? otherKinds : [...otherKinds, kind];
}
