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

/** PostgreSQL hashes this subquery once, whereas a join costs an index lookup for each of thousands of recipients. */
function matchAcknowledged(announcement: AnnouncementScope): RawBuilder<boolean> {
  return sql`(members.id in (
    select member_id from announcement_acknowledgements where announcement_id = ${announcement.id}))`;
}

function selectRecipients(
  context: RequestContext,
  announcement: AnnouncementScope,
): SelectQueryBuilder<DB, 'members', object> {
  return context.database
    .selectFrom('members')
    .innerJoin('announcements', (join) => join.on('announcements.id', '=', announcement.id))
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
    .select(sql<number>`count(*)`.as('recipientCount'))
    .select(sql<number>`count(*) filter (where ${matchAcknowledged(announcement)})`.as('acknowledgedCount'))
    .executeTakeFirstOrThrow();
}

export async function listPendingRecipientIds(
  context: RequestContext,
  announcement: AnnouncementScope,
): Promise<string[]> {
  const rows = await selectRecipients(context, announcement)
    .select('members.id')
    .where(matchAcknowledged(announcement), 'is', false)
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
  const acknowledgedAt = sql<string | null>`(select acknowledged_at from announcement_acknowledgements
    where announcement_id = ${announcement.id} and member_id = members.id)`;
  const rows = await selectRecipients(context, announcement)
    .select(['members.id', 'name', 'photoKey', acknowledgedAt.as('acknowledgedAt')])
    .where(matchAcknowledged(announcement), 'is', state === 'acknowledged')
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
