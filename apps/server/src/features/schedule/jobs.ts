import { addMinutes, formatTime } from '@car-wash/domain';
import { sql, type SqlBool } from 'kysely';
import type { WorkspaceContext } from '../../context';
import type { WorkspaceJob } from '../../jobs/job';
import { notifyMembers } from '../notifications/notify-members';
import { lockSchedule } from './schedule-lock';
import { IS_STAFFED_SHIFT } from './shift-queries';
import { expireRequestsOfStartedShifts } from './swap-expiry';

const START_REMINDER_LEAD_MINUTES = 30;
const CLOCK_OUT_REMINDER_DELAY_MINUTES = 60;
const EVERY_MINUTE = '* * * * *';

/** After downtime, a shift that has already started gets no reminder. Nor does one on approved time off. */
async function sendStartReminders(context: WorkspaceContext): Promise<void> {
  const { id: workspaceId, timezone } = context.workspace;
  const shifts = await context.database
    .updateTable('shifts')
    .set({ isStartReminderSent: true })
    .where('workspaceId', '=', workspaceId)
    .where('startsAt', '>', context.now)
    .where('startsAt', '<=', addMinutes(context.now, START_REMINDER_LEAD_MINUTES))
    .where('isPublished', '=', true)
    .where('isStartReminderSent', '=', false)
    .where(IS_STAFFED_SHIFT)
    .where(
      sql<SqlBool>`not exists (
        select from time_off_requests
        where member_id = shifts.member_id and status = 'approved'
          and (shifts.starts_at at time zone ${timezone})::date between start_date and end_date)`,
    )
    .returning(['id', 'memberId', 'startsAt'])
    .$narrowType<{ memberId: string }>()
    .execute();

  for (const { id, memberId, startsAt } of shifts) {
    const time = formatTime(startsAt, timezone);
    await notifyMembers(context, {
      recipientIds: [memberId],
      kind: 'schedule',
      refType: 'shift',
      refId: id,
      title: { en: `Your shift starts at ${time}`, es: `Tu turno empieza pronto: ${time}` },
    });
  }
}

/** Only the member's latest started shift counts, so a member who works two shifts in a row is reminded after both end. */
async function sendClockOutReminders(context: WorkspaceContext): Promise<void> {
  const { rows: shifts } = await sql<{ id: string; memberId: string; endsAt: string }>`
    update shifts set is_clock_out_reminder_sent = true
    from time_entries, lateral (
      select id from shifts
      where member_id = time_entries.member_id and is_published and starts_at <= ${context.now}
      order by starts_at desc limit 1
    ) as latest_shift
    where time_entries.workspace_id = ${context.workspace.id} and time_entries.status = 'open'
      and shifts.id = latest_shift.id and not is_clock_out_reminder_sent
      and ends_at > time_entries.clock_in and ends_at <= ${addMinutes(context.now, -CLOCK_OUT_REMINDER_DELAY_MINUTES)}
    returning shifts.id, shifts.member_id, ends_at
  `.execute(context.database);

  for (const { id, memberId, endsAt } of shifts) {
    const time = formatTime(endsAt, context.workspace.timezone);
    await notifyMembers(context, {
      recipientIds: [memberId],
      kind: 'time_clock',
      refType: 'clock_out_reminder',
      refId: id,
      title: {
        en: `You are still clocked in. Your shift ended at ${time}`,
        es: `Aún no marcas tu salida. Fin de tu turno: ${time}`,
      },
    });
  }
}

export const sendShiftRemindersJob: WorkspaceJob = {
  name: 'send_shift_reminders',
  schedule: EVERY_MINUTE,
  async runForWorkspace(context) {
    await lockSchedule(context);
    await sendStartReminders(context);
    await sendClockOutReminders(context);
  },
};

export const expireSwapRequestsJob: WorkspaceJob = {
  name: 'expire_swap_requests',
  schedule: EVERY_MINUTE,
  runForWorkspace: expireRequestsOfStartedShifts,
};
