import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { clockInEndpoint, getTimeClockEndpoint, listChannelsEndpoint } from '@car-wash/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { backend, launchAppAs, navigateTo, server } from '../support/app';
import { listRoutePatterns } from '../support/route-patterns';

// auth.test.tsx renders the routes that need no session.
const SIGNED_OUT_ROUTES = ['/sign-in', '/reset-password'];
const FAILURE_TEXT = /^(Something went wrong|This didn’t load|This isn’t available|This link doesn’t open anything)$/;

let demo, parameterValues;

const findRow = (table) =>
  server.database.selectFrom(table).selectAll().where('siteId', '=', demo.sites.riverside.id).executeTakeFirstOrThrow();
const findWorkspaceRow = (table) => server.database.selectFrom(table).selectAll().executeTakeFirstOrThrow();

async function loadParameterValues() {
  const { olivia, ana } = demo.members;
  const course = await server.database
    .selectFrom('courses')
    .selectAll()
    .where('status', '=', 'published')
    .executeTakeFirstOrThrow();
  const ownEntryId = randomUUID();
  await olivia.call(clockInEndpoint, { entryId: ownEntryId, siteId: demo.sites.riverside.id, location: null });
  const pmPlan = await findRow('pmPlans');
  return {
    announcementId: (await findWorkspaceRow('announcements')).id,
    assetId: pmPlan.assetId,
    channelId: (await olivia.call(listChannelsEndpoint, {})).channels[0].id,
    claimId: (await findRow('claims')).id,
    courseId: course.id,
    date: demo.getDate(0),
    entryId: (await ana.call(getTimeClockEndpoint, {})).entries[0].id,
    incidentId: (await findRow('incidents')).id,
    inspectionId: (await findRow('inspections')).id,
    lessonId: course.lessons[0].id,
    memberId: ana.id,
    ownEntryId,
    pmPlanId: pmPlan.id,
    requestId: (await findWorkspaceRow('deletionRequests')).id,
    shiftId: (await findRow('shifts')).id,
    siteId: demo.sites.riverside.id,
    stepKey: 'workspace',
    taskId: (await findRow('tasks')).id,
    templateId: (await findRow('checklistTemplates')).id,
    inspectionTemplateId: (await findWorkspaceRow('inspectionTemplates')).id,
    timeOffId: (await findWorkspaceRow('timeOffRequests')).id,
    weekday: 1,
    workOrderId: (await findRow('workOrders')).id,
  };
}

function buildUrl(pattern) {
  const values = { ...parameterValues };
  if (pattern.startsWith('/inspections')) values.templateId = values.inspectionTemplateId;
  if (pattern.startsWith('/time-clock')) values.entryId = values.ownEntryId;
  return pattern.replace(/\[(\w+)\]/g, (_match, name) => values[name]);
}

async function showsFailure(pattern) {
  navigateTo(buildUrl(pattern));
  const assertLoaded = () =>
    assert(screen.queryAllByLabelText('Loading').length === 0, `route=${pattern} is still loading`);
  await waitFor(assertLoaded, { interval: 20 });
  const hasFailureText = screen.queryByText(FAILURE_TEXT) !== null;
  act(() => router.dismissTo('/more'));
  return hasFailureText;
}

beforeAll(async () => {
  server.clock.setNow('2026-07-14T14:00:00.000Z');
  demo = await backend.seedDemoData(server);
  parameterValues = await loadParameterValues();
});

test('every route renders its content for the owner, and only the unknown route reports a failure', async () => {
  const device = await launchAppAs(demo.members.olivia, '/more');
  const failedRoutes = [];

  for (const pattern of listRoutePatterns().filter((route) => !SIGNED_OUT_ROUTES.includes(route))) {
    if (await showsFailure(pattern)) failedRoutes.push(pattern);
  }

  expect(device.reportedErrors).toEqual([]);
  expect(failedRoutes).toEqual(['/+not-found']);
}, 400_000);
