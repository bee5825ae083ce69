import { addDays, convertLocalTimeToInstant, getLocalDate, type Workspace } from '@car-wash/domain';
import {
  createTestMember,
  createTestSite,
  createTestUser,
  createTestWorkspace,
  type TestMember,
  type TestSite,
} from '../../apps/server/test/support/factories';
import type { LocalServer } from '../../apps/server/test/support/local-server';
import {
  DEMO_PEOPLE,
  DEMO_SITES,
  DEMO_TIMEZONE,
  getDemoEmail,
  NO_MEMBERSHIP_EMAIL,
  type DemoPerson,
  type DemoPersonKey,
  type DemoSiteKey,
} from './demo-team';

/** Demo data goes through the API: set `server.clock` to the time of the event, then call as the member. */
export interface DemoContext {
  server: LocalServer;
  workspace: Workspace;
  sites: Record<DemoSiteKey, TestSite>;
  members: Record<DemoPersonKey, TestMember>;
  /** The time at which seeding started. It can be any hour of any weekday. */
  now: string;
  /** Returns the workspace date `dayOffset` days from today. */
  getDate(dayOffset: number): string;
  /** Returns the instant of a wall-clock `time` on the date `dayOffset` days from today. */
  getInstant(dayOffset: number, time: string): string;
}

export async function createDemoContext(server: LocalServer): Promise<DemoContext> {
  const now = server.clock.getNow();
  const workspace = await createTestWorkspace(server, { name: 'Blue Wave Car Wash (demo)', timezone: DEMO_TIMEZONE });
  const sites = {
    riverside: await createTestSite(server, workspace.id, DEMO_SITES.riverside),
    oakStreet: await createTestSite(server, workspace.id, DEMO_SITES.oakStreet),
  };

  const members: Record<string, TestMember> = {};
  for (const [index, [personKey, { siteKeys, ...person }]] of Object.entries<DemoPerson>(DEMO_PEOPLE).entries()) {
    members[personKey] = await createTestMember(server, workspace.id, {
      ...person,
      email: getDemoEmail(personKey),
      phone: `(512) 555-01${String(index + 10)}`,
      sites: siteKeys.map((siteKey) => sites[siteKey]),
    });
  }
  await createTestUser(server, NO_MEMBERSHIP_EMAIL);

  const getDate = (dayOffset: number): string => addDays(getLocalDate(now, DEMO_TIMEZONE), dayOffset);
  return {
    server,
    workspace,
    sites,
    members: members as DemoContext['members'],
    now,
    getDate,
    getInstant: (dayOffset, time) => convertLocalTimeToInstant(getDate(dayOffset), time, DEMO_TIMEZONE),
  };
}
