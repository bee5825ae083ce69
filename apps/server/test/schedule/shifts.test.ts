import { randomUUID } from 'node:crypto';
import {
  createShiftEndpoint,
  deleteShiftEndpoint,
  getShiftEndpoint,
  listUpcomingShiftsEndpoint,
  publishShiftsEndpoint,
  updateShiftEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestMember, createWorkspaceFixture, listNotifications } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { listNotificationTitles } from './notification-titles';
import {
  buildShiftInput,
  createDraftShift,
  createPublishedShift,
  getTeamSchedule,
  listOwnShifts,
} from './schedule-factories';

const server = await startSuiteServer();
let fixture, staff, coworker, manager;

beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ staff, coworker, manager } = fixture);
});

describe('times', () => {
  test('a shift on Jun 5 from 22:00 to 06:00 ends on Jun 6', async () => {
    const input = await createDraftShift(fixture, { date: '2026-06-05', startTime: '22:00', endTime: '06:00' });

    expect((await manager.call(getShiftEndpoint, input)).end).toBe('2026-06-06T11:00:00.000Z');
  });

  test('a start time is read in the workspace timezone, whatever the offset of the phone', async () => {
    const input = buildShiftInput(fixture, { date: '2026-07-06', startTime: '08:00' });

    await manager.call(createShiftEndpoint, input, { deviceTime: '2026-07-14T10:00:00-04:00' });

    expect(await manager.call(getShiftEndpoint, input)).toMatchObject({
      start: '2026-07-06T13:00:00.000Z',
      startTime: '08:00',
    });
  });

  test('the week after Dec 21 holds Dec 28 to Jan 3', async () => {
    for (const date of ['2026-12-27', '2026-12-28', '2027-01-03', '2027-01-04']) {
      await createPublishedShift(fixture, { date, startTime: '22:00', endTime: '06:00' });
    }

    expect((await listOwnShifts(staff, '2026-12-28')).map(({ date }) => date)).toEqual(['2026-12-28', '2027-01-03']);
  });

  test('refuses a shift that lies within the hour that daylight saving skips', async () => {
    const creation = createDraftShift(fixture, { date: '2026-03-08', startTime: '02:30', endTime: '03:00' });

    await expect(creation).rejects.toMatchObject({ status: 400, code: 'shift_time_skipped' });
  });

  test.each([{ date: '2026-02-30' }, { startTime: '24:00' }, { position: '  ' }, { position: 'a\0' }])(
    'refuses %o',
    async (values) => {
      await expect(createDraftShift(fixture, values)).rejects.toMatchObject({ status: 400 });
    },
  );
});

