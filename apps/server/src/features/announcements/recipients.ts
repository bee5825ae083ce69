import {
  idSchema,
  type Announcement,
  type AnnouncementProgress,
  type AnnouncementRecipient,
  type AnnouncementRole,
  type Page,
} from '@car-wash/domain';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { RequestContext } from '../../context';
import type { DB } from '../../database/generated';
import { createPage, PAGE_QUERY_LIMIT, parseCursor } from '../../database/pagination';
import { createMemberSummary, IS_ACTIVE_MEMBER, matchSiteMembers } from '../workspace/members';

type AnnouncementScope = Pick<Announcement, 'id' | 'siteIds'>;

/** Matches a `members` row that has one of `roles`. Owners read every announcement but are in no audience. */
export function matchAudienceRoles(roles: AnnouncementRole[] | RawBuilder<unknown>): RawBuilder<SqlBool> {
  return sql`(members.role <> 'owner'
    and (members.role::text = any(${roles}) or (members.is_technician and 'technician' = any(${roles}))))`;
}

/**
 * Matches a `members` row that must acknowledge an `announcements` row, given that they share a site.
 * A member who joined later is asked only for pinned announcements.
 */
export const IS_RECIPIENT = sql<boolean>`(${matchAudienceRoles(sql.ref('announcements.roles'))}
  and members.id <> announcements.author_id
  and (announcements.is_pinned or announcements.created_at >= members.joined_at))`;

const IS_ACKNOWLEDGED = sql<boolean>`(acknowledged_at is not null)`;

function selectRecipients(
  context: RequestContext,
  announcement: AnnouncementScope,
): SelectQueryBuilder<DB, 'members', object> {
  return context.database
    .selectFrom('members')
    .innerJoin('announcements', (join) => join.on('announcements.id', '=', announcement.id))
    .leftJoin('announcementAcknowledgements', (join) =>
      join.on('announcementId', '=', announcement.id).onRef('memberId', '=', 'members.id'),
    )
    .where(IS_ACTIVE_MEMBER)
    .where(IS_RECIPIENT)
    .where(matchSiteMembers(context, announcement.siteIds));
}

export function countAudience(
  context: RequestContext,
  audience: { siteIds: string[]; roles: AnnouncementRole[] },
): Promise<{ memberCount: number }> {
  return context.database
    .selectFrom('members')
    .select(sql<number>`count(*)`.as('memberCount'))
    .where('id', '<>', context.member.id)
    .where(IS_ACTIVE_MEMBER)
    .where(matchAudienceRoles(audience.roles))
    .where(matchSiteMembers(context, audience.siteIds))
    .executeTakeFirstOrThrow();
}

export function getProgress(context: RequestContext, announcement: AnnouncementScope): Promise<AnnouncementProgress> {
  return selectRecipients(context, announcement)
    .select([sql<number>`count(*)`.as('recipientCount'), sql<number>`count(acknowledged_at)`.as('acknowledgedCount')])
    .executeTakeFirstOrThrow();
}

export async function listPendingRecipientIds(
  context: RequestContext,
  announcement: AnnouncementScope,
): Promise<string[]> {
  const rows = await selectRecipients(context, announcement)
    .select('members.id')
    .where(IS_ACKNOWLEDGED, '=', false)
    .execute();
  return rows.map((row) => row.id);
}

export async function listRecipients(
  context: RequestContext,
  announcement: AnnouncementScope,
  { state, cursor }: { state: 'acknowledged' | 'pending'; cursor?: string },
): Promise<Page<AnnouncementRecipient>> {
  // The cursor holds the id alone, because a name can contain the cursor's separator.
  const [lastMemberId] = cursor === undefined ? [] : parseCursor(cursor, z.tuple([idSchema]));
  const rows = await selectRecipients(context, announcement)
    .select(['members.id', 'name', 'photoKey', sql<string | null>`acknowledged_at`.as('acknowledgedAt')])
    .where(IS_ACKNOWLEDGED, '=', state === 'acknowledged')
    .$if(lastMemberId !== undefined, (query) =>
      query.where(sql<SqlBool>`(name, members.id) > (select name, id from members where id = ${lastMemberId})`),
    )
    .orderBy('name')
    .orderBy('members.id')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  const recipients = rows.map((row) => ({ ...createMemberSummary(context, row), acknowledgedAt: row.acknowledgedAt }));
  return createPage(recipients, ({ id }) => [id]);
}
