import { randomUUID } from 'node:crypto';
import {
  deleteMessageEndpoint,
  listMessageReportsEndpoint,
  listMessagesEndpoint,
  PAGE_SIZE,
  reportMessageEndpoint,
  resolveMessageReportEndpoint,
} from '@car-wash/domain';
import { beforeEach, expect, test } from 'vitest';
import { getSiteChannel, openTestDirectChannel, sendTestMessage } from '../support/chat';
import { createTestMember, createWorkspaceFixture, listNotifications } from '../support/factories';
import { createUploadedPhoto } from '../support/photos';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
let fixture, staff, coworker, manager, channelId, messageId, photoKey;

beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ staff, coworker, manager } = fixture);
  channelId = (await getSiteChannel(staff, fixture.site)).id;
  photoKey = await createUploadedPhoto(server, coworker, 'message');
  messageId = await sendTestMessage(coworker, channelId, 'Rude words', [photoKey]);
});

async function reportMessage(reporter, values = {}) {
  const reportId = randomUUID();
  await reporter.call(reportMessageEndpoint, { channelId, messageId, reportId, reason: 'harassment', ...values });
  return reportId;
}

const listReports = async (member) => (await member.call(listMessageReportsEndpoint, {})).items;
const resolveReport = (reportId, resolution) => manager.call(resolveMessageReportEndpoint, { reportId, resolution });
const deleteMessage = () => coworker.call(deleteMessageEndpoint, { channelId, messageId });
const listMessages = async () => (await staff.call(listMessagesEndpoint, { channelId })).items;
const getPhotoOwnerId = async () =>
  (await server.database.selectFrom('mediaFiles').select('attachedToId').where('key', '=', photoKey).execute())[0]
    .attachedToId;

test('the site’s manager sees the report', async () => {
  await reportMessage(staff);

  expect(await listReports(manager)).toMatchObject([
    { reason: 'harassment', siteName: 'Riverside', reporter: { id: staff.id }, message: { text: 'Rude words' } },
  ]);
});

test('the site’s manager is notified', async () => {
  const reportId = await reportMessage(staff);

  expect(await listNotifications(server, manager)).toContainEqual(
    expect.objectContaining({ refType: 'message_report', refId: reportId }),
  );
});

test('the manager of another site does not see the report', async () => {
  await reportMessage(staff);

  expect(await listReports(fixture.otherSiteManager)).toEqual([]);
});

test('a report about a manager reaches the owner and no manager', async () => {
  const options = { name: 'Second Manager', role: 'manager', sites: [fixture.site] };
  const secondManager = await createTestMember(server, fixture.workspace.id, options);
  await reportMessage(staff, { messageId: await sendTestMessage(manager, channelId, 'Unfair') });

  const reportLists = await Promise.all([fixture.owner, manager, secondManager].map(listReports));

  expect(reportLists.map((reports) => reports.length)).toEqual([1, 0, 0]);
});

test('an author who becomes a manager does not see the report about them', async () => {
  await reportMessage(staff);
  await server.database.updateTable('members').set({ role: 'manager' }).where('id', '=', coworker.id).execute();

  expect(await listReports(coworker)).toEqual([]);
});

test('a reported direct message reaches the manager of the shared site', async () => {
  const directChannelId = await openTestDirectChannel(coworker, staff);
  const directMessageId = await sendTestMessage(coworker, directChannelId, 'Private insult');
  await reportMessage(staff, { channelId: directChannelId, messageId: directMessageId });

  expect(await listReports(manager)).toMatchObject([{ channelKind: 'direct', message: { text: 'Private insult' } }]);
});

test('a message cannot be reported through another channel', async () => {
  const directMessageId = await sendTestMessage(coworker, await openTestDirectChannel(coworker, staff), 'Private');

  await expect(reportMessage(manager, { messageId: directMessageId })).rejects.toMatchObject({ status: 404 });
});

test('a second report by the same member adds none', async () => {
  await reportMessage(staff);
  await reportMessage(staff);

  expect(await listReports(manager)).toHaveLength(1);
});

test('a member cannot report their own message', async () => {
  await expect(reportMessage(coworker)).rejects.toMatchObject({ status: 403 });
});

test('a deleted message cannot be reported', async () => {
  await deleteMessage();

  await expect(reportMessage(staff)).rejects.toMatchObject({ code: 'message_deleted' });
});

test('removal erases the message', async () => {
  await resolveReport(await reportMessage(staff), 'removed');

  expect(await listMessages()).toMatchObject([{ text: '', photos: [], deletedBy: 'moderator' }]);
});

test('removal closes the other reports of the message', async () => {
  await reportMessage(fixture.technician);
  await resolveReport(await reportMessage(staff), 'removed');

  expect(await listReports(manager)).toEqual([]);
});

test('dismissal keeps the message', async () => {
  await resolveReport(await reportMessage(staff), 'dismissed');

  expect(await listMessages()).toMatchObject([{ text: 'Rude words', deletedBy: null }]);
});

test('a resolved report cannot be resolved again', async () => {
  const reportId = await reportMessage(staff);
  await resolveReport(reportId, 'dismissed');

  await expect(resolveReport(reportId, 'removed')).rejects.toMatchObject({ code: 'report_already_resolved' });
});

test('an open report keeps the text of a message that its author deletes', async () => {
  await reportMessage(staff);
  await deleteMessage();

  expect(await listReports(manager)).toMatchObject([{ message: { text: 'Rude words', deletedBy: 'author' } }]);
});

test('the photo of a deleted message is released when its report closes', async () => {
  const reportId = await reportMessage(staff);
  await deleteMessage();
  expect(await getPhotoOwnerId()).toBe(messageId);

  await resolveReport(reportId, 'dismissed');

  expect(await getPhotoOwnerId()).toBeNull();
});

test('the second page holds the reports beyond PAGE_SIZE', async () => {
  for (let index = 0; index <= PAGE_SIZE; index++) {
    await reportMessage(staff, { messageId: await sendTestMessage(coworker, channelId, 'Spam') });
  }

  const { nextCursor } = await manager.call(listMessageReportsEndpoint, {});

  expect((await manager.call(listMessageReportsEndpoint, { cursor: nextCursor })).items).toHaveLength(1);
});
