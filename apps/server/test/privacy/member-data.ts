import { randomUUID } from 'node:crypto';
import * as domain from '@car-wash/domain';
import { createTestAnnouncement } from '../announcements/announcement-factories';
import { createTestChecklist, TICK_ITEM } from '../checklists/checklist-factories';
import { createTestClaim } from '../claims/claim-factories';
import { createTestAsset, createTestWorkOrder } from '../equipment/equipment-factories';
import { createTestIncident } from '../incidents/incident-factories';
import { startTestInspection } from '../inspections/inspection-factories';
import { registerTestPushToken } from '../notifications/support';
import { createOfferedSwap, createPublishedShift, createTimeOffRequest } from '../schedule/schedule-factories';
import { getSiteChannel, openTestDirectChannel, sendTestMessage } from '../support/chat';
import { createTestCourse } from '../support/courses';
import { getTestInstant, TEST_TIMEZONE } from '../support/factories';
import { createUploadedPhoto } from '../support/photos';
import { createTestTask } from '../tasks/task-factories';

/** Values that occur nowhere else, so that a scan of the database finds only this member's. */
export const PERSONAL_VALUES = {
  phone: '(512) 555-0987',
  channelMessage: 'My landlord changed the locks',
  directMessage: 'Can you lend me forty dollars',
  reportedMessage: 'The new loader is useless',
  timeOffNote: 'Oncology appointment',
  pushToken: 'ExponentPushToken[erased-phone]',
  punchLatitude: '30.26713',
  conflictLatitude: '30.28951',
};
export const PAYROLL_ID = 'P-4471';

function getDate(server, dayOffset) {
  return domain.addDays(domain.getLocalDate(server.clock.getNow(), TEST_TIMEZONE), dayOffset);
}

async function createProfileData(server, { staff }) {
  const photoKey = await createUploadedPhoto(server, staff, 'profile');
  await staff.call(domain.updateProfileEndpoint, { phone: PERSONAL_VALUES.phone, photoKey });
  await server.database.updateTable('members').set({ payrollId: PAYROLL_ID }).where('id', '=', staff.id).execute();
  await registerTestPushToken(staff, PERSONAL_VALUES.pushToken);
  await staff.call(domain.setPushKindEndpoint, { kind: 'claims', isEnabled: false });
  return { profilePhotoKey: photoKey, unattachedPhotoKey: await createUploadedPhoto(server, staff, 'message') };
}

/** Punches an off-site entry, and a clock-out for an unknown entry, which becomes a conflict. */
async function createTimeData(server, { staff, site }) {
  const workDate = getDate(server, -1);
  const createPunch = (latitude) => ({
    entryId: randomUUID(),
    siteId: site.id,
    location: { lat: Number(latitude), lng: site.lng },
  });
  const punch = createPunch(PERSONAL_VALUES.punchLatitude);
  await staff.call(domain.clockInEndpoint, punch, { occurredAt: getTestInstant(`${workDate} 09:00`) });
  await staff.call(domain.clockOutEndpoint, punch, { occurredAt: getTestInstant(`${workDate} 17:00`) });
  await staff.call(domain.clockOutEndpoint, createPunch(PERSONAL_VALUES.conflictLatitude));
  return { workDate };
}

async function createChatData(server, { staff, coworker, site }) {
  const channelId = (await getSiteChannel(staff, site)).id;
  const directChannelId = await openTestDirectChannel(staff, coworker);
  const messagePhotoKey = await createUploadedPhoto(server, staff, 'message');
  await sendTestMessage(staff, channelId, PERSONAL_VALUES.channelMessage, [messagePhotoKey]);
  await sendTestMessage(staff, directChannelId, PERSONAL_VALUES.directMessage);
  await sendTestMessage(coworker, directChannelId, 'Sure, on Friday');

  const reportedPhotoKey = await createUploadedPhoto(server, staff, 'message');
  const messageId = await sendTestMessage(staff, channelId, PERSONAL_VALUES.reportedMessage, [reportedPhotoKey]);
  await coworker.call(domain.reportMessageEndpoint, { channelId, messageId, reportId: randomUUID(), reason: 'other' });
  await staff.call(domain.deleteMessageEndpoint, { channelId, messageId });
  return { channelId, directChannelId, messagePhotoKey, reportedPhotoKey };
}

async function createScheduleData(server, fixture) {
  const { staff } = fixture;
  await createPublishedShift(fixture, { date: getDate(server, 0), startTime: '00:00', endTime: '06:00' });
  const { shiftId } = await createOfferedSwap(fixture, { date: getDate(server, 4) });
  const dates = { startDate: getDate(server, 14), endDate: getDate(server, 14) };
  await createTimeOffRequest(staff, { ...dates, type: 'sick', note: PERSONAL_VALUES.timeOffNote });
  await staff.call(domain.setAvailabilityEndpoint, { windows: [{ weekday: 1, startTime: '07:00', endTime: '15:00' }] });
  return { shiftId };
}

async function createTrainingData({ staff, manager }) {
  const { courseId, lessons } = await createTestCourse(manager);
  await manager.call(domain.assignCourseEndpoint, {
    courseId,
    memberIds: [staff.id],
    siteIds: [],
    roles: [],
    dueDate: null,
  });
  for (const { id: lessonId } of lessons) {
    await staff.call(domain.recordLessonProgressEndpoint, {
      courseId,
      lessonId,
      isCompleted: true,
      positionSeconds: 0,
    });
  }
  await staff.call(domain.submitQuizEndpoint, { courseId, attemptId: randomUUID(), quizVersion: 1, answers: [0, 0] });
  return { courseId };
}

async function createWorkRecords(server, fixture) {
  const { staff, manager, site } = fixture;
  const { templateId } = await createTestChecklist(fixture, { items: [TICK_ITEM] });
  const run = { templateId, date: getDate(server, 0) };
  await staff.call(domain.saveChecklistAnswerEndpoint, { ...run, itemId: TICK_ITEM.id, value: true });
  await staff.call(domain.submitChecklistRunEndpoint, run);
  const announcementId = await createTestAnnouncement(manager, site);
  await staff.call(domain.acknowledgeAnnouncementEndpoint, { announcementId });
  const assetId = await createTestAsset(manager, site);
  const incidentPhotoKey = await createUploadedPhoto(server, staff, 'incident');
  const incident = { people: [{ memberId: staff.id, name: staff.name }], photoKeys: [incidentPhotoKey] };
  return {
    run,
    announcementId,
    assetId,
    incidentPhotoKey,
    taskId: await createTestTask(fixture),
    inspectionId: (await startTestInspection(fixture, ['pass'])).inspectionId,
    workOrderId: await createTestWorkOrder(staff, assetId),
    claimId: await createTestClaim(server, staff, site),
    incidentId: await createTestIncident(server, staff, site, incident),
  };
}

/** Gives `fixture.staff` data in every feature, and returns its ids and photo keys. */
export async function createMemberData(server, fixture) {
  return {
    ...(await createTimeData(server, fixture)),
    ...(await createProfileData(server, fixture)),
    ...(await createChatData(server, fixture)),
    ...(await createScheduleData(server, fixture)),
    ...(await createTrainingData(fixture)),
    ...(await createWorkRecords(server, fixture)),
  };
}
