import { existsSync } from 'node:fs';
import { join } from 'node:path';
import * as domain from '@car-wash/domain';
import { describe, expect, test } from 'vitest';
import { ROUTES } from '../../src/features';
import { getThumbnailKey } from '../../src/media/signed-urls';
import { createWorkspaceFixture, listNotifications } from '../support/factories';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import { createMemberData, PAYROLL_ID, PERSONAL_VALUES } from './member-data';
import { deleteTestMember, findTablesContaining } from './support';

const server = await startSuiteServer();
server.clock.setNow(TEST_NOW);
const fixture = await createWorkspaceFixture(server);
const { owner, manager, staff, coworker, site } = fixture;
const data = await createMemberData(server, fixture);
const personalValues = { ...PERSONAL_VALUES, email: staff.email };

const tablesBeforeDeletion = {};
for (const [name, value] of Object.entries(personalValues)) {
  tablesBeforeDeletion[name] = await findTablesContaining(server, value);
}
const requestId = await deleteTestMember(server, owner, staff);
await server.runDueJobs();

const isOnDisk = (key) => existsSync(join(server.mediaDirectory, key));

describe('a deleted member who had data in every feature', () => {
  test.each(Object.keys(personalValues))('has their %s in no table', async (name) => {
    expect(tablesBeforeDeletion[name]).not.toEqual([]);
    expect(await findTablesContaining(server, personalValues[name])).toEqual([]);
  });

  test('has their name only in the member row and in incident reports', async () => {
    expect(await findTablesContaining(server, staff.name)).toEqual(['public.incidents', 'public.members']);
  });

  test('is referenced only by the retained records and the follow-up job', async () => {
    expect(await findTablesContaining(server, staff.id)).toEqual([
      'graphile_worker._private_jobs',
      'public.channels',
      'public.checklist_answers',
      'public.checklist_runs',
      'public.claims',
      'public.deletion_requests',
      'public.incidents',
      'public.inspections',
      'public.media_files',
      'public.members',
      'public.messages',
      'public.punch_conflicts',
      'public.shifts',
      'public.swap_requests',
      'public.tasks',
      'public.time_entries',
      'public.work_orders',
    ]);
  });

  test.each(['profilePhotoKey', 'messagePhotoKey', 'reportedPhotoKey', 'unattachedPhotoKey'])(
    'has the file of %s and its thumbnail off the disk',
    (name) => {
      expect([data[name], getThumbnailKey(data[name])].filter(isOnDisk)).toEqual([]);
    },
  );

  test('keeps the photo of their incident report on the disk', () => {
    expect(isOnDisk(data.incidentPhotoKey)).toBe(true);
  });

  test('receives none of the pushes that were queued', () => {
    expect(server.pushSender.sentMessages).toEqual([]);
  });

  test('keeps their hours, name and payroll id in the payroll export', async () => {
    const file = await owner.call(domain.exportPayrollEndpoint, { date: data.workDate, fileKind: 'detail' });

    const row = Buffer.from(file.base64, 'base64').toString().split('\n')[1];

    expect(row.split(',')).toEqual(expect.arrayContaining([staff.name, PAYROLL_ID, data.workDate]));
  });

  test('leaves the other participant’s direct messages', async () => {
    const { items } = await coworker.call(domain.listMessagesEndpoint, { channelId: data.directChannelId });

    expect(items.map(({ text }) => text)).toEqual(['Sure, on Friday', '']);
  });

  test('leaves their future shift as an open shift', async () => {
    const shift = server.database.selectFrom('shifts').select('memberId').where('id', '=', data.shiftId);

    expect(await shift.executeTakeFirst()).toEqual({ memberId: null });
  });

  test('leaves no pending swap', async () => {
    expect(await server.database.selectFrom('swapRequests').select('status').execute()).toEqual([
      { status: 'expired' },
    ]);
  });

  test('leaves no notification about the report of their message', async () => {
    const refTypes = (await listNotifications(server, manager)).map(({ refType }) => refType);

    expect(refTypes).not.toContain('message_report');
  });
});

describe('the queries that can refer to a deleted member', () => {
  const input = { ...data, ...data.run, requestId, siteId: site.id, memberId: staff.id };
  const inputs = [
    input,
    { ...input, channelId: data.channelId, status: 'completed', state: 'current' },
    { ...input, status: 'published', state: 'pending' },
  ];
  const queries = ROUTES.map(({ endpoint }) => endpoint).filter(({ kind }) => kind === 'query');
  const cases = queries.flatMap((endpoint) => {
    const parsedInput = inputs.map((candidate) => endpoint.input.safeParse(candidate).data).find(Boolean);
    return parsedInput ? [{ endpoint, parsedInput }] : [];
  });

  test.each(cases)('$endpoint.name answers with a valid response', async ({ endpoint, parsedInput }) => {
    const response = await owner.call(endpoint, parsedInput);

    expect(endpoint.response.safeParse(response).error).toBeUndefined();
  });
});
