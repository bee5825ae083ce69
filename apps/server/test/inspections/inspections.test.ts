import { randomUUID } from 'node:crypto';
import {
  archiveInspectionTemplateEndpoint,
  completeInspectionEndpoint,
  createInspectionTaskEndpoint,
  discardInspectionEndpoint,
  getInspectionEndpoint,
  getSiteInspectionsEndpoint,
  listInspectionsEndpoint,
  listOwnTasksEndpoint,
  saveInspectionResultEndpoint,
  startInspectionEndpoint,
  updateInspectionTemplateEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createWorkspaceFixture, getTestInstant, listNotifications } from '../support/factories';
import { createPhotoKey, createUploadedPhoto } from '../support/photos';
import { startSuiteServer } from '../support/suite-server';
import { createTestInspectionTemplate, GUARD_ITEM, SAFETY_TEMPLATE, startTestInspection } from './inspection-factories';

const server = await startSuiteServer();
let fixture;
beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
});

const getSiteInspections = () => fixture.staff.call(getSiteInspectionsEndpoint, { siteId: fixture.site.id });
const listHistory = async (input = {}) =>
  (await fixture.manager.call(listInspectionsEndpoint, { siteId: fixture.site.id, ...input })).items;
const listOwnTasks = async (member) => (await member.call(listOwnTasksEndpoint, {})).tasks;

function saveResult({ inspectionId }, values = {}, member = fixture.staff) {
  const result = { itemId: GUARD_ITEM.id, outcome: 'fail', note: '', photoKeys: [], ...values };
  return member.call(saveInspectionResultEndpoint, { inspectionId, ...result });
}

function spawnTask({ inspectionId }, member = fixture.staff) {
  return member.call(createInspectionTaskEndpoint, { inspectionId, itemId: GUARD_ITEM.id, taskId: randomUUID() });
}

async function completeTestInspection(outcomes) {
  const inspection = await startTestInspection(fixture, outcomes);
  await fixture.staff.call(completeInspectionEndpoint, inspection);
  return inspection;
}

describe('an unfinished inspection', () => {
  test('can be resumed days later', async () => {
    await startTestInspection(fixture, ['pass']);
    server.clock.setNow(getTestInstant('2026-07-20 09:00'));

    expect((await getSiteInspections()).inspections).toMatchObject([
      { status: 'in_progress', results: [{ outcome: 'pass' }] },
    ]);
  });

  test('keeps its snapshot after a template edit', async () => {
    const { templateId } = await startTestInspection(fixture);

    await fixture.manager.call(updateInspectionTemplateEndpoint, { templateId, title: 'Guards', items: [GUARD_ITEM] });

    expect(await getSiteInspections()).toMatchObject({
      templates: [{ title: 'Guards' }],
      inspections: [SAFETY_TEMPLATE],
    });
  });

  test('started offline is accepted after its template was archived', async () => {
    const templateId = await createTestInspectionTemplate(fixture);
    await fixture.manager.call(archiveInspectionTemplateEndpoint, { templateId });

    await fixture.staff.call(startInspectionEndpoint, {
      inspectionId: randomUUID(),
      templateId,
      siteId: fixture.site.id,
    });

    expect(await getSiteInspections()).toMatchObject({ templates: [], inspections: [{ templateId }] });
  });

  test('accepts results from its inspector only', async () => {
    await expect(saveResult(await startTestInspection(fixture), {}, fixture.manager)).rejects.toMatchObject({
      status: 403,
    });
  });

  test('refuses 11 photos on one item', async () => {
    const photoKeys = Array.from({ length: 11 }, () => createPhotoKey(fixture.staff, 'inspection'));

    await expect(saveResult(await startTestInspection(fixture), { photoKeys })).rejects.toMatchObject({
      fields: { photoKeys: 'too_many' },
    });
  });

  test('leaves the list when discarded', async () => {
    await fixture.staff.call(discardInspectionEndpoint, await startTestInspection(fixture));

    expect((await getSiteInspections()).inspections).toEqual([]);
  });

  test('cannot be completed with an unmarked item', async () => {
    await expect(completeTestInspection(['pass', 'pass'])).rejects.toMatchObject({ code: 'inspection_incomplete' });
  });
});

describe('a completed inspection', () => {
  test.each([
    [['pass', 'fail', 'na'], 50],
    [['na', 'na', 'na'], null],
  ])('with %j has score %s in the history', async (outcomes, score) => {
    await completeTestInspection(outcomes);

    expect(await listHistory()).toMatchObject([{ score, inspectorName: 'Ana Ruiz' }]);
  });

  test('is filtered by template in the history', async () => {
    const { inspectionId, templateId } = await completeTestInspection(['pass', 'pass', 'pass']);
    await completeTestInspection(['pass', 'pass', 'pass']);

    expect(await listHistory({ templateId })).toMatchObject([{ id: inspectionId }]);
  });

  test('with a failed item notifies the manager', async () => {
    await completeTestInspection(['pass', 'pass', 'fail']);

    expect(await listNotifications(server, fixture.manager)).toMatchObject([
      { kind: 'checklists', title: 'Safety walk at Riverside scored 67%' },
    ]);
  });

  test('refuses a new result', async () => {
    const inspection = await completeTestInspection(['pass', 'pass', 'pass']);

    await expect(saveResult(inspection)).rejects.toMatchObject({ code: 'inspection_closed' });
  });
});

describe('a spawned task', () => {
  test('is assigned to the inspector, with the note, the photos and a link back', async () => {
    const inspection = await startTestInspection(fixture);
    const key = await createUploadedPhoto(server, fixture.staff, 'inspection');
    await saveResult(inspection, { note: 'The chain guard is loose', photoKeys: [key] });

    await spawnTask(inspection);

    expect(await listOwnTasks(fixture.staff)).toMatchObject([
      {
        title: GUARD_ITEM.label,
        notes: 'The chain guard is loose',
        sourcePhotos: [{ key }],
        sourceInspectionId: inspection.inspectionId,
      },
    ]);
  });

  test('is linked from the item', async () => {
    const inspection = await startTestInspection(fixture, ['fail']);

    await spawnTask(inspection);

    const [task] = await listOwnTasks(fixture.staff);
    expect((await fixture.staff.call(getInspectionEndpoint, inspection)).results).toMatchObject([{ taskId: task.id }]);
  });

  test('exists once when a manager spawns the same item', async () => {
    const inspection = await startTestInspection(fixture, ['fail']);
    await spawnTask(inspection);

    await spawnTask(inspection, fixture.manager);

    expect(await listOwnTasks(fixture.manager)).toEqual([]);
  });

  test('keeps a photo that the inspector later removes from the item', async () => {
    const inspection = await startTestInspection(fixture);
    const key = await createUploadedPhoto(server, fixture.staff, 'inspection');
    await saveResult(inspection, { photoKeys: [key] });
    await spawnTask(inspection);

    await saveResult(inspection, { photoKeys: [] });

    const file = await server.database.selectFrom('mediaFiles').selectAll().where('key', '=', key).executeTakeFirst();
    expect(file.attachedToId).toBe(inspection.inspectionId);
  });

  test('is refused for a passed item', async () => {
    await expect(spawnTask(await startTestInspection(fixture, ['pass']))).rejects.toMatchObject({
      code: 'inspection_item_not_failed',
    });
  });

  test('is refused to a coworker', async () => {
    await expect(spawnTask(await startTestInspection(fixture, ['fail']), fixture.coworker)).rejects.toMatchObject({
      status: 403,
    });
  });
});
