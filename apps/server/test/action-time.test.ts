import {
  addMinutes,
  completeInspectionEndpoint,
  getChecklistRunEndpoint,
  getClaimEndpoint,
  getIncidentEndpoint,
  getInspectionEndpoint,
  getLocalDate,
  reportIncidentEndpoint,
  submitChecklistRunEndpoint,
  submitClaimEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildChecklistItem, createTestChecklist } from './checklists/checklist-factories';
import { createClaimInput } from './claims/claim-factories';
import { createIncidentInput } from './incidents/incident-factories';
import { startTestInspection } from './inspections/inspection-factories';
import { createWorkspaceFixture, TEST_TIMEZONE } from './support/factories';
import { startSuiteServer, TEST_NOW } from './support/suite-server';

const DEVICE_TIME = addMinutes(TEST_NOW, 24 * 60);
const TIME_HEADERS = { occurredAt: DEVICE_TIME, deviceTime: DEVICE_TIME };

const server = await startSuiteServer();
let fixture, staff;
beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ staff } = fixture);
});

describe('a device time in the future is clamped to the server time', () => {
  test('in a checklist submission', async () => {
    const { templateId } = await createTestChecklist(fixture, { items: [buildChecklistItem({ isRequired: false })] });
    const address = { templateId, date: getLocalDate(TEST_NOW, TEST_TIMEZONE) };

    await staff.call(submitChecklistRunEndpoint, address, TIME_HEADERS);

    expect(await staff.call(getChecklistRunEndpoint, address)).toMatchObject({ submittedAt: TEST_NOW });
  });

  test('in a claim', async () => {
    const input = await createClaimInput(server, staff, fixture.site, { washedAt: DEVICE_TIME });

    await staff.call(submitClaimEndpoint, input, TIME_HEADERS);

    expect(await staff.call(getClaimEndpoint, { claimId: input.claimId })).toMatchObject({
      washedAt: TEST_NOW,
      createdAt: TEST_NOW,
      timeline: [{ occurredAt: TEST_NOW }],
    });
  });

  test('in an incident', async () => {
    const input = createIncidentInput(server, fixture.site, { occurredAt: DEVICE_TIME });

    await staff.call(reportIncidentEndpoint, input, TIME_HEADERS);

    expect(await staff.call(getIncidentEndpoint, { incidentId: input.incidentId })).toMatchObject({
      occurredAt: TEST_NOW,
      createdAt: TEST_NOW,
    });
  });

  test('in an inspection', async () => {
    const { inspectionId } = await startTestInspection(fixture, ['pass', 'pass', 'pass']);

    await staff.call(completeInspectionEndpoint, { inspectionId }, TIME_HEADERS);

    expect(await staff.call(getInspectionEndpoint, { inspectionId })).toMatchObject({ completedAt: TEST_NOW });
  });
});
