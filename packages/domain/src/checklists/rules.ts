import type { Language } from '../input';
import { createLocalPhoto, MAX_PHOTOS_PER_FIELD } from '../media';
import { getLocalDate, getWeekday } from '../time';
import type {
  ChecklistAnswer,
  ChecklistAnswerChange,
  ChecklistItem,
  ChecklistRun,
  ChecklistRunHeader,
  ChecklistRunSummary,
  ChecklistTemplate,
  SiteChecklists,
} from './contract';

const KIND_TITLES = {
  opening: { en: 'Opening checklist', es: 'Lista de apertura' },
  closing: { en: 'Closing checklist', es: 'Lista de cierre' },
};

export function getChecklistTitle(checklist: Pick<ChecklistTemplate, 'kind' | 'name'>, language: Language): string {
  return checklist.name || KIND_TITLES[checklist.kind][language];
}

/** Returns the run that the server will generate for `date`, or undefined if it generates none or already has. */
export function deriveChecklistRun(template: ChecklistTemplate, date: string): ChecklistRun | undefined {
  if (date <= template.lastGeneratedDate || !template.weekdays.includes(getWeekday(date))) return undefined;
  const { id: templateId, siteId, kind, name, items } = template;
  const progress = {
    status: 'pending',
    answers: [],
    submitterName: null,
    submittedAt: null,
  } satisfies Partial<ChecklistRun>;
  return { templateId, date, siteId, kind, name, items, ...progress };
}

/** Lists the stored and the derived runs of `date`, opening before closing. */
export function listChecklistRunsOfDate({ templates, runs }: SiteChecklists, date: string): ChecklistRun[] {
  const storedRuns = runs.filter((run) => run.date === date);
  const derivedRuns = templates
    .filter((template) => !storedRuns.some((run) => run.templateId === template.id))
    .flatMap((template) => deriveChecklistRun(template, date) ?? []);
  return [...storedRuns, ...derivedRuns].sort(
    (left, right) =>
      Number(left.kind === 'closing') - Number(right.kind === 'closing') || left.name.localeCompare(right.name),
  );
}

export function isChecklistAnswerDone(answer: Pick<ChecklistAnswer, 'value' | 'photos'> | undefined): boolean {
  if (!answer) return false;
  return answer.value === true || typeof answer.value === 'number' || answer.photos.length > 0;
}

/** Returns the side of the normal range that `value` is on, or null when it is inside or is not a reading. */
export function getReadingDeviation(
  { min, max }: Pick<ChecklistItem, 'min' | 'max'>,
  value: ChecklistAnswer['value'] | undefined,
): 'low' | 'high' | null {
  if (typeof value !== 'number') return null;
  if (min !== null && value < min) return 'low';
  return max !== null && value > max ? 'high' : null;
}

export function findChecklistAnswer(run: ChecklistRun, itemId: string): ChecklistAnswer | undefined {
  return run.answers.find((answer) => answer.itemId === itemId);
}

export function listMissingChecklistItems(run: ChecklistRun): ChecklistItem[] {
  return run.items.filter((item) => item.isRequired && !isChecklistAnswerDone(findChecklistAnswer(run, item.id)));
}

export function summarizeChecklistRun(run: ChecklistRun): ChecklistRunSummary {
  const { items, answers, ...header } = run;
  const outOfRangeItems = items.filter((item) => getReadingDeviation(item, findChecklistAnswer(run, item.id)?.value));
  return {
    ...header,
    itemCount: items.length,
    doneCount: answers.filter(isChecklistAnswerDone).length,
    outOfRangeCount: outOfRangeItems.length,
  };
}

export type ChecklistRunState = ChecklistRunHeader['status'] | 'late';

/** Adds what follows from the time: a submission after the run's day is late, and a past unsubmitted run is missed. */
export function getChecklistRunState(run: ChecklistRunHeader, now: string, timezone: string): ChecklistRunState {
  if (run.submittedAt !== null) return getLocalDate(run.submittedAt, timezone) > run.date ? 'late' : 'submitted';
  return run.date < getLocalDate(now, timezone) ? 'missed' : run.status;
}

export interface ChecklistAuthor {
  id: string;
  name: string;
}

export type ChecklistProblem =
  'checklist_item_changed' | 'checklist_submitted' | 'checklist_photo_limit' | 'checklist_incomplete';

/** `run` is the same object as the input when nothing changed. */
export interface ChecklistOutcome {
  run: ChecklistRun;
  problem?: ChecklistProblem;
}

function matchesItemType(item: ChecklistItem, { value, addedPhotoKeys }: ChecklistAnswerChange): boolean {
  if (item.type === 'photo') return value === null;
  if (addedPhotoKeys.length > 0) return false;
  return item.type === 'tick' ? typeof value === 'boolean' : typeof value !== 'boolean';
}

function mergePhotos(photos: ChecklistAnswer['photos'], change: ChecklistAnswerChange): ChecklistAnswer['photos'] {
  const newKeys = change.addedPhotoKeys.filter((key) => !photos.some((photo) => photo.key === key));
  return [...photos.filter(({ key }) => !change.removedPhotoKeys.includes(key)), ...newKeys.map(createLocalPhoto)];
}

/**
 * Applies one member's answer. Between two members the later value wins and photos merge. A submitted run still
 * accepts additions, because a coworker's offline answers can arrive after the submission.
 */
export function applyChecklistAnswer(
  run: ChecklistRun,
  change: ChecklistAnswerChange,
  author: ChecklistAuthor,
  answeredAt: string,
): ChecklistOutcome {
  const { itemId, value } = change;
  const item = run.items.find(({ id }) => id === itemId);
  if (!item || !matchesItemType(item, change)) return { run, problem: 'checklist_item_changed' };

  const previous = findChecklistAnswer(run, itemId);
  if (previous && item.type !== 'photo') {
    const isSuperseded = previous.authorId !== author.id && previous.answeredAt > answeredAt;
    if (isSuperseded || previous.value === value) return { run };
  }

  const isAddition = item.type === 'photo' ? change.removedPhotoKeys.length === 0 : !isChecklistAnswerDone(previous);
  if (run.status === 'submitted' && !isAddition) return { run, problem: 'checklist_submitted' };

  const photos = mergePhotos(previous?.photos ?? [], change);
  if (photos.length > MAX_PHOTOS_PER_FIELD) return { run, problem: 'checklist_photo_limit' };

  const answer = { itemId, value, photos, authorId: author.id, authorName: author.name, answeredAt };
  const answers = [...run.answers.filter((other) => other !== previous), answer];
  return { run: { ...run, answers, status: run.status === 'pending' ? 'in_progress' : run.status } };
}

/** The earliest submission counts, so one made offline before midnight replaces a coworker's late one. */
export function applyChecklistSubmission(
  run: ChecklistRun,
  submitterName: string,
  submittedAt: string,
): ChecklistOutcome {
  if (run.submittedAt !== null && run.submittedAt <= submittedAt) return { run };
  if (listMissingChecklistItems(run).length > 0) return { run, problem: 'checklist_incomplete' };
  return { run: { ...run, status: 'submitted', submitterName, submittedAt } };
}
