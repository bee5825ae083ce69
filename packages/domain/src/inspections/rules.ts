import { hasMinimumRole, type MemberScope } from '../access';
import { addDays, convertLocalTimeToInstant, getLocalDate } from '../time';
import type { Inspection, InspectionItem, InspectionOutcome, InspectionResult } from './contract';

/** A score below this is poor. */
export const POOR_INSPECTION_SCORE_LIMIT = 70;

const SPAWNED_TASK_DUE_TIME = '17:00';

type Outcomes = Pick<InspectionResult, 'outcome'>[];

export function countInspectionOutcomes(results: Outcomes, outcome: InspectionOutcome): number {
  return results.filter((result) => result.outcome === outcome).length;
}

/** Returns pass ÷ (pass + fail) × 100 as a whole number, or null when no item passed or failed. */
export function getInspectionScore(results: Outcomes): number | null {
  const passCount = countInspectionOutcomes(results, 'pass');
  const scoredCount = passCount + countInspectionOutcomes(results, 'fail');
  return scoredCount === 0 ? null : Math.round((passCount * 100) / scoredCount);
}

/** Returns the item's result, which is empty until the inspector saves one. */
export function getInspectionResult(inspection: Inspection, itemId: string): InspectionResult {
  const result = inspection.results.find((other) => other.itemId === itemId);
  return result ?? { itemId, outcome: null, note: '', photos: [], taskId: null };
}

export function listUnmarkedInspectionItems(inspection: Inspection): InspectionItem[] {
  return inspection.items.filter((item) => getInspectionResult(inspection, item.id).outcome === null);
}

export function applyInspectionCompletion(inspection: Inspection, completedAt: string): Inspection {
  if (inspection.status !== 'in_progress') return inspection;
  const { results } = inspection;
  const totals = { score: getInspectionScore(results), failCount: countInspectionOutcomes(results, 'fail') };
  return { ...inspection, ...totals, status: 'completed', completedAt };
}

export function canCreateInspectionTask(
  member: Pick<MemberScope, 'id' | 'role'>,
  inspection: Pick<Inspection, 'inspectorId'>,
): boolean {
  return member.id === inspection.inspectorId || hasMinimumRole(member, 'manager');
}

/** A spawned task is due at 17:00 on the next day. */
export function getInspectionTaskDueAt(createdAt: string, timezone: string): string {
  return convertLocalTimeToInstant(addDays(getLocalDate(createdAt, timezone), 1), SPAWNED_TASK_DUE_TIME, timezone);
}
