import { randomUUID } from 'node:crypto';
import {
  completeSetupEndpoint,
  createSiteEndpoint,
  getMembershipEndpoint,
  getMemberTimesheetEndpoint,
  listManagedSitesEndpoint,
  setSiteArchivedEndpoint,
  updateSiteEndpoint,
  updateWorkspaceEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createWorkspaceFixture, deactivateTestMember } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { punchDay } from '../support/time-entries';
import { recordEvents } from './support';

const server = await startSuiteServer();
let workspace, owner, staff, site, otherSite, siteInput;

beforeEach(async () => {
  ({ workspace, owner, staff, site, otherSite } = await createWorkspaceFixture(server, { isSetupComplete: false }));
  siteInput = { siteId: randomUUID(), name: 'Lakeline', position: { lat: 30.47, lng: -97.8 }, clockRadiusM: 150 };
});

const getMembership = (member) => member.call(getMembershipEndpoint, {});
const listSites = async () => (await owner.call(listManagedSitesEndpoint, {})).sites;
const archiveSite = ({ id }, isArchived = true) => owner.call(setSiteArchivedEndpoint, { siteId: id, isArchived });

describe('workspace', () => {
  const settings = { name: 'Suds & Co', timezone: 'America/Denver', payPeriodStartDay: 0 };

  test('updateWorkspace applies to every member', async () => {
    await owner.call(updateWorkspaceEndpoint, settings);

    expect((await getMembership(staff)).workspace).toMatchObject(settings);
  });

  test('updateWorkspace refuses an unknown timezone', async () => {
    await expect(owner.call(updateWorkspaceEndpoint, { ...settings, timezone: 'Texas' })).rejects.toMatchObject({
      fields: { timezone: 'invalid_timezone' },
    });
  });

  test('completeSetup sets isSetupComplete', async () => {
    await owner.call(completeSetupEndpoint, {});

    expect((await getMembership(owner)).workspace.isSetupComplete).toBe(true);
  });
});

describe('sites', () => {
  test('createSite adds a site that the owner reaches', async () => {
    await owner.call(createSiteEndpoint, siteInput);

    const expectedSite = { id: siteInput.siteId, name: 'Lakeline', lat: 30.47, lng: -97.8, clockRadiusM: 150 };
    expect((await getMembership(owner)).sites).toContainEqual({ ...expectedSite, isArchived: false });
  });

  test('createSite publishes an access change for the owners', async () => {
    const events = recordEvents(server, workspace);

    await owner.call(createSiteEndpoint, siteInput);

    await vi.waitFor(() =>
      expect(events).toContainEqual({
        type: 'access_changed',
        workspaceId: workspace.id,
        audience: { minimumRole: 'owner' },
      }),
    );
  });

  test('createSite refuses an existing name in another letter case', async () => {
    await expect(owner.call(createSiteEndpoint, { ...siteInput, name: ' riverside ' })).rejects.toMatchObject({
      fields: { name: 'site_name_taken' },
    });
  });

  test.each([24, 5001, 150.5])('createSite refuses clockRadiusM=%s', async (clockRadiusM) => {
    await expect(owner.call(createSiteEndpoint, { ...siteInput, clockRadiusM })).rejects.toMatchObject({ status: 400 });
  });

  test('updateSite applies to the site’s members', async () => {
    await owner.call(updateSiteEndpoint, { siteId: site.id, name: site.name, position: null, clockRadiusM: 300 });

    expect((await getMembership(staff)).sites).toMatchObject([{ lat: null, lng: null, clockRadiusM: 300 }]);
  });

  test('memberCount excludes deactivated members', async () => {
    await deactivateTestMember(server, staff);

    expect(await listSites()).toMatchObject([
      { name: 'Oak Street', memberCount: 2 },
      { name: 'Riverside', memberCount: 3 },
    ]);
  });
});

describe('archiving', () => {
  test('keeps the site in its members’ memberships', async () => {
    await archiveSite(site);

    expect((await getMembership(staff)).sites).toMatchObject([{ id: site.id, isArchived: true }]);
  });

  test('keeps the site’s time entries on the timesheet', async () => {
    const entryId = await punchDay(staff, site, '2026-07-13');

    await archiveSite(site);

    expect((await owner.call(getMemberTimesheetEndpoint, { memberId: staff.id })).entries).toMatchObject([
      { id: entryId },
    ]);
  });

  test('can be undone', async () => {
    await archiveSite(site);

    await archiveSite(site, false);

    expect((await getMembership(staff)).sites).toMatchObject([{ id: site.id, isArchived: false }]);
  });

  test('refuses the last active site', async () => {
    await archiveSite(otherSite);

    await expect(archiveSite(site)).rejects.toMatchObject({ status: 409, code: 'last_site' });
  });

  test('leaves one active site under concurrent requests', async () => {
    await Promise.allSettled([archiveSite(site), archiveSite(otherSite)]);

    expect((await listSites()).filter(({ isArchived }) => !isArchived)).toHaveLength(1);
  });
});
