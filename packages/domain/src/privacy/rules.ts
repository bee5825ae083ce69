import { addDays, DAYS_PER_WEEK, getDaysBetween } from '../time';

export const DELETION_DUE_DAYS = 30;

/** The days before the due date on which the owners are reminded, ascending. */
const REMINDER_LEAD_DAYS = [1, 7, 14];

export function getDeletionDueDate(requestDate: string): string {
  return addDays(requestDate, DELETION_DUE_DAYS);
}

/** Returns the last reminder date up to `today`, or null before the first. From `dueDate` on, reminders are weekly. */
export function getLatestDeletionReminderDate(dueDate: string, today: string): string | null {
  const remainingDays = getDaysBetween(today, dueDate);
  if (remainingDays <= 0) return addDays(today, remainingDays % DAYS_PER_WEEK);
  const leadDays = REMINDER_LEAD_DAYS.find((dayCount) => dayCount >= remainingDays);
  return leadDays === undefined ? null : addDays(dueDate, -leadDays);
}
