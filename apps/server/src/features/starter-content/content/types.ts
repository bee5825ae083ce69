import type { BusinessType, ChecklistKind, LocalizedText } from '@car-wash/domain';

export interface StarterContent {
  /** Stored in `starter_content_items`, so it must never change. */
  key: string;
  businessTypes: BusinessType[];
  title: LocalizedText;
}

export interface StarterChecklistItem extends LocalizedText {
  /** Makes it a number item. */
  reading?: { unit: string; min: number; max: number | null };
  isPhoto?: boolean;
  isOptional?: boolean;
}

export interface StarterChecklist extends StarterContent {
  kind: ChecklistKind;
  /** Stores no name, so that each member sees the kind's title in their own language. */
  isNamedByKind?: boolean;
  items: StarterChecklistItem[];
}

export interface StarterPmPlan {
  title: LocalizedText;
  instructions: LocalizedText;
  everyDays: number;
}

export interface StarterAsset extends StarterContent {
  type: LocalizedText;
  pmPlans: StarterPmPlan[];
}

export interface StarterInspection extends StarterContent {
  items: LocalizedText[];
}

export interface StarterCourse extends StarterContent {
  description: LocalizedText;
  lessons: { title: LocalizedText; paragraphs: LocalizedText[] }[];
  quiz: { question: LocalizedText; options: LocalizedText[]; correctOptionIndex: number }[];
}
