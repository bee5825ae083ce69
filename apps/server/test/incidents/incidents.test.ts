import { addMinutes, getIncidentEndpoint, listIncidentsEndpoint, setIncidentStatusEndpoint } from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createWorkspaceFixture, deactivateTestMember, listNotifications } from '../support/factories';
import { createUploadedPhoto } from '../support/photos';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import { createTestIncident } from './incident-factories';

const server = await startSuiteServer();
let fixture, staff, coworker, manager, site;

beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ staff, coworker, manager, site } = fixture);
});

const reportIncident = (values = {}) => createTestIncident(server, staff, site, values);
const getIncident = (incidentId) => staff.call(getIncidentEndpoint, { incidentId });
const listIncidentIds = async (member, input = {}) =>
  (await member.call(listIncidentsEndpoint, input)).items.map(({ id }) => id);

describe('report', () => {
  test('stores its details and photos', async () => {
    const details = { type: 'property', occurredAt: addMinutes(TEST_NOW, -90), description: 'Gate arm bent.' };
    const key = await createUploadedPhoto(server, staff, 'incident');

    const incidentId = await reportIncident({ ...details, photoKeys: [key] });

    expect(await getIncident(incidentId)).toMatchObject({ ...details, status: 'new', photos: [{ key }] });
  });

  test('stores a coworker under their own name, and anyone else as typed', async () => {
    const customer = { memberId: null, name: 'Driver of a red pickup' };

    const incidentId = await reportIncident({ people: [{ memberId: coworker.id, name: 'Someone' }, customer] });

    expect((await getIncident(incidentId)).people).toEqual([{ memberId: coworker.id, name: 'Luis Ortega' }, customer]);
  });

  test('accepts a coworker who has been deactivated', async () => {
    await deactivateTestMember(server, coworker);

    const incidentId = await reportIncident({ people: [{ memberId: coworker.id, name: coworker.name }] });

    expect((await getIncident(incidentId)).people).toHaveLength(1);
  });

  test('answers 404 for a member of another site', async () => {
    const people = [{ memberId: fixture.otherSiteStaff.id, name: 'Priya' }];

    await expect(reportIncident({ people })).rejects.toMatchObject({ status: 404 });
  });

  test.each([
    [{ description: ' ' }, { description: 'required' }],
    [{ occurredAt: addMinutes(TEST_NOW, 1) }, { occurredAt: 'time_in_future' }],
  ])('rejects %o', async (values, fields) => {
    await expect(reportIncident(values)).rejects.toMatchObject({ status: 400, fields });
  });

  test.each(['manager', 'owner'])('notifies the %s without injury details', async (role) => {
    const refId = await reportIncident();

    expect(await listNotifications(server, fixture[role])).toEqual([
      { kind: 'incidents', refType: 'incident', refId, title: 'New incident report at Riverside' },
    ]);
  });

  test.each(['coworker', 'otherSiteManager'])('does not notify the %s', async (memberKey) => {
    await reportIncident();

    expect(await listNotifications(server, fixture[memberKey])).toEqual([]);
  });
});

describe('visibility', () => {
  test.each(['staff', 'manager', 'owner'])('the %s lists the report', async (memberKey) => {
    const incidentId = await reportIncident();

    expect(await listIncidentIds(fixture[memberKey])).toEqual([incidentId]);
  });

  test.each(['coworker', 'otherSiteManager'])('the %s does not list the report', async (memberKey) => {
    await reportIncident();

    expect(await listIncidentIds(fixture[memberKey])).toEqual([]);
  });

  test('answers 404 to a coworker whom the report names', async () => {
    const incidentId = await reportIncident({ people: [{ memberId: coworker.id, name: coworker.name }] });

    await expect(coworker.call(getIncidentEndpoint, { incidentId })).rejects.toMatchObject({ status: 404 });
  });
});

describe('status', () => {
  let incidentId;
  const setStatus = (status, note = '') => manager.call(setIncidentStatusEndpoint, { incidentId, status, note });

  beforeEach(async () => {
    incidentId = await reportIncident();
  });

  test('keeps each change and its note in the timeline', async () => {
    await setStatus('reviewed', 'Mats ordered.');
    await setStatus('closed', 'Mats installed.');

    expect((await getIncident(incidentId)).timeline).toMatchObject([
      { kind: 'new', member: { id: staff.id } },
      { kind: 'reviewed', member: { id: manager.id }, note: 'Mats ordered.' },
      { kind: 'closed', member: { id: manager.id }, note: 'Mats installed.' },
    ]);
  });

  test('notifies the reporter', async () => {
    await setStatus('closed');

    expect(await listNotifications(server, staff)).toMatchObject([{ title: 'Your incident report was closed' }]);
  });

  test('tells the reporter that a closed report was reopened', async () => {
    await setStatus('closed');

    await setStatus('reviewed');

    const titles = (await listNotifications(server, staff)).map(({ title }) => title);
    expect(titles).toContain('Your incident report was reopened');
  });

  test('a repeated status without a note adds no event', async () => {
    await setStatus('closed');

    await setStatus('closed');

    expect((await getIncident(incidentId)).timeline).toHaveLength(2);
  });

  test('stage=open omits a closed report', async () => {
    await setStatus('closed');

    expect(await listIncidentIds(manager, { stage: 'open' })).toEqual([]);
  });

  test('a closed report can be reopened', async () => {
    await setStatus('closed');
    await setStatus('reviewed');

    expect(await listIncidentIds(manager, { stage: 'open' })).toEqual([incidentId]);
  });
});
