import {
  getChecklistRunEndpoint,
  getChecklistRunState,
  listChecklistReadingsEndpoint,
  listChecklistRunsEndpoint,
  saveChecklistAnswerEndpoint,
  submitChecklistRunEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { advanceChecklistRunsJob } from '../../src/features/checklists/jobs';
import { createWorkspaceFixture, getTestInstant, listNotifications, TEST_TIMEZONE } from '../support/factories';
import { createUploadedPhoto } from '../support/photos';
import { startSuiteServer } from '../support/suite-server';
import { createTestChecklist, PHOTO_ITEM, READING_ITEM, TICK_ITEM } from './checklist-factories';

const server = await startSuiteServer();
let fixture;
let address;
beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  const items = [{ ...TICK_ITEM, isRequired: false }, READING_ITEM, { ...PHOTO_ITEM, isRequired: false }];
  address = { templateId: (await createTestChecklist(fixture, { items })).templateId, date: '2026-07-14' };
});

const getRun = (date = address.date) => fixture.manager.call(getChecklistRunEndpoint, { ...address, date });
const getRunState = async () => getChecklistRunState(await getRun(), server.clock.getNow(), TEST_TIMEZONE);
const submitRun = (options = {}) => fixture.staff.call(submitChecklistRunEndpoint, address, options);
const saveAnswer = (member, item, change, options = {}) =>
  member.call(saveChecklistAnswerEndpoint, { ...address, itemId: item.id, value: null, ...change }, options);
const saveReading = (value, date = address.date) => saveAnswer(fixture.staff, READING_ITEM, { value, date });

describe('answers', () => {
  test('two members’ concurrent answers keep their own author and time', async () => {
    const occurredAt = getTestInstant('2026-07-14 06:41');

    await Promise.all([saveAnswer(fixture.coworker, TICK_ITEM, { value: true }, { occurredAt }), saveReading(4)]);

    expect((await getRun()).answers).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ value: true, authorName: 'Luis Ortega', answeredAt: occurredAt }),
        expect.objectContaining({ value: 4, authorName: 'Ana Ruiz' }),
      ]),
    );
  });

  test('a correction from a phone whose clock is behind replaces the reading', async () => {
    await saveReading(4);
    server.clock.setNow(getTestInstant('2026-07-14 09:01'));
    const deviceTime = getTestInstant('2026-07-14 08:50');

    await saveAnswer(fixture.coworker, READING_ITEM, { value: 6 }, { occurredAt: deviceTime, deviceTime });

    expect((await getRun()).answers).toMatchObject([{ value: 6 }]);
  });

  test('an answer that arrives before the job generates the run', async () => {
    server.clock.setNow(getTestInstant('2026-07-15 06:00'));

    await saveReading(4, '2026-07-15');

    expect(await getRun('2026-07-15')).toMatchObject({ status: 'in_progress', answers: [{ value: 4 }] });
  });

  test('today’s run is readable before the job has run', async () => {
    server.clock.setNow(getTestInstant('2026-07-15 00:01'));

    expect(await getRun('2026-07-15')).toMatchObject({ status: 'pending', answers: [] });
  });

  test.each(['2026-07-13', '2026-07-15'])('an answer for the unscheduled date %s is refused', async (date) => {
    await expect(saveReading(4, date)).rejects.toMatchObject({ code: 'checklist_not_scheduled' });
  });

  test('a removed photo is detached', async () => {
    const key = await createUploadedPhoto(server, fixture.staff, 'checklist');
    await saveAnswer(fixture.staff, PHOTO_ITEM, { addedPhotoKeys: [key] });

    await saveAnswer(fixture.staff, PHOTO_ITEM, { removedPhotoKeys: [key] });

    const file = await server.database.selectFrom('mediaFiles').selectAll().where('key', '=', key).executeTakeFirst();
    expect(file.attachedToId).toBeNull();
  });

  test('a coworker’s upload is refused', async () => {
    const key = await createUploadedPhoto(server, fixture.coworker, 'checklist');

    await expect(saveAnswer(fixture.staff, PHOTO_ITEM, { addedPhotoKeys: [key] })).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('readings', () => {
  test('one outside its range notifies the manager', async () => {
    await saveReading(34);

    expect(await listNotifications(server, fixture.manager)).toMatchObject([
      { title: 'Out of range at Riverside. Spot-free rinse TDS: 34 ppm' },
    ]);
  });

  test('one inside its range notifies nobody', async () => {
    await saveReading(20);

    expect(await listNotifications(server, fixture.manager)).toEqual([]);
  });

  test('the series covers the last 30 days', async () => {
    server.clock.setNow(getTestInstant('2026-08-13 09:00'));
    await saveReading(1, '2026-07-14');
    await saveReading(0, '2026-07-15');
    await saveReading(34, '2026-08-13');

    const { series } = await fixture.manager.call(listChecklistReadingsEndpoint, { siteId: fixture.site.id });

    expect(series).toMatchObject([
      {
        item: READING_ITEM,
        readings: [
          { date: '2026-07-15', value: 0 },
          { date: '2026-08-13', value: 34 },
        ],
      },
    ]);
  });
});

describe('submission', () => {
  test('is refused while a required item is missing', async () => {
    await expect(submitRun()).rejects.toMatchObject({ code: 'checklist_incomplete' });
  });

  test.each([0, 34])('is accepted with the reading %d', async (value) => {
    await saveReading(value);

    await submitRun();

    expect(await getRun()).toMatchObject({ status: 'submitted', submitterName: 'Ana Ruiz' });
  });

  test.each([
    ['2026-07-14 23:58', 'submitted'],
    ['2026-07-15 00:10', 'late'],
  ])('made at %s and received after the run was missed is %s', async (localDateTime, expectedState) => {
    server.clock.setNow(getTestInstant('2026-07-15 06:00'));
    await server.runWorkspaceJob(advanceChecklistRunsJob);
    await saveReading(4);

    await submitRun({ occurredAt: getTestInstant(localDateTime) });

    expect(await getRunState()).toBe(expectedState);
  });
});

describe('history', () => {
  const listRuns = (input = {}) =>
    fixture.manager.call(listChecklistRunsEndpoint, { siteId: fixture.site.id, ...input });

  test('counts done and out-of-range items', async () => {
    await saveReading(34);
    await saveAnswer(fixture.staff, TICK_ITEM, { value: false });

    expect((await listRuns()).items).toMatchObject([{ itemCount: 3, doneCount: 1, outOfRangeCount: 1 }]);
  });

  test('the second page continues the first', async () => {
    server.clock.setNow(getTestInstant('2026-09-03 09:00'));
    await saveReading(4, '2026-09-03');

    const secondPage = await listRuns({ cursor: (await listRuns()).nextCursor });

    expect(secondPage.items.map((run) => run.date)).toEqual(['2026-07-15', '2026-07-14']);
  });

  test('starts at endDate', async () => {
    server.clock.setNow(getTestInstant('2026-07-16 09:00'));
    await saveReading(4, '2026-07-16');

    expect((await listRuns({ endDate: '2026-07-14' })).items).toMatchObject([{ date: '2026-07-14' }]);
  });
});
