import {
  archiveChecklistTemplateEndpoint,
  listChecklistRunsEndpoint,
  saveChecklistAnswerEndpoint,
  submitChecklistRunEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { advanceChecklistRunsJob } from '../../src/features/checklists/jobs';
import { createWorkspaceFixture, getTestInstant, listNotifications } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { createTestChecklist, TICK_ITEM } from './checklist-factories';

const server = await startSuiteServer();
let fixture;
beforeEach(async () => {
  await server.database.deleteFrom('workspaces').execute();
  fixture = await createWorkspaceFixture(server);
});

function runJobAt(localDateTime) {
  server.clock.setNow(getTestInstant(localDateTime));
  return server.runWorkspaceJob(advanceChecklistRunsJob);
}

async function getStatusesByDate() {
  const { items } = await fixture.manager.call(listChecklistRunsEndpoint, { siteId: fixture.site.id });
  return Object.fromEntries(items.map((run) => [run.date, run.status]));
}

test('generates runs on matching weekdays only', async () => {
  await createTestChecklist(fixture, { weekdays: [4] });

  await runJobAt('2026-07-15 00:00');
  await runJobAt('2026-07-16 00:00');

  expect(await getStatusesByDate()).toEqual({ '2026-07-16': 'pending' });
});

test('keeps a run pending after midnight UTC', async () => {
  await createTestChecklist(fixture);

  await runJobAt('2026-07-14 23:59');

  expect(await getStatusesByDate()).toEqual({ '2026-07-14': 'pending' });
});

test('marks a started run as missed at midnight', async () => {
  const { templateId } = await createTestChecklist(fixture, { weekdays: [2] });
  await fixture.staff.call(saveChecklistAnswerEndpoint, {
    templateId,
    date: '2026-07-14',
    itemId: TICK_ITEM.id,
    value: true,
  });

  await runJobAt('2026-07-15 00:00');

  expect(await getStatusesByDate()).toEqual({ '2026-07-14': 'missed' });
});

test('notifies the manager of a missed run', async () => {
  const { templateId } = await createTestChecklist(fixture);

  await runJobAt('2026-07-15 00:00');

  expect(await listNotifications(server, fixture.manager)).toEqual([
    {
      kind: 'checklists',
      refType: 'checklist_run',
      refId: `${templateId}/2026-07-14`,
      title: 'Missed at Riverside on Jul 14: Opening checklist',
    },
  ]);
});

test('notifies nobody of a submitted run', async () => {
  const { templateId } = await createTestChecklist(fixture, { items: [{ ...TICK_ITEM, isRequired: false }] });
  await fixture.staff.call(submitChecklistRunEndpoint, { templateId, date: '2026-07-14' });

  await runJobAt('2026-07-15 00:00');

  expect(await listNotifications(server, fixture.manager)).toEqual([]);
});

test('generates no run for an archived template', async () => {
  await fixture.manager.call(archiveChecklistTemplateEndpoint, await createTestChecklist(fixture));

  await runJobAt('2026-07-15 00:00');

  expect(await getStatusesByDate()).toEqual({});
});

test('generates no run for an archived site', async () => {
  await createTestChecklist(fixture, { weekdays: [3] });
  await server.database.updateTable('sites').set({ archivedAt: server.clock.getNow() }).execute();

  await runJobAt('2026-07-15 00:00');

  expect(await getStatusesByDate()).toEqual({});
});

describe.each([
  {
    name: 'the 23-hour day',
    date: '2026-03-08',
    nextDate: '2026-03-09',
    start: '2026-03-08T06:00:00.000Z',
    lastMinute: '2026-03-09T04:59:00.000Z',
    end: '2026-03-09T05:00:00.000Z',
  },
  {
    name: 'the 25-hour day',
    date: '2026-11-01',
    nextDate: '2026-11-02',
    start: '2026-11-01T05:00:00.000Z',
    lastMinute: '2026-11-02T05:59:00.000Z',
    end: '2026-11-02T06:00:00.000Z',
  },
])('$name of daylight saving time', ({ date, nextDate, start, lastMinute, end }) => {
  beforeEach(async () => {
    server.clock.setNow(start);
    await createTestChecklist(fixture);
  });

  test('has one pending run until its last minute', async () => {
    server.clock.setNow(lastMinute);

    await server.runWorkspaceJob(advanceChecklistRunsJob);

    expect(await getStatusesByDate()).toEqual({ [date]: 'pending' });
  });

  test('ends at local midnight', async () => {
    server.clock.setNow(end);

    await server.runWorkspaceJob(advanceChecklistRunsJob);

    expect(await getStatusesByDate()).toEqual({ [date]: 'missed', [nextDate]: 'pending' });
  });
});

describe('repeated job runs', () => {
  beforeEach(async () => {
    await createTestChecklist(fixture);
    await Promise.all([runJobAt('2026-07-15 00:00'), runJobAt('2026-07-15 00:00')]);
    await runJobAt('2026-07-15 00:05');
  });

  test('generate one run per date', async () => {
    const { items } = await fixture.manager.call(listChecklistRunsEndpoint, { siteId: fixture.site.id });

    expect(items.map((run) => run.date)).toEqual(['2026-07-15', '2026-07-14']);
  });

  test('notify once', async () => {
    expect(await listNotifications(server, fixture.manager)).toHaveLength(1);
  });
});

describe('after three days of downtime', () => {
  beforeEach(async () => {
    await createTestChecklist(fixture);
    await runJobAt('2026-07-17 09:00');
    await runJobAt('2026-07-17 09:05');
  });

  test('the skipped days are missed and today is pending', async () => {
    expect(await getStatusesByDate()).toEqual({
      '2026-07-14': 'missed',
      '2026-07-15': 'missed',
      '2026-07-16': 'missed',
      '2026-07-17': 'pending',
    });
  });

  test('the manager has one notification per missed run', async () => {
    const notifications = await listNotifications(server, fixture.manager);

    expect(notifications.map(({ refId }) => refId.split('/')[1]).sort()).toEqual([
      '2026-07-14',
      '2026-07-15',
      '2026-07-16',
    ]);
  });
});
