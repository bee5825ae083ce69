import { randomUUID } from 'node:crypto';
import { ApiError, createShiftEndpoint, reportIncidentEndpoint, requestTimeOffEndpoint } from '@car-wash/domain';
import { beforeAll, expect, test } from 'vitest';
import { ROUTES } from '../../src/features';
import { createWorkspaceFixture } from '../support/factories';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import { punchDay } from '../support/time-entries';

const DATE = '2026-07-13';
const TIME_OFF_NOTE = 'Knee surgery';
const INCIDENT_DESCRIPTION = 'Cut a hand on the conveyor';
const DRAFT_POSITION = 'Night loader';

const server = await startSuiteServer();
const queries = ROUTES.map((route) => route.endpoint).filter((endpoint) => endpoint.kind === 'query');
let privateValues, managerText, coworkerText;

/** Calls every query with `input`, and returns the responses of those that succeed as one string. */
async function readAllQueries(member, input) {
  const responses = [];
  for (const endpoint of queries) {
    try {
      responses.push(await member.call(endpoint, input));
    } catch (error) {
      if (!(error instanceof ApiError) || error.status >= 500) throw error;
    }
  }
  return JSON.stringify(responses);
}

beforeAll(async () => {
  server.clock.setNow(TEST_NOW);
  const { site, manager, staff, coworker } = await createWorkspaceFixture(server);
  const input = {
    siteId: site.id,
    memberId: staff.id,
    date: DATE,
    timeOffId: randomUUID(),
    incidentId: randomUUID(),
    shiftId: randomUUID(),
  };
  const entryId = await punchDay(staff, site, DATE);
  await staff.call(requestTimeOffEndpoint, {
    ...input,
    startDate: '2026-07-16',
    endDate: '2026-07-16',
    type: 'sick',
    note: TIME_OFF_NOTE,
  });
  await staff.call(reportIncidentEndpoint, {
    ...input,
    type: 'injury',
    occurredAt: TEST_NOW,
    description: INCIDENT_DESCRIPTION,
    people: [],
    photoKeys: [],
  });
  await manager.call(createShiftEndpoint, { ...input, position: DRAFT_POSITION, startTime: '18:00', endTime: '22:00' });

  privateValues = {
    'time entry': entryId,
    'time-off type': '"sick"',
    'time-off note': TIME_OFF_NOTE,
    'incident report': INCIDENT_DESCRIPTION,
    'unpublished shift': DRAFT_POSITION,
  };
  managerText = await readAllQueries(manager, input);
  coworkerText = await readAllQueries(coworker, input);
});

test.each(['time entry', 'time-off type', 'time-off note', 'incident report', 'unpublished shift'])(
  'a member’s %s reaches their manager, and a coworker through no query',
  (name) => {
    expect(managerText).toContain(privateValues[name]);
    expect(coworkerText).not.toContain(privateValues[name]);
  },
);
