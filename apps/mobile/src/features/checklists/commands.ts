import {
  applyChecklistAnswer,
  applyChecklistSubmission,
  getChecklistRunEndpoint,
  getSiteChecklistsEndpoint,
  listChecklistReadingsEndpoint,
  listChecklistRunsEndpoint,
  listChecklistRunsOfDate,
  saveChecklistAnswerEndpoint,
  submitChecklistRunEndpoint,
  type ChecklistAuthor,
  type ChecklistOutcome,
  type ChecklistRun,
  type ChecklistRunAddress,
} from '@car-wash/domain';
import { defineOutboxCommand, type DefineUpdate, type QueryUpdate } from '../../sync/command';
import { checklistStrings } from './strings';

export function getRunPartitionKey({ templateId, date }: ChecklistRunAddress): string {
  return `checklist:${templateId}:${date}`;
}

export function matchesRunAddress(run: ChecklistRunAddress, address: ChecklistRunAddress): boolean {
  return run.templateId === address.templateId && run.date === address.date;
}

function getRunUpdates<RunCommand extends { input: ChecklistRunAddress }>(
  defineUpdate: DefineUpdate<RunCommand>,
  applyCommand: (run: ChecklistRun, command: RunCommand, member: ChecklistAuthor) => ChecklistOutcome,
): QueryUpdate<RunCommand>[] {
  return [
    defineUpdate(getChecklistRunEndpoint, (run, command, { membership }) =>
      matchesRunAddress(run, command.input) ? applyCommand(run, command, membership.member).run : run,
    ),
    defineUpdate(getSiteChecklistsEndpoint, (checklists, command, { membership }) => {
      const run = listChecklistRunsOfDate(checklists, command.input.date).find((other) =>
        matchesRunAddress(other, command.input),
      );
      if (!run) return checklists;
      const otherRuns = checklists.runs.filter((other) => other !== run);
      return { ...checklists, runs: [...otherRuns, applyCommand(run, command, membership.member).run] };
    }),
  ];
}

const runOptions = {
  getPartitionKey: getRunPartitionKey,
  invalidates: [listChecklistRunsEndpoint, listChecklistReadingsEndpoint],
};

export const saveChecklistAnswerCommand = defineOutboxCommand<typeof saveChecklistAnswerEndpoint, { label: string }>(
  saveChecklistAnswerEndpoint,
  {
    ...runOptions,
    getPhotoKeys: (input) => input.addedPhotoKeys,
    describe({ input: { value, addedPhotoKeys }, metadata }, language) {
      const stateKey = value === true || addedPhotoKeys.length > 0 ? 'answerDone' : 'answerCleared';
      const content = typeof value === 'number' ? String(value) : checklistStrings.translate(language, stateKey);
      return { title: metadata.label, content };
    },
    getUpdates: (defineUpdate) =>
      getRunUpdates(defineUpdate, (run, { input, occurredAt }, member) =>
        applyChecklistAnswer(run, input, member, occurredAt),
      ),
  },
);

export const submitChecklistRunCommand = defineOutboxCommand<typeof submitChecklistRunEndpoint, { title: string }>(
  submitChecklistRunEndpoint,
  {
    ...runOptions,
    describe: ({ metadata }, language) => ({
      title: checklistStrings.translate(language, 'submit'),
      content: metadata.title,
    }),
    getUpdates: (defineUpdate) =>
      getRunUpdates(defineUpdate, (run, { occurredAt }, member) =>
        applyChecklistSubmission(run, member.name, occurredAt),
      ),
  },
);
