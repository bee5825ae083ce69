import {
  applyChecklistAnswer,
  applyChecklistSubmission,
  deriveChecklistRun,
  findChecklistAnswer,
  getLocalDate,
  getReadingDeviation,
  isChecklistAnswerDone,
  type ChecklistAnswer,
  type ChecklistAnswerChange,
  type ChecklistOutcome,
  type ChecklistRun,
  type ChecklistRunAddress,
} from '@car-wash/domain';
import { getActionTime, getSkewCorrectedActionTime } from '../../action-time';
import type { RequestContext } from '../../context';
import { encodeJson } from '../../database/json';
import { ConflictError, NotFoundError } from '../../http/errors';
import { replaceMediaFiles } from '../../media/attachments';
import { notifyOutOfRangeReading, publishChecklistChange } from './events';
import { generateChecklistRuns } from './jobs';
import { findRun, type StoredRun } from './queries';
import { getChecklistTemplate } from './templates';

/** Returns the stored run, or the one that the job has yet to generate. */
export async function getChecklistRun(context: RequestContext, address: ChecklistRunAddress): Promise<ChecklistRun> {
  const storedRun = await findRun(context, address);
  if (storedRun) return storedRun;

  const run = deriveChecklistRun(await getChecklistTemplate(context, address.templateId), address.date);
  if (!run || run.date > getLocalDate(context.now, context.workspace.timezone)) {
    throw new NotFoundError('date', address.date);
  }
  return run;
}

/** Locks the run, and generates it first when a phone's write arrives before the job has run. */
async function lockRun(context: RequestContext, address: ChecklistRunAddress): Promise<StoredRun> {
  const storedRun = await findRun(context, address, { isLocking: true });
  if (storedRun) return storedRun;

  const template = await getChecklistTemplate(context, address.templateId);
  await generateChecklistRuns(context, template.id);
  const run = await findRun(context, address, { isLocking: true });
  if (!run) {
    throw new ConflictError('checklist_not_scheduled', `templateId=${template.id} has no run on date=${address.date}`);
  }
  return run;
}

function getUpdatedRun({ run, problem }: ChecklistOutcome): ChecklistRun {
  if (problem) throw new ConflictError(problem, `templateId=${run.templateId} date=${run.date} refused: ${problem}`);
  return run;
}

async function upsertAnswer(
  context: RequestContext,
  runId: string,
  answer: ChecklistAnswer,
  isOutOfRange: boolean,
): Promise<void> {
  const columns = {
    value: encodeJson(answer.value),
    photoKeys: answer.photos.map((photo) => photo.key),
    isDone: isChecklistAnswerDone(answer),
    isOutOfRange,
    authorId: answer.authorId,
    answeredAt: answer.answeredAt,
    receivedAt: context.now,
  };
  await context.database
    .insertInto('checklistAnswers')
    .values({ workspaceId: context.workspace.id, runId, itemId: answer.itemId, ...columns })
    .onConflict((conflict) => conflict.columns(['runId', 'itemId']).doUpdateSet(columns))
    .execute();
}

export async function saveChecklistAnswer(
  context: RequestContext,
  input: ChecklistRunAddress & ChecklistAnswerChange,
): Promise<void> {
  const storedRun = await lockRun(context, input);
  const answeredAt = getSkewCorrectedActionTime(context);
  const run = getUpdatedRun(applyChecklistAnswer(storedRun, input, context.member, answeredAt));
  const item = run.items.find(({ id }) => id === input.itemId);
  const answer = findChecklistAnswer(run, input.itemId);
  if (run === storedRun || !item || !answer) return;

  const previousKeys = findChecklistAnswer(storedRun, item.id)?.photos.map(({ key }) => key) ?? [];
  await replaceMediaFiles(context, { previousKeys, keys: answer.photos.map(({ key }) => key) }, storedRun.id);

  const isOutOfRange = getReadingDeviation(item, answer.value) !== null;
  await upsertAnswer(context, storedRun.id, answer, isOutOfRange);
  if (run.status !== storedRun.status) {
    await context.database
      .updateTable('checklistRuns')
      .set('status', run.status)
      .where('id', '=', storedRun.id)
      .execute();
  }
  if (isOutOfRange) await notifyOutOfRangeReading(context, run, item, Number(answer.value));
  publishChecklistChange(context, [run.siteId]);
}

export async function submitChecklistRun(context: RequestContext, address: ChecklistRunAddress): Promise<void> {
  const storedRun = await lockRun(context, address);
  const run = getUpdatedRun(applyChecklistSubmission(storedRun, context.member.name, getActionTime(context)));
  if (run === storedRun) return;

  await context.database
    .updateTable('checklistRuns')
    .set({
      status: run.status,
      submittedAt: run.submittedAt,
      submitterId: context.member.id,
      submissionReceivedAt: context.now,
    })
    .where('id', '=', storedRun.id)
    .execute();
  publishChecklistChange(context, [run.siteId]);
}
