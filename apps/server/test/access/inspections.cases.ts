import { randomUUID } from 'node:crypto';
import * as domain from '@car-wash/domain';
import {
  createTestInspectionTemplate,
  GUARD_ITEM,
  SAFETY_TEMPLATE,
  startTestInspection,
} from '../inspections/inspection-factories';
import { defineAccessCase } from './access-case';

async function arrangeSiteQuery({ staff, site }) {
  return { caller: staff, input: { siteId: site.id } };
}

async function arrangeInspection(fixture) {
  const { inspectionId } = await startTestInspection(fixture, ['fail', 'pass', 'pass']);
  const result = { itemId: GUARD_ITEM.id, outcome: 'fail' as const, note: '', photoKeys: [] };
  return { caller: fixture.staff, input: { inspectionId, taskId: randomUUID(), ...result } };
}

async function arrangeTemplate(fixture) {
  const templateId = await createTestInspectionTemplate(fixture);
  return { caller: fixture.manager, input: { templateId, ...SAFETY_TEMPLATE } };
}

export const accessCases = [
  defineAccessCase(domain.getSiteInspectionsEndpoint, 'site', arrangeSiteQuery),
  defineAccessCase(domain.listInspectionsEndpoint, 'site', arrangeSiteQuery),
  defineAccessCase(domain.getInspectionEndpoint, 'site', arrangeInspection),
  defineAccessCase(domain.saveInspectionResultEndpoint, 'site', arrangeInspection),
  defineAccessCase(domain.completeInspectionEndpoint, 'site', arrangeInspection),
  defineAccessCase(domain.discardInspectionEndpoint, 'site', arrangeInspection),
  defineAccessCase(domain.createInspectionTaskEndpoint, 'site', arrangeInspection),
  defineAccessCase(domain.updateInspectionTemplateEndpoint, 'workspace', arrangeTemplate),
  defineAccessCase(domain.archiveInspectionTemplateEndpoint, 'workspace', arrangeTemplate),
  defineAccessCase(domain.startInspectionEndpoint, 'site', async (fixture) => ({
    caller: fixture.staff,
    input: {
      inspectionId: randomUUID(),
      siteId: fixture.site.id,
      templateId: await createTestInspectionTemplate(fixture),
    },
  })),
  defineAccessCase(domain.createInspectionTemplateEndpoint, 'caller', async ({ manager }) => ({
    caller: manager,
    input: { templateId: randomUUID(), ...SAFETY_TEMPLATE },
  })),
];
