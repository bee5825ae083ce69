import { randomUUID } from 'node:crypto';
import * as domain from '@car-wash/domain';
import { buildChecklistTemplate, createTestChecklist, TICK_ITEM } from '../checklists/checklist-factories';
import { defineAccessCase } from './access-case';

async function arrangeSiteQuery({ manager, site }) {
  return { caller: manager, input: { siteId: site.id } };
}

async function arrangeRun(fixture, server) {
  const { templateId } = await createTestChecklist(fixture, { items: [{ ...TICK_ITEM, isRequired: false }] });
  const date = domain.getLocalDate(server.clock.getNow(), fixture.workspace.timezone);
  return { caller: fixture.staff, input: { templateId, date, itemId: TICK_ITEM.id, value: true } };
}

async function arrangeTemplate(fixture) {
  return { caller: fixture.manager, input: { ...(await createTestChecklist(fixture)), newTemplateId: randomUUID() } };
}

export const accessCases = [
  defineAccessCase(domain.getSiteChecklistsEndpoint, 'site', arrangeSiteQuery),
  defineAccessCase(domain.listChecklistRunsEndpoint, 'site', arrangeSiteQuery),
  defineAccessCase(domain.listChecklistReadingsEndpoint, 'site', arrangeSiteQuery),
  defineAccessCase(domain.getChecklistRunEndpoint, 'site', arrangeRun),
  defineAccessCase(domain.saveChecklistAnswerEndpoint, 'site', arrangeRun),
  defineAccessCase(domain.submitChecklistRunEndpoint, 'site', arrangeRun),
  defineAccessCase(domain.updateChecklistTemplateEndpoint, 'site', arrangeTemplate),
  defineAccessCase(domain.copyChecklistTemplateEndpoint, 'site', arrangeTemplate),
  defineAccessCase(domain.archiveChecklistTemplateEndpoint, 'site', arrangeTemplate),
  defineAccessCase(domain.createChecklistTemplateEndpoint, 'site', async (fixture) => ({
    caller: fixture.manager,
    input: buildChecklistTemplate(fixture),
  })),
];