describe('assignment', () => {
  test('refuses an overlap with the member’s shift at another site', async () => {
    const sites = [fixture.site, fixture.otherSite];
    const member = await createTestMember(server, fixture.workspace.id, { name: 'Kim Walsh', sites });
    await createDraftShift(fixture, { memberId: member.id, siteId: fixture.otherSite.id });

    const creation = createDraftShift(fixture, { memberId: member.id, startTime: '14:00', endTime: '20:00' });

    await expect(creation).rejects.toMatchObject({ status: 409, code: 'shift_overlap' });
  });

  test('accepts a shift that starts when the previous one ends', async () => {
    await createDraftShift(fixture);
    await createDraftShift(fixture, { startTime: '15:00', endTime: '20:00' });

    expect((await getTeamSchedule(fixture)).shifts).toHaveLength(2);
  });

  test('stores one of two overlapping shifts that are created concurrently', async () => {
    const results = await Promise.allSettled([createDraftShift(fixture), createDraftShift(fixture)]);

    expect(results.map((result) => result.reason?.code ?? 'created').sort()).toEqual(['created', 'shift_overlap']);
  });

  test('refuses an edit that causes an overlap', async () => {
    await createDraftShift(fixture);
    const input = await createDraftShift(fixture, { memberId: coworker.id });

    const update = manager.call(updateShiftEndpoint, { ...input, memberId: staff.id });

    await expect(update).rejects.toMatchObject({ code: 'shift_overlap' });
  });

  test('answers 404 for a member of another site', async () => {
    await expect(createDraftShift(fixture, { memberId: fixture.otherSiteStaff.id })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('refuses a shift at an archived site', async () => {
    await server.database
      .updateTable('sites')
      .set({ archivedAt: '2026-07-01' })
      .where('id', '=', fixture.site.id)
      .execute();

    await expect(createDraftShift(fixture)).rejects.toMatchObject({ code: 'shift_site_archived' });
  });
});

describe('drafts', () => {
  test('are absent from the member’s week', async () => {
    await createDraftShift(fixture);

    expect(await listOwnShifts(staff)).toEqual([]);
  });

  test('are absent from Home, also for a manager', async () => {
    await createDraftShift(fixture, { memberId: manager.id });

    expect(await manager.call(listUpcomingShiftsEndpoint, {})).toEqual({ shifts: [] });
  });

  test('answer 404 to staff', async () => {
    const input = await createDraftShift(fixture);

    await expect(staff.call(getShiftEndpoint, input)).rejects.toMatchObject({ status: 404 });
  });

  test('notify nobody when they are created, changed and removed', async () => {
    const input = await createDraftShift(fixture);
    await manager.call(updateShiftEndpoint, { ...input, endTime: '16:00' });
    await manager.call(deleteShiftEndpoint, input);

    expect(await listNotifications(server, staff)).toEqual([]);
  });
});

describe('publishing', () => {
  test('sends one notification to a member with several shifts and an open shift to see', async () => {
    await createDraftShift(fixture, { date: '2026-07-16' });
    await createDraftShift(fixture, { memberId: null });
    await createPublishedShift(fixture);

    expect(await listNotifications(server, staff)).toEqual([
      {
        kind: 'schedule',
        refType: 'schedule_week',
        refId: '2026-07-13',
        title: 'Your schedule for Jul 13 – 19 is ready',
      },
    ]);
  });

  test('tells staff with no shift about open shifts', async () => {
    await createPublishedShift(fixture, { memberId: null });

    expect(await listNotificationTitles(server, coworker)).toEqual(['There are open shifts for Jul 13 – 19']);
  });

  test('a second time sends nothing', async () => {
    await manager.call(publishShiftsEndpoint, await createPublishedShift(fixture));

    expect(await listNotifications(server, staff)).toHaveLength(1);
  });

  test('leaves the drafts of another week hidden', async () => {
    await createDraftShift(fixture, { date: '2026-07-20' });
    await createPublishedShift(fixture);

    expect(await listOwnShifts(staff, '2026-07-20')).toEqual([]);
  });

  test('notifies in the member’s language', async () => {
    const options = { name: 'María Peña', sites: [fixture.site], language: 'es' };
    const member = await createTestMember(server, fixture.workspace.id, options);

    await createPublishedShift(fixture, { memberId: member.id });

    expect(await listNotificationTitles(server, member)).toEqual(['Tu horario del 13 – 19 jul está listo']);
  });
});

describe('a published shift', () => {
  let input;

  beforeEach(async () => {
    input = await createPublishedShift(fixture);
  });

  test('notifies its member of new times', async () => {
    await manager.call(updateShiftEndpoint, { ...input, endTime: '16:00' });

    expect(await listNotificationTitles(server, staff)).toContain(
      'Your shift changed: Sat, Jul 18 · 7:00 AM – 4:00 PM',
    );
  });

  test('notifies nobody when it is saved unchanged', async () => {
    await manager.call(updateShiftEndpoint, input);

    expect(await listNotifications(server, staff)).toHaveLength(1);
  });

  test('notifies both members of a reassignment', async () => {
    await manager.call(updateShiftEndpoint, { ...input, memberId: coworker.id });

    expect(await listNotificationTitles(server, staff)).toContainEqual(
      expect.stringMatching(/^Your shift was removed/),
    );
    expect(await listNotificationTitles(server, coworker)).toEqual([expect.stringMatching(/^You have a new shift/)]);
  });

  test('notifies the other staff when it becomes open', async () => {
    await manager.call(updateShiftEndpoint, { ...input, memberId: null });

    expect(await listNotificationTitles(server, coworker)).toEqual([expect.stringMatching(/^Open shift/)]);
  });

  test('notifies its member of its removal', async () => {
    await manager.call(deleteShiftEndpoint, input);

    expect(await listNotificationTitles(server, staff)).toContainEqual(
      expect.stringMatching(/^Your shift was removed/),
    );
  });

  test('lists only the published, overlapping shifts of its site as coworkers', async () => {
    await createPublishedShift(fixture, { memberId: coworker.id, startTime: '12:00', endTime: '20:00' });
    await createPublishedShift(fixture, { memberId: manager.id, startTime: '15:00', endTime: '20:00' });
    await createPublishedShift(fixture, { memberId: fixture.otherSiteStaff.id, siteId: fixture.otherSite.id });
    await createDraftShift(fixture, { memberId: fixture.technician.id });

    const [shift] = await listOwnShifts(staff);

    expect(shift.coworkerShifts.map(({ member }) => member.name)).toEqual(['Luis Ortega']);
  });

  test('is listed for Home', async () => {
    expect((await staff.call(listUpcomingShiftsEndpoint, {})).shifts).toMatchObject([{ id: input.shiftId }]);
  });
});

test('an edit of a removed shift answers 404', async () => {
  const update = manager.call(updateShiftEndpoint, buildShiftInput(fixture, { shiftId: randomUUID() }));

  await expect(update).rejects.toMatchObject({ status: 404 });
});
