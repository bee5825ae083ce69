import { randomUUID } from 'node:crypto';
import {
  addMinutes,
  createChecklistTemplateEndpoint,
  saveChecklistAnswerEndpoint,
  submitChecklistRunEndpoint,
  updateChecklistTemplateEndpoint,
  type ChecklistItem,
  type ChecklistKind,
} from '@car-wash/domain';
import { advanceChecklistRunsJob } from '../../apps/server/src/features/checklists/jobs';
import { createUploadedPhoto } from '../../apps/server/test/support/photos';
import type { DemoContext } from './demo-context';
import type { DemoPersonKey, DemoSiteKey } from './demo-team';
import { CHEMICAL_DRUMS_SVG, TEST_WASH_SVG } from './illustrations/floor-work';

interface DemoItem extends ChecklistItem {
  getReading?: (dayOffset: number) => number;
  photoSvg?: string;
}

interface DemoChecklist {
  templateId: string;
  siteKey: DemoSiteKey;
  kind: ChecklistKind;
  items: DemoItem[];
  firstDayOffset: number;
  crew: [DemoPersonKey, DemoPersonKey];
  /** How many items are answered today. */
  todayAnswerCount: number;
  missedDayOffset?: number;
  lateDayOffset?: number;
}

const MINUTES_PER_ITEM = 3;
const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

function createItem(label: string, values: Partial<DemoItem> = {}): DemoItem {
  return { id: randomUUID(), label, type: 'tick', isRequired: true, unit: '', min: null, max: null, ...values };
}

const AIR_PRESSURE_ITEM = createItem('Air pressure', {
  type: 'number',
  unit: 'psi',
  min: 90,
  max: 120,
  getReading: (dayOffset) => 105 + Math.round(6 * Math.sin(dayOffset * 1.3)),
});
// The reading climbs as the membrane wears, and leaves its range today.
const RINSE_TDS_ITEM = createItem('Spot-free rinse TDS', {
  type: 'number',
  unit: 'ppm',
  min: 0,
  max: 20,
  getReading: (dayOffset) => Math.round(4 + 30 / (1 - dayOffset) + Math.sin(dayOffset * 2)),
});
const SAFETY_ITEMS = [createItem('Test every emergency stop'), createItem('Walk the tunnel for debris')];
const VACUUM_ITEM = createItem('Unlock vacuum bays');
const CLOSING_ITEMS = [
  createItem('Cars washed today', {
    type: 'number',
    unit: 'cars',
    getReading: (dayOffset) => 420 + Math.round(110 * Math.sin(dayOffset)),
  }),
  createItem('Wash down the tunnel'),
  createItem('Empty vacuums and trash'),
  createItem('Water, air and power off'),
  createItem('Lock the doors and gates'),
];

/** Riverside's opening checklist got these items two days ago. */
const REVISED_OPENING_ITEMS = [
  ...SAFETY_ITEMS,
  AIR_PRESSURE_ITEM,
  RINSE_TDS_ITEM,
  createItem('Photo of chemical levels', { type: 'photo', photoSvg: CHEMICAL_DRUMS_SVG }),
  createItem('Photo of the test wash', { type: 'photo', photoSvg: TEST_WASH_SVG }),
  VACUUM_ITEM,
  createItem('Wipe pay stations', { isRequired: false }),
];
const REVISION_DAY_OFFSET = -2;

function createDemoChecklists(): DemoChecklist[] {
  const checklists: Omit<DemoChecklist, 'templateId'>[] = [
    {
      siteKey: 'riverside',
      kind: 'opening',
      items: [...SAFETY_ITEMS, AIR_PRESSURE_ITEM, RINSE_TDS_ITEM],
      firstDayOffset: -29,
      crew: ['luis', 'ana'],
      todayAnswerCount: 5,
    },
    {
      siteKey: 'riverside',
      kind: 'closing',
      items: CLOSING_ITEMS,
      firstDayOffset: -6,
      crew: ['maria', 'jo'],
      todayAnswerCount: 0,
      missedDayOffset: -3,
      lateDayOffset: -5,
    },
    {
      siteKey: 'oakStreet',
      kind: 'opening',
      items: [...SAFETY_ITEMS, AIR_PRESSURE_ITEM, VACUUM_ITEM],
      firstDayOffset: -4,
      crew: ['devon', 'priya'],
      todayAnswerCount: 4,
    },
    {
      siteKey: 'oakStreet',
      kind: 'closing',
      items: CLOSING_ITEMS,
      firstDayOffset: -2,
      crew: ['sam', 'elena'],
      todayAnswerCount: 0,
    },
  ];
  return checklists.map((checklist) => ({ ...checklist, templateId: randomUUID() }));
}

async function seedRun(demo: DemoContext, checklist: DemoChecklist, dayOffset: number): Promise<void> {
  const address = { templateId: checklist.templateId, date: demo.getDate(dayOffset) };
  const usualStartTime = checklist.kind === 'opening' ? '06:41' : '19:40';
  const startedAt = demo.getInstant(dayOffset, dayOffset === checklist.lateDayOffset ? '23:55' : usualStartTime);
  const items = dayOffset === 0 ? checklist.items.slice(0, checklist.todayAnswerCount) : checklist.items;

  for (const [index, item] of items.entries()) {
    const member = demo.members[checklist.crew[index % 2 === 0 ? 0 : 1]];
    const addedPhotoKeys = item.photoSvg
      ? [await createUploadedPhoto(demo.server, member, 'checklist', item.photoSvg)]
      : [];
    const value = item.type === 'tick' ? true : (item.getReading?.(dayOffset) ?? null);
    const occurredAt = addMinutes(startedAt, index * MINUTES_PER_ITEM);
    await member.call(
      saveChecklistAnswerEndpoint,
      { ...address, itemId: item.id, value, addedPhotoKeys },
      { occurredAt },
    );
  }

  const finishedAt = addMinutes(startedAt, items.length * MINUTES_PER_ITEM);
  if (items.length === checklist.items.length && finishedAt <= demo.now) {
    await demo.members[checklist.crew[0]].call(submitChecklistRunEndpoint, address, { occurredAt: finishedAt });
  }
}

export async function seedChecklists(demo: DemoContext): Promise<void> {
  const { server, sites, members } = demo;
  const checklists = createDemoChecklists();
  const [riversideOpening] = checklists;
  const runs: [DemoChecklist, dayOffset: number][] = [];

  for (const checklist of checklists) {
    const template = { ...checklist, siteId: sites[checklist.siteKey].id, name: '', weekdays: EVERY_WEEKDAY };
    server.clock.setNow(demo.getInstant(checklist.firstDayOffset, '05:00'));
    await members.olivia.call(createChecklistTemplateEndpoint, template);
    if (checklist === riversideOpening) {
      server.clock.setNow(demo.getInstant(REVISION_DAY_OFFSET, '05:00'));
      await members.dana.call(updateChecklistTemplateEndpoint, { ...template, items: REVISED_OPENING_ITEMS });
    }

    for (let dayOffset = checklist.firstDayOffset; dayOffset <= 0; dayOffset++) {
      const isRevised = checklist === riversideOpening && dayOffset >= REVISION_DAY_OFFSET;
      const items = isRevised ? REVISED_OPENING_ITEMS : checklist.items;
      if (dayOffset !== checklist.missedDayOffset) runs.push([{ ...checklist, items }, dayOffset]);
    }
  }

  server.clock.setNow(demo.now);
  await Promise.all(runs.map(([checklist, dayOffset]) => seedRun(demo, checklist, dayOffset)));
  await server.runWorkspaceJob(advanceChecklistRunsJob);
}
