import { randomUUID } from 'node:crypto';
import {
  archiveChecklistTemplateEndpoint,
  copyChecklistTemplateEndpoint,
  getChecklistRunEndpoint,
  getSiteChecklistsEndpoint,
  MAX_CHECKLIST_TEMPLATES_PER_SITE,
  saveChecklistAnswerEndpoint,
  updateChecklistTemplateEndpoint,
} from '@car-wash/domain';
import { beforeEach, expect, test } from 'vitest';
import { createWorkspaceFixture, getTestInstant } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { buildChecklistItem, createTestChecklist, READING_ITEM, TICK_ITEM } from './checklist-factories';

const TODAY = '2026-07-14';
const server = await startSuiteServer();
let fixture;
beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
});

const getChecklists = (site = fixture.site) => fixture.owner.call(getSiteChecklistsEndpoint, { siteId: site.id });
const updateTemplate = (template, changes) =>
  fixture.owner.call(updateChecklistTemplateEndpoint, { ...template, ...changes });
const startRun = ({ templateId }) =>
  fixture.staff.call(saveChecklistAnswerEndpoint, { templateId, date: TODAY, itemId: TICK_ITEM.id, value: true });

test('a template created today has today’s run at once', async () => {
  await createTestChecklist(fixture);

  expect((await getChecklists()).runs).toMatchObject([{ date: TODAY, status: 'pending', items: [TICK_ITEM] }]);
});

test('a started run keeps its snapshot after an edit', async () => {
  const template = await createTestChecklist(fixture);
  await startRun(template);

  await updateTemplate(template, { items: [READING_ITEM] });

  expect((await getChecklists()).runs).toMatchObject([{ items: [TICK_ITEM], answers: [{ value: true }] }]);
});

test('today’s unstarted run follows an edit', async () => {
  await updateTemplate(await createTestChecklist(fixture), { items: [READING_ITEM, TICK_ITEM] });

  expect((await getChecklists()).runs).toMatchObject([{ items: [READING_ITEM, TICK_ITEM] }]);
});

test('a past run that the job had not generated gets the items from before the edit', async () => {
  const template = await createTestChecklist(fixture);
  server.clock.setNow(getTestInstant('2026-07-17 09:00'));

  await updateTemplate(template, { items: [READING_ITEM] });

  const run = await fixture.manager.call(getChecklistRunEndpoint, {
    templateId: template.templateId,
    date: '2026-07-15',
  });
  expect(run.items).toEqual([TICK_ITEM]);
});

test('removing today’s weekday removes the unstarted run', async () => {
  await updateTemplate(await createTestChecklist(fixture), { weekdays: [0] });

  expect((await getChecklists()).runs).toEqual([]);
});

test('changing the site moves the unstarted run', async () => {
  await updateTemplate(await createTestChecklist(fixture), { siteId: fixture.otherSite.id });

  expect((await getChecklists()).runs).toEqual([]);
  expect((await getChecklists(fixture.otherSite)).runs).toHaveLength(1);
});

test('archiving keeps a started run', async () => {
  const template = await createTestChecklist(fixture);
  await startRun(template);

  await fixture.manager.call(archiveChecklistTemplateEndpoint, template);

  expect(await getChecklists()).toMatchObject({ templates: [], runs: [{ status: 'in_progress' }] });
});

test('a copy gives the other site the template and today’s run', async () => {
  const { templateId } = await createTestChecklist(fixture);

  await fixture.owner.call(copyChecklistTemplateEndpoint, {
    templateId,
    newTemplateId: randomUUID(),
    siteId: fixture.otherSite.id,
  });

  expect(await getChecklists(fixture.otherSite)).toMatchObject({
    templates: [{ items: [TICK_ITEM] }],
    runs: [{ date: TODAY }],
  });
});

test.each([copyChecklistTemplateEndpoint, updateChecklistTemplateEndpoint])(
  '$name refuses a site that the manager does not reach',
  async (endpoint) => {
    const input = {
      ...(await createTestChecklist(fixture)),
      newTemplateId: randomUUID(),
      siteId: fixture.otherSite.id,
    };

    await expect(fixture.manager.call(endpoint, input)).rejects.toMatchObject({ status: 404 });
  },
);

test.each([
  ['no item', { items: [] }, { items: 'items_required' }],
  ['201 items', { items: Array.from({ length: 201 }, () => buildChecklistItem()) }, { items: 'too_many' }],
  ['a repeated item id', { items: [TICK_ITEM, TICK_ITEM] }, { items: 'duplicate_item_id' }],
  ['an inverted range', { items: [{ ...READING_ITEM, min: 21 }] }, { 'items.0.max': 'max_below_min' }],
  ['no weekday', { weekdays: [] }, { weekdays: 'weekdays_required' }],
])('refuses a template with %s', async (_description, values, fields) => {
  await expect(createTestChecklist(fixture, values)).rejects.toMatchObject({ status: 400, fields });
});

test('refuses a template above the site’s limit', async () => {
  for (let index = 0; index < MAX_CHECKLIST_TEMPLATES_PER_SITE; index++) await createTestChecklist(fixture);

  await expect(createTestChecklist(fixture)).rejects.toMatchObject({ code: 'checklist_template_limit' });
});
