import {
  getModeratingSiteIds,
  listMessageReportsEndpoint,
  type MessageReport,
  type Page,
  type ParsedEndpointInput,
  type reportMessageEndpoint,
  type resolveMessageReportEndpoint,
} from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context';
import { createPage, instantCursorSchema, PAGE_QUERY_LIMIT, parseCursor } from '../../database/pagination';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors';
import { signPhotos } from '../../media/signed-urls';
import { publishInvalidation } from '../../realtime/publish';
import { notifyMembers } from '../notifications/notify-members';
import { listOwnerIds, listSiteManagerIds, loadMemberSummaries, MEMBER_SITE_IDS } from '../workspace/members';
import { getChannelScope } from './channel-access';
import { eraseMessage, lockMessage, releaseMessagePhotos } from './delete-message';

/** Matches a `message_reports` row, joined with its `messages` row, that the caller moderates. */
function matchModeratedReports({ member, workspace }: RequestContext): RawBuilder<SqlBool> {
  const isInWorkspace = sql<SqlBool>`message_reports.workspace_id = ${workspace.id}`;
  if (member.role === 'owner') return isInWorkspace;
  return sql`${isInWorkspace} and site_ids && ${member.siteIds}::uuid[] and messages.author_id <> ${member.id}`;
}

function publishReportChange(context: RequestContext, siteIds: string[]): void {
  publishInvalidation(context, { siteIds, minimumRole: 'manager' }, [listMessageReportsEndpoint]);
}

async function notifyModerators(context: RequestContext, reportId: string, siteIds: string[]): Promise<void> {
  const recipientIds = siteIds.length === 0 ? await listOwnerIds(context) : [];
  for (const siteId of siteIds) recipientIds.push(...(await listSiteManagerIds(context, siteId)));
  await notifyMembers(context, {
    recipientIds,
    kind: 'approvals',
    refType: 'message_report',
    refId: reportId,
    title: { en: 'A chat message was reported', es: 'Se reportó un mensaje del chat' },
  });
}

export async function reportMessage(
  context: RequestContext,
  { channelId, messageId, reportId, reason }: ParsedEndpointInput<typeof reportMessageEndpoint>,
): Promise<void> {
  const { database, member, workspace, now } = context;
  const channel = await getChannelScope(context, channelId);
  const message = await lockMessage(context, channelId, messageId);
  if (message.authorId === member.id) throw new ForbiddenError('forbidden', `The caller wrote messageId=${messageId}`);
  if (message.deletedBy !== null) throw new ConflictError('message_deleted', `messageId=${messageId} is deleted`);

  const author = await database
    .selectFrom('members')
    .select(['role', MEMBER_SITE_IDS])
    .where('id', '=', message.authorId)
    .executeTakeFirstOrThrow();
  const siteIds = getModeratingSiteIds(channel.siteId, author, member);
  const insertedReport = await database
    .insertInto('messageReports')
    .values({
      id: reportId,
      workspaceId: workspace.id,
      messageId,
      reporterId: member.id,
      reason,
      siteIds,
      messageText: message.text,
      photoKeys: message.photoKeys,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedReport) return;

  await notifyModerators(context, reportId, siteIds);
  publishReportChange(context, siteIds);
}

export async function listOpenReports(context: RequestContext, cursor?: string): Promise<Page<MessageReport>> {
  let query = context.database
    .selectFrom('messageReports')
    .innerJoin('messages', 'messages.id', 'messageReports.messageId')
    .innerJoin('channels', 'channels.id', 'messages.channelId')
    .leftJoin('sites', 'sites.id', 'channels.siteId')
    .select(['messageReports.id', 'reason', 'reporterId', 'createdAt', 'messageText', 'messageReports.photoKeys'])
    .select(['messageId', 'authorId', 'sentAt', 'deletedBy', 'kind as channelKind', 'sites.name as siteName'])
    .where('status', '=', 'open')
    .where(matchModeratedReports(context))
    .orderBy('createdAt', 'desc')
    .orderBy('messageReports.id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) {
    const [createdAt, id] = parseCursor(cursor, instantCursorSchema);
    query = query.where(sql<SqlBool>`(created_at, message_reports.id) < (${createdAt}, ${id})`);
  }
  const rows = await query.execute();

  const memberIds = rows.flatMap((row) => [row.reporterId, row.authorId]);
  const getMemberSummary = await loadMemberSummaries(context, memberIds);
  const reports = rows.map((row) => ({
    ...row,
    reporter: getMemberSummary(row.reporterId),
    message: {
      id: row.messageId,
      author: getMemberSummary(row.authorId),
      text: row.messageText,
      photos: signPhotos(context, row.photoKeys),
      sentAt: row.sentAt,
      deletedBy: row.deletedBy,
    },
  }));
  return createPage(reports, (report) => [report.createdAt, report.id]);
}

export async function resolveReport(
  context: RequestContext,
  { reportId, resolution }: ParsedEndpointInput<typeof resolveMessageReportEndpoint>,
): Promise<void> {
  const report = await context.database
    .selectFrom('messageReports')
    .innerJoin('messages', 'messages.id', 'messageReports.messageId')
    .select(['messageId', 'channelId', 'messageReports.photoKeys'])
    .where('messageReports.id', '=', reportId)
    .where(matchModeratedReports(context))
    .executeTakeFirstOrThrow(() => new NotFoundError('reportId', reportId));
  const message = await lockMessage(context, report.channelId, report.messageId);

  const resolvedReports = await context.database
    .updateTable('messageReports')
    .set({
      status: resolution,
      messageText: '',
      photoKeys: [],
      resolvedById: context.member.id,
      resolvedAt: context.now,
    })
    .where('status', '=', 'open')
    .where(resolution === 'removed' ? sql<SqlBool>`message_id = ${message.id}` : sql<SqlBool>`id = ${reportId}`)
    .returning(['id', 'siteIds'])
    .execute();
  if (!resolvedReports.some(({ id }) => id === reportId)) {
    throw new ConflictError('report_already_resolved', `reportId=${reportId} is not open`);
  }

  if (message.deletedBy !== null) await releaseMessagePhotos(context, message.id, report.photoKeys);
  else if (resolution === 'removed') await eraseMessage(context, message, 'moderator');
  const moderatingSiteIds = resolvedReports.flatMap(({ siteIds }) => siteIds);
  publishReportChange(context, moderatingSiteIds);
}
