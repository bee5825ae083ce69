import { randomUUID } from 'node:crypto';
import { createChecklistTemplateEndpoint, type ChecklistItem, type ChecklistTemplateFields } from '@car-wash/domain';
import type { WorkspaceFixture } from '../support/factories';

export function buildChecklistItem(values: Partial<ChecklistItem> = {}): ChecklistItem {
  const defaults = { label: 'Test every emergency stop', isRequired: true, unit: '', min: null, max: null };
  return { id: randomUUID(), type: 'tick', ...defaults, ...values };
}

export const TICK_ITEM = buildChecklistItem();
export const READING_ITEM = buildChecklistItem({
  label: 'Spot-free rinse TDS',
  type: 'number',
  unit: 'ppm',
  min: 0,
  max: 20,
});
export const PHOTO_ITEM = buildChecklistItem({ label: 'Photo of the test wash', type: 'photo' });

export function buildChecklistTemplate(
  fixture: WorkspaceFixture,
  values: Partial<ChecklistTemplateFields> = {},
): ChecklistTemplateFields & { templateId: string } {
  const schedule = { siteId: fixture.site.id, weekdays: [0, 1, 2, 3, 4, 5, 6] };
  return { templateId: randomUUID(), kind: 'opening', name: '', items: [TICK_ITEM], ...schedule, ...values };
}

/** Creates a daily opening template at `fixture.site`, and returns the input that created it. */
export async function createTestChecklist(
  fixture: WorkspaceFixture,
  values: Partial<ChecklistTemplateFields> = {},
): Promise<ChecklistTemplateFields & { templateId: string }> {
  const template = buildChecklistTemplate(fixture, values);
  await fixture.manager.call(createChecklistTemplateEndpoint, template);
  return template;
}
