import { randomUUID } from 'node:crypto';
import {
  addDays,
  DEFAULT_PASS_PERCENT,
  getLocalDate,
  type ChecklistItem,
  type Language,
  type StarterCategory,
  type StarterItem,
} from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { createChecklistTemplate } from '../checklists/templates';
import { createAsset } from '../equipment/assets';
import { createPmPlan } from '../equipment/pm-plans';
import { createInspectionTemplate } from '../inspections/templates';
import { saveCourse } from '../training/authoring';
import { STARTER_CHECKLISTS } from './content/checklists';
import { CHEMICAL_SAFETY_COURSE } from './content/chemical-safety-course';
import { DAMAGE_CLAIM_COURSE } from './content/damage-claim-course';
import { STARTER_INSPECTIONS } from './content/inspections';
import { LOCKOUT_COURSE } from './content/lockout-course';
import { SHOP_ASSETS } from './content/shop-assets';
import { TUNNEL_ASSETS } from './content/tunnel-assets';
import type {
  StarterAsset,
  StarterChecklist,
  StarterChecklistItem,
  StarterContent,
  StarterCourse,
  StarterInspection,
} from './content/types';

export interface CatalogEntry extends StarterContent {
  category: StarterCategory;
  /** The item is added once for each site, or once for the workspace. */
  scope: 'site' | 'workspace';
  listParts(language: Language): StarterItem['parts'];
  create(context: RequestContext, siteId: string, language: Language): Promise<void>;
}

const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const PARAGRAPH_SEPARATOR = '\n\n';

function formatReadingRange({ reading }: StarterChecklistItem): string {
  return !reading || reading.max === null ? '' : `${reading.min} – ${reading.max} ${reading.unit}`;
}

function formatInterval(everyDays: number, language: Language): string {
  return { en: `Every ${everyDays} days`, es: `Cada ${everyDays} días` }[language];
}

function buildChecklistItem(item: StarterChecklistItem, language: Language): ChecklistItem {
  const fields = { id: randomUUID(), label: item[language], isRequired: !item.isOptional };
  if (item.reading) return { ...fields, type: 'number', ...item.reading };
  return { ...fields, type: item.isPhoto ? 'photo' : 'tick', unit: '', min: null, max: null };
}

function createChecklistEntry(checklist: StarterChecklist): CatalogEntry {
  const { title, kind, isNamedByKind, items } = checklist;
  return {
    ...checklist,
    category: 'checklists',
    scope: 'site',
    listParts: (language) => items.map((item) => ({ title: item[language], detail: formatReadingRange(item) })),
    create: (context, siteId, language) =>
      createChecklistTemplate(context, randomUUID(), {
        siteId,
        kind,
        name: isNamedByKind ? '' : title[language],
        weekdays: ALL_WEEKDAYS,
        items: items.map((item) => buildChecklistItem(item, language)),
      }),
  };
}

function createAssetEntry(asset: StarterAsset): CatalogEntry {
  return {
    ...asset,
    category: 'equipment',
    scope: 'site',
    listParts: (language) =>
      asset.pmPlans.map(({ title, instructions, everyDays }) => ({
        title: title[language],
        detail: `${formatInterval(everyDays, language)}. ${instructions[language]}`,
      })),
    async create(context, siteId, language) {
      const assetId = randomUUID();
      const today = getLocalDate(context.now, context.workspace.timezone);
      const fields = { name: asset.title[language], type: asset.type[language], serial: '', photoKey: null };
      await createAsset(context, { assetId, siteId, ...fields });
      for (const { title, instructions, everyDays } of asset.pmPlans) {
        await createPmPlan(context, {
          pmPlanId: randomUUID(),
          assetId,
          title: title[language],
          instructions: instructions[language],
          everyDays,
          nextDue: addDays(today, everyDays),
          defaultAssigneeId: null,
        });
      }
    },
  };
}

function createInspectionEntry(inspection: StarterInspection): CatalogEntry {
  const { title, items } = inspection;
  return {
    ...inspection,
    category: 'inspections',
    scope: 'workspace',
    listParts: (language) => items.map((item) => ({ title: item[language], detail: '' })),
    create: (context, _siteId, language) =>
      createInspectionTemplate(context, randomUUID(), {
        title: title[language],
        items: items.map((item) => ({ id: randomUUID(), label: item[language] })),
      }),
  };
}

function createCourseEntry(course: StarterCourse): CatalogEntry {
  const listLessons = (language: Language): StarterItem['parts'] =>
    course.lessons.map(({ title, paragraphs }) => ({
      title: title[language],
      detail: paragraphs.map((paragraph) => paragraph[language]).join(PARAGRAPH_SEPARATOR),
    }));
  return {
    ...course,
    category: 'courses',
    scope: 'workspace',
    listParts: listLessons,
    create: (context, _siteId, language) =>
      saveCourse(context, {
        courseId: randomUUID(),
        status: 'published',
        baseRevision: null,
        title: course.title[language],
        description: course.description[language],
        passPercent: DEFAULT_PASS_PERCENT,
        lessons: listLessons(language).map(({ title, detail }) => ({
          id: randomUUID(),
          kind: 'text',
          title,
          content: detail,
          mediaKey: null,
        })),
        quiz: course.quiz.map(({ question, options, correctOptionIndex }) => ({
          id: randomUUID(),
          question: question[language],
          options: options.map((option) => option[language]),
          correctOptionIndex,
        })),
      }),
  };
}

/** In display order. */
export const STARTER_CATALOG: CatalogEntry[] = [
  ...STARTER_CHECKLISTS.map(createChecklistEntry),
  ...STARTER_INSPECTIONS.map(createInspectionEntry),
  ...[CHEMICAL_SAFETY_COURSE, LOCKOUT_COURSE, DAMAGE_CLAIM_COURSE].map(createCourseEntry),
  ...[...TUNNEL_ASSETS, ...SHOP_ASSETS].map(createAssetEntry),
];
