import { randomUUID } from 'node:crypto';
import {
  createInspectionTemplateEndpoint,
  saveInspectionResultEndpoint,
  startInspectionEndpoint,
  type InspectionOutcome,
} from '@car-wash/domain';
import type { WorkspaceFixture } from '../support/factories';

export const GUARD_ITEM = { id: randomUUID(), label: 'Guards are in place' };
export const EYEWASH_ITEM = { id: randomUUID(), label: 'Eyewash station works' };
export const LABEL_ITEM = { id: randomUUID(), label: 'Chemical drums are labeled' };
export const SAFETY_TEMPLATE = { title: 'Safety walk', items: [GUARD_ITEM, EYEWASH_ITEM, LABEL_ITEM] };

export async function createTestInspectionTemplate(fixture: WorkspaceFixture): Promise<string> {
  const templateId = randomUUID();
  await fixture.manager.call(createInspectionTemplateEndpoint, { templateId, ...SAFETY_TEMPLATE });
  return templateId;
}

/** Starts an inspection as `fixture.staff`, and marks its first items with `outcomes`. */
export async function startTestInspection(
  fixture: WorkspaceFixture,
  outcomes: InspectionOutcome[] = [],
): Promise<{ inspectionId: string; templateId: string }> {
  const inspectionId = randomUUID();
  const templateId = await createTestInspectionTemplate(fixture);
  await fixture.staff.call(startInspectionEndpoint, { inspectionId, templateId, siteId: fixture.site.id });
  for (const [index, item] of SAFETY_TEMPLATE.items.entries()) {
    const outcome = outcomes[index];
    if (!outcome) break;
    await fixture.staff.call(saveInspectionResultEndpoint, {
      inspectionId,
      itemId: item.id,
      outcome,
      note: '',
      photoKeys: [],
    });
  }
  return { inspectionId, templateId };
}
