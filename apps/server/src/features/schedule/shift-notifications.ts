import {
  formatDateRange,
  formatShiftDateAndHours,
  type DateRange,
  type LocalizedText,
  type LocalShiftTimes,
  type NotificationKind,
  type Shift,
} from '@car-wash/domain';
import type { WorkspaceContext } from '../../context';
import { notifyMembers } from '../notifications/notify-members';
import { listSiteStaffIds } from './schedule-events';

interface ShiftNotification {
  recipientIds: string[];
  /** The shift to open. Null opens the week of `shift` instead. */
  shiftId: string | null;
  shift: LocalShiftTimes;
  /** The shift's date and hours are appended. */
  headline: LocalizedText;
  kind?: NotificationKind;
}

export function notifyAboutShift(context: WorkspaceContext, notification: ShiftNotification): Promise<void> {
  const { recipientIds, shiftId, shift, headline, kind = 'schedule' } = notification;
  return notifyMembers(context, {
    recipientIds,
    kind,
    refType: shiftId === null ? 'schedule_week' : 'shift',
    refId: shiftId ?? shift.date,
    title: {
      en: `${headline.en}: ${formatShiftDateAndHours(shift, 'en')}`,
      es: `${headline.es}: ${formatShiftDateAndHours(shift, 'es')}`,
    },
  });
}

export async function notifyShiftRemoved(context: WorkspaceContext, shift: Shift): Promise<void> {
  if (shift.memberId === null) return;
  const headline = { en: 'Your shift was removed', es: 'Se quitó tu turno' };
  await notifyAboutShift(context, { recipientIds: [shift.memberId], shiftId: null, shift, headline });
}

export async function notifyShiftChanged(context: WorkspaceContext, previous: Shift, shift: Shift): Promise<void> {
  const isReassigned = shift.memberId !== previous.memberId;
  if (isReassigned) await notifyShiftRemoved(context, previous);

  if (shift.memberId !== null) {
    const headline = isReassigned
      ? { en: 'You have a new shift', es: 'Tienes un turno nuevo' }
      : { en: 'Your shift changed', es: 'Tu turno cambió' };
    await notifyAboutShift(context, { recipientIds: [shift.memberId], shiftId: shift.id, shift, headline });
  } else if (isReassigned && shift.start > context.now) {
    const staffIds = await listSiteStaffIds(context, shift.siteId);
    const recipientIds = staffIds.filter((staffId) => staffId !== previous.memberId);
    const headline = { en: 'Open shift', es: 'Turno libre' };
    await notifyAboutShift(context, { recipientIds, shiftId: shift.id, shift, headline });
  }
}

/** Sends one notification per member: about their own shifts, or else about the open ones. */
export async function notifyShiftsPublished(
  context: WorkspaceContext,
  siteId: string,
  week: DateRange,
  shifts: Pick<Shift, 'memberId' | 'start'>[],
): Promise<void> {
  const weekText = { en: formatDateRange(week, 'en'), es: formatDateRange(week, 'es') };
  const assigneeIds = shifts.flatMap(({ memberId }) => (memberId === null ? [] : [memberId]));
  await notifyMembers(context, {
    recipientIds: assigneeIds,
    kind: 'schedule',
    refType: 'schedule_week',
    refId: week.startDate,
    title: { en: `Your schedule for ${weekText.en} is ready`, es: `Tu horario del ${weekText.es} está listo` },
  });

  if (!shifts.some(({ memberId, start }) => memberId === null && start > context.now)) return;
  await notifyMembers(context, {
    recipientIds: (await listSiteStaffIds(context, siteId)).filter((staffId) => !assigneeIds.includes(staffId)),
    kind: 'schedule',
    refType: 'open_shifts',
    refId: week.startDate,
    title: { en: `There are open shifts for ${weekText.en}`, es: `Hay turnos libres del ${weekText.es}` },
  });
}
