import { randomUUID } from 'node:crypto';
import {
  completeInspectionEndpoint,
  createInspectionTaskEndpoint,
  createInspectionTemplateEndpoint,
  saveInspectionResultEndpoint,
  startInspectionEndpoint,
  type InspectionOutcome,
  type InspectionTemplate,
} from '@car-wash/domain';
import { createUploadedPhoto } from '../../apps/server/test/support/photos';
import type { DemoContext } from './demo-context';
import type { DemoPersonKey, DemoSiteKey } from './demo-team';
import { BLOCKED_EYEWASH_SVG } from './illustrations/floor-work';

interface DemoInspection {
  template: InspectionTemplate;
  inspectorKey: DemoPersonKey;
  siteKey?: DemoSiteKey;
  dayOffset: number;
  /** An inspection with fewer outcomes than items stays unfinished. */
  outcomes: InspectionOutcome[];
  /** The note and photo of the failed item, which spawns a task. */
  finding?: { note: string; photoSvg: string };
}

function createTemplate(title: string, labels: string[]): InspectionTemplate {
  return { id: randomUUID(), title, items: labels.map((label) => ({ id: randomUUID(), label })) };
}

function createDemoInspections(safety: InspectionTemplate, quality: InspectionTemplate): DemoInspection[] {
  const finding = { note: 'Delivery boxes are stacked in front of it.', photoSvg: BLOCKED_EYEWASH_SVG };
  return [
    {
      template: safety,
      inspectorKey: 'dana',
      dayOffset: -36,
      outcomes: ['fail', 'pass', 'fail', 'pass', 'fail', 'pass', 'pass'],
    },
    {
      template: safety,
      inspectorKey: 'dana',
      dayOffset: -29,
      outcomes: ['pass', 'pass', 'fail', 'pass', 'fail', 'pass', 'pass'],
    },
    {
      template: safety,
      inspectorKey: 'theo',
      dayOffset: -22,
      outcomes: ['pass', 'pass', 'pass', 'fail', 'pass', 'pass', 'na'],
    },
    {
      template: safety,
      inspectorKey: 'dana',
      dayOffset: -15,
      outcomes: ['pass', 'pass', 'pass', 'pass', 'pass', 'pass', 'pass'],
    },
    {
      template: safety,
      inspectorKey: 'theo',
      dayOffset: -8,
      outcomes: ['pass', 'pass', 'pass', 'pass', 'pass', 'pass', 'na'],
    },
    {
      template: safety,
      inspectorKey: 'theo',
      dayOffset: -1,
      outcomes: ['pass', 'fail', 'pass', 'pass', 'pass', 'pass', 'pass'],
      finding,
    },
    { template: quality, inspectorKey: 'dana', dayOffset: -10, outcomes: ['pass', 'fail', 'pass', 'pass', 'pass'] },
    { template: quality, inspectorKey: 'dana', dayOffset: -3, outcomes: ['pass', 'pass', 'pass', 'pass', 'na'] },
    { template: quality, inspectorKey: 'ana', dayOffset: -1, outcomes: ['pass', 'fail'] },
    {
      template: safety,
      inspectorKey: 'marcus',
      siteKey: 'oakStreet',
      dayOffset: -4,
      outcomes: ['pass', 'pass', 'pass', 'pass', 'pass', 'pass', 'pass'],
    },
  ];
}

async function seedInspection(demo: DemoContext, inspection: DemoInspection): Promise<void> {
  const { template, outcomes, siteKey = 'riverside' } = inspection;
  const inspector = demo.members[inspection.inspectorKey];
  const inspectionId = randomUUID();
  demo.server.clock.setNow(demo.getInstant(inspection.dayOffset, '13:15'));
  await inspector.call(startInspectionEndpoint, {
    inspectionId,
    templateId: template.id,
    siteId: demo.sites[siteKey].id,
  });

  for (const [index, { id: itemId }] of template.items.entries()) {
    const outcome = outcomes[index];
    if (!outcome) return;
    const finding = outcome === 'fail' ? inspection.finding : undefined;
    const photoKeys = finding
      ? [await createUploadedPhoto(demo.server, inspector, 'inspection', finding.photoSvg)]
      : [];
    await inspector.call(saveInspectionResultEndpoint, {
      inspectionId,
      itemId,
      outcome,
      note: finding?.note ?? '',
      photoKeys,
    });
    if (finding) await inspector.call(createInspectionTaskEndpoint, { inspectionId, itemId, taskId: randomUUID() });
  }
  await inspector.call(completeInspectionEndpoint, { inspectionId });
}

export async function seedInspections(demo: DemoContext): Promise<void> {
  const safety = createTemplate('Weekly safety walk', [
    'Emergency stops halt the conveyor',
    'Eyewash station is clear and runs',
    'Chemical drums are labeled and closed',
    'Guards are on every chain and belt',
    'Walkways are dry and free of hoses',
    'Fire extinguishers are charged',
    'Lockout kit is complete',
  ]);
  const quality = createTemplate('Wash quality check', [
    'No bugs left on the front',
    'Wheels and tires are clean',
    'No soap left on the mirrors',
    'Glass dries without spots',
    'Tire shine is even',
  ]);
  for (const { id, ...fields } of [safety, quality]) {
    await demo.members.olivia.call(createInspectionTemplateEndpoint, { templateId: id, ...fields });
  }
  for (const inspection of createDemoInspections(safety, quality)) await seedInspection(demo, inspection);
}
