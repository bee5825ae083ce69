import {
  getChannelEndpoint,
  getMemberTimesheetEndpoint,
  getPrivacyDetailsEndpoint,
  listChannelsEndpoint,
  listMessageReportsEndpoint,
  listMessagesEndpoint,
  listNotificationsEndpoint,
  listUnreadNotificationsEndpoint,
} from '@car-wash/domain';
import { sql, type SqlBool } from 'kysely';
import type { WorkspaceContext } from '../../context';
import { enqueueJob } from '../../jobs/job';
import { publishAccessChange, publishInvalidation } from '../../realtime/publish';
import { publishMemberChange } from '../admin/member-events';
import { deleteUnusedMediaJob } from '../media/jobs';
import { publishScheduleChange } from '../schedule/schedule-events';
import { lockSchedule } from '../schedule/schedule-lock';
import { selectShifts } from '../schedule/shift-queries';
import { expireRequestOfShift } from '../schedule/swap-expiry';
import { IS_PENDING_SWAP } from '../schedule/swap-queries';
import { MEMBER_SITE_IDS } from '../workspace/members';

/**
 * The member's rows in these tables are deleted whole. Push tokens cascade from `sessions`, and quiz attempts from
 * `enrollments`. A queued push or invite mail refers to these rows by id, so it is dropped when it runs.
 */
const PERSONAL_TABLES = [
  'announcementAcknowledgements',
  'availabilities',
  'channelStates',
  'enrollments',
  'idempotencyRecords',
  'invites',
  'memberSites',
  'mutedNotificationKinds',
  'notifications',
  'sessions',
  'timeOffRequests',
] as const;

/** Other members' phones can hold erased content in these queries. */
const AFFECTED_QUERIES = [
  getChannelEndpoint,
  getMemberTimesheetEndpoint,
  getPrivacyDetailsEndpoint,
  listChannelsEndpoint,
  listMessageReportsEndpoint,
  listMessagesEndpoint,
  listNotificationsEndpoint,
  listUnreadNotificationsEndpoint,
];

/** As `detachedAt`, it puts a file past its retention period. */
const UNIX_EPOCH = '1970-01-01T00:00:00.000Z';

/** Keeps the name and payroll id, which the retained records show. */
async function eraseProfile({ database, now }: WorkspaceContext, memberId: string): Promise<void> {
  await database
    .updateTable('members')
    .set({
      userId: null,
      phone: '',
      photoKey: null,
      role: 'staff',
      isTechnician: false,
      language: 'en',
      deactivatedAt: sql`coalesce(deactivated_at, ${now})`,
    })
    .where('id', '=', memberId)
    .execute();
}

async function erasePunchLocations({ database }: WorkspaceContext, memberId: string): Promise<void> {
  await database
    .updateTable('timeEntries')
    .set({
      clockInLat: null,
      clockInLng: null,
      clockInDistanceM: null,
      clockOutLat: null,
      clockOutLng: null,
      clockOutDistanceM: null,
    })
    .where('memberId', '=', memberId)
    .execute();
  await database.updateTable('punchConflicts').set({ lat: null, lng: null }).where('memberId', '=', memberId).execute();
}

/** A message keeps its row, because a channel's sequence has no gaps. A report holds a copy, so it is deleted. */
async function eraseMessages({ database, workspace }: WorkspaceContext, memberId: string): Promise<void> {
  await database
    .updateTable('messages')
    .set({ text: '', photoKeys: [], deletedBy: 'author' })
    .where('authorId', '=', memberId)
    .where('deletedBy', 'is', null)
    .execute();
  const reports = await database
    .deleteFrom('messageReports')
    .where('messageId', 'in', database.selectFrom('messages').select('id').where('authorId', '=', memberId))
    .returning('id')
    .execute();
  await database
    .deleteFrom('notifications')
    .where('workspaceId', '=', workspace.id)
    .where('refType', '=', 'message_report')
    .where('refId', '=', sql<string>`any(${reports.map(({ id }) => id)})`)
    .execute();
}

/** Deletes the profile photo, message photos and unattached uploads from the disk, after the commit. */
async function erasePersonalFiles(context: WorkspaceContext, memberId: string): Promise<void> {
  await context.database
    .updateTable('mediaFiles')
    .set({ attachedToId: null, detachedAt: UNIX_EPOCH })
    .where('uploaderId', '=', memberId)
    .where(
      sql<SqlBool>`(attached_to_id is null or attached_to_id = ${memberId}
        or attached_to_id in (select id from messages where author_id = ${memberId}))`,
    )
    .execute();
  await enqueueJob(context, deleteUnusedMediaJob, {});
}

/** Deletes the notifications whose title contains `name` as whole words. */
async function eraseMentions({ database, workspace }: WorkspaceContext, name: string): Promise<void> {
  if (name === '') return;
  const escapedName = name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  await database
    .deleteFrom('notifications')
    .where('workspaceId', '=', workspace.id)
    .where('title', '~', `(?<!\\w)${escapedName}(?!\\w)`)
    .execute();
}

/** Ends the member's pending swaps, and turns their future shifts into open shifts. */
async function releaseShifts(context: WorkspaceContext, memberId: string): Promise<void> {
  const { database, now } = context;
  const swappedShiftIds = database
    .selectFrom('swapRequests')
    .select('shiftId')
    .where(IS_PENDING_SWAP)
    .where(sql<SqlBool>`(offerer_id = ${memberId} or recipient_id = ${memberId})`);
  for (const shift of await selectShifts(context).where('shifts.id', 'in', swappedShiftIds).execute()) {
    await expireRequestOfShift(context, shift);
  }
  await database
    .updateTable('shifts')
    .set({ memberId: null, isStartReminderSent: false })
    .where('memberId', '=', memberId)
    .where('startsAt', '>', now)
    .execute();
}

/** Erases the member's personal data within the workspace, and deactivates them. It is idempotent. */
export async function eraseMemberData(context: WorkspaceContext, memberId: string): Promise<void> {
  const { database, workspace } = context;
  await lockSchedule(context);
  const { name, siteIds } = await database
    .selectFrom('members')
    .select(['name', MEMBER_SITE_IDS])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();

  await eraseProfile(context, memberId);
  await erasePunchLocations(context, memberId);
  await eraseMessages(context, memberId);
  await erasePersonalFiles(context, memberId);
  await eraseMentions(context, name);
  await releaseShifts(context, memberId);
  for (const table of PERSONAL_TABLES) await database.deleteFrom(table).where('memberId', '=', memberId).execute();

  publishAccessChange(context, workspace.id, { memberIds: [memberId] });
  publishMemberChange(context, memberId, siteIds);
  publishInvalidation(context, {}, AFFECTED_QUERIES);
  for (const siteId of siteIds) publishScheduleChange(context, { siteId, isPublished: true });
}
