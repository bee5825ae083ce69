import { randomUUID } from 'node:crypto';
import {
  convertLocalTimeToInstant,
  type Coordinates,
  type Language,
  type Role,
  type Workspace,
} from '@car-wash/domain';
import { hashPassword } from '../../src/security/passwords';
import { generateToken, hashToken } from '../../src/security/tokens';
import { createEndpointCaller, type CallEndpoint } from './api-client';
import type { LocalServer } from './local-server';

export const TEST_PASSWORD = 'demo-password';
export const TEST_TIMEZONE = 'America/Chicago';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;
const FAR_FUTURE = '2199-01-01T00:00:00.000Z';
const FAR_PAST = '2020-01-01T00:00:00.000Z';
const testPasswordHash = hashPassword(TEST_PASSWORD);

export interface TestSite extends Coordinates {
  id: string;
  name: string;
  clockRadiusM: number;
}

export interface TestMember {
  id: string;
  userId: string;
  workspaceId: string;
  name: string;
  email: string;
  sessionToken: string;
  call: CallEndpoint;
}

export interface MemberOptions {
  name: string;
  role?: Role;
  sites?: { id: string }[];
  isTechnician?: boolean;
  email?: string;
  language?: Language;
  phone?: string;
}

export interface WorkspaceFixture {
  workspace: Workspace;
  site: TestSite;
  otherSite: TestSite;
  owner: TestMember;
  manager: TestMember;
  staff: TestMember;
  coworker: TestMember;
  technician: TestMember;
  otherSiteManager: TestMember;
  otherSiteStaff: TestMember;
}

/** Converts `2026-07-13 18:30` in `TEST_TIMEZONE` to an instant. */
export function getTestInstant(localDateTime: string): string {
  const [date = '', time = ''] = localDateTime.split(' ');
  return convertLocalTimeToInstant(date, time, TEST_TIMEZONE);
}

export function offsetLocation(origin: Coordinates, { northMeters }: { northMeters: number }): Coordinates {
  return { lat: origin.lat + northMeters / METERS_PER_DEGREE_OF_LATITUDE, lng: origin.lng };
}

export async function createTestWorkspace(server: LocalServer, values: Partial<Workspace> = {}): Promise<Workspace> {
  const defaults = { name: 'Blue Wave Car Wash', timezone: TEST_TIMEZONE, payPeriodStartDay: 1, isSetupComplete: true };
  const workspace = { id: randomUUID(), ...defaults, ...values };
  await server.database
    .insertInto('workspaces')
    .values({ ...workspace, createdAt: FAR_PAST })
    .execute();
  return workspace;
}

export async function createTestSite(
  server: LocalServer,
  workspaceId: string,
  values: Partial<TestSite> & { name: string },
): Promise<TestSite> {
  const site = { id: randomUUID(), lat: 30.2405, lng: -97.7277, clockRadiusM: 200, ...values };
  await server.database
    .insertInto('sites')
    .values({ ...site, workspaceId })
    .execute();
  return site;
}

/** Creates an account with `TEST_PASSWORD`, or returns the existing account of `email`. */
export async function createTestUser(
  server: LocalServer,
  email = `${randomUUID().slice(0, 13)}@example.com`,
): Promise<{ id: string; email: string }> {
  return server.database
    .insertInto('users')
    .values({ id: randomUUID(), email, passwordHash: await testPasswordHash, createdAt: FAR_PAST })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();
}

/** Creates an active member with a session. */
export async function createTestMember(
  server: LocalServer,
  workspaceId: string,
  options: MemberOptions,
): Promise<TestMember> {
  const { database } = server;
  const { sites = [], role = 'staff', email, ...profile } = options;
  const id = randomUUID();
  const user = await createTestUser(server, email);
  const sessionToken = generateToken();

  await database
    .insertInto('members')
    .values({ ...profile, id, workspaceId, userId: user.id, role, createdAt: FAR_PAST, joinedAt: FAR_PAST })
    .execute();
  for (const site of sites)
    await database.insertInto('memberSites').values({ workspaceId, memberId: id, siteId: site.id }).execute();
  await database
    .insertInto('sessions')
    .values({ id: randomUUID(), tokenHash: hashToken(sessionToken), memberId: id, expiresAt: FAR_FUTURE })
    .execute();

  const call = createEndpointCaller(server.app, sessionToken);
  return { id, userId: user.id, workspaceId, name: options.name, email: user.email, sessionToken, call };
}

/** Creates a workspace with two sites and a member of each kind. */
export async function createWorkspaceFixture(
  server: LocalServer,
  values: Partial<Workspace> = {},
): Promise<WorkspaceFixture> {
  const workspace = await createTestWorkspace(server, values);
  const site = await createTestSite(server, workspace.id, { name: 'Riverside' });
  const otherSite = await createTestSite(server, workspace.id, { name: 'Oak Street', lat: 30.3072, lng: -97.756 });
  const addMember = (options: MemberOptions): Promise<TestMember> => createTestMember(server, workspace.id, options);
  return {
    workspace,
    site,
    otherSite,
    owner: await addMember({ name: 'Olivia Grant', role: 'owner' }),
    manager: await addMember({ name: 'Dana Moss', role: 'manager', sites: [site] }),
    staff: await addMember({ name: 'Ana Ruiz', sites: [site] }),
    coworker: await addMember({ name: 'Luis Ortega', sites: [site] }),
    technician: await addMember({ name: 'Theo Banks', sites: [site], isTechnician: true }),
    otherSiteManager: await addMember({ name: 'Marcus Lee', role: 'manager', sites: [otherSite] }),
    otherSiteStaff: await addMember({ name: 'Priya Shah', sites: [otherSite] }),
  };
}

export async function deactivateTestMember(server: LocalServer, member: TestMember): Promise<void> {
  await server.database
    .updateTable('members')
    .set({ deactivatedAt: server.clock.getNow() })
    .where('id', '=', member.id)
    .execute();
}

export function listNotifications(
  server: LocalServer,
  member: { id: string },
): Promise<{ kind: string; refType: string; refId: string; title: string }[]> {
  return server.database
    .selectFrom('notifications')
    .select(['kind', 'refType', 'refId', 'title'])
    .where('memberId', '=', member.id)
    .orderBy('createdAt')
    .execute();
}
