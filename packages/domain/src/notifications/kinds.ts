import { z } from 'zod';

/** A member can switch push off for each kind. */
export const notificationKindSchema = z.enum([
  'chat',
  'announcements',
  'schedule',
  'approvals',
  'time_clock',
  'tasks',
  'checklists',
  'equipment',
  'claims',
  'incidents',
  'training',
  'account',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;
