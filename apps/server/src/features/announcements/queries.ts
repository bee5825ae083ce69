import {
  canAccessSite,
  canEditAnnouncement,
  hasMinimumRole,
  idSchema,
  instantSchema,
  type Announcement,
  type AnnouncementRole,
  type Page,
} from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { RequestContext } from '../../context';
import { createPage, PAGE_QUERY_LIMIT, parseCursor } from '../../database/pagination';
import { NotFoundError } from '../../http/errors';
import { createMemberSummary } from '../workspace/members';
import { IS_RECIPIENT, matchAudienceRoles } from './recipients';

const HOME_ANNOUNCEMENT_COUNT = 10;
const IS_ARCHIVED = sql<boolean>`(announcements.archived_at is not null)`;
const announcementCursorSchema = z.tuple([z.stringbool(), instantSchema, idSchema]);

/** Managers see every announcement to their sites. Staff see those addressed to their role, archived ones included. */
async function listVisibleAnnouncements(
  context: RequestContext,
  condition: RawBuilder<SqlBool>,
  limit: number,
): Promise<Announcement[]> {
  const { member, workspace } = context;
  const isAtOwnSite: RawBuilder<SqlBool> =
    member.role === 'owner' ? sql`announcements.workspace_id = ${workspace.id}` : sql`site_ids && ${member.siteIds}`;
  const rows = await context.database
    .selectFrom('announcements')
    .innerJoin('members', (join) => join.on('members.id', '=', member.id))
    .innerJoin('members as authors', 'authors.id', 'announcements.authorId')
    .leftJoin('announcementAcknowledgements', (join) =>
      join.onRef('announcementId', '=', 'announcements.id').on('memberId', '=', member.id),
    )
    .select(['announcements.id', 'title', 'body', 'siteIds', 'isPinned', 'announcements.createdAt', 'editedAt'])
    .select(['authorId', 'authors.name', 'authors.photoKey', 'authors.role as authorRole', 'acknowledgedAt'])
    .select(['roles', IS_ARCHIVED.as('isArchived'), IS_RECIPIENT.as('isRecipient')])
    .$narrowType<{ roles: AnnouncementRole[] }>()
    .where(isAtOwnSite)
    .$if(member.role === 'staff', (query) => query.where(matchAudienceRoles(sql.ref('announcements.roles'))))
    .where(condition)
    .orderBy('isPinned', 'desc')
    .orderBy('announcements.createdAt', 'desc')
    .orderBy('announcements.id', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    ...row,
    siteIds: row.siteIds.filter((siteId) => canAccessSite(member, siteId)),
    author: createMemberSummary(context, { ...row, id: row.authorId }),
    canEdit: canEditAnnouncement(member, row),
  }));
}

function matchAfterCursor(cursor: string | undefined): RawBuilder<SqlBool> {
  if (cursor === undefined) return sql`true`;
  const sortValues = parseCursor(cursor, announcementCursorSchema);
  return sql`(is_pinned, announcements.created_at, announcements.id) < (${sql.join(sortValues)})`;
}

export async function listAnnouncements(
  context: RequestContext,
  { state, cursor }: { state: 'current' | 'archived'; cursor?: string },
): Promise<Page<Announcement>> {
  const isArchived = state === 'archived';
  if (isArchived && !hasMinimumRole(context.member, 'manager')) return { items: [], nextCursor: null };

  const condition = sql<SqlBool>`${IS_ARCHIVED} = ${isArchived} and ${matchAfterCursor(cursor)}`;
  const announcements = await listVisibleAnnouncements(context, condition, PAGE_QUERY_LIMIT);
  return createPage(announcements, ({ isPinned, createdAt, id }) => [String(isPinned), createdAt, id]);
}

export async function listUnacknowledgedAnnouncements(context: RequestContext): Promise<Announcement[]> {
  // An owner is never a recipient, and the query would scan the whole workspace to find that out.
  if (context.member.role === 'owner') return [];
  const condition = sql<SqlBool>`not ${IS_ARCHIVED} and ${IS_RECIPIENT} and acknowledged_at is null`;
  return listVisibleAnnouncements(context, condition, HOME_ANNOUNCEMENT_COUNT);
}

export async function getAnnouncement(context: RequestContext, announcementId: string): Promise<Announcement> {
  const [announcement] = await listVisibleAnnouncements(context, sql`announcements.id = ${announcementId}`, 1);
  if (!announcement) throw new NotFoundError('announcementId', announcementId);
  return announcement;
}
