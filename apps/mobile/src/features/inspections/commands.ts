import {
  applyInspectionCompletion,
  completeInspectionEndpoint,
  createInspectionTaskEndpoint,
  createLocalPhoto,
  discardInspectionEndpoint,
  getInspectionEndpoint,
  getInspectionResult,
  getSiteInspectionsEndpoint,
  listInspectionsEndpoint,
  saveInspectionResultEndpoint,
  startInspectionEndpoint,
  type Inspection,
  type InspectionResult,
  type InspectionSummary,
  type Task,
} from '@car-wash/domain';
import { defineOutboxCommand, type DefineUpdate, type QueryUpdate } from '../../sync/command';
import { prependItem, updateItem } from '../../sync/list-updates';
import { getTaskUpdates, TASKS_PARTITION_KEY } from '../tasks/commands';
import { inspectionStrings } from './strings';

const getPartitionKey = (): string => TASKS_PARTITION_KEY;

function getInspectionUpdates<InspectionCommand extends { input: { inspectionId: string } }>(
  defineUpdate: DefineUpdate<InspectionCommand>,
  applyCommand: (inspection: Inspection, command: InspectionCommand) => Inspection,
): QueryUpdate<InspectionCommand>[] {
  return [
    defineUpdate(getInspectionEndpoint, (inspection, command) =>
      inspection.id === command.input.inspectionId ? applyCommand(inspection, command) : inspection,
    ),
    defineUpdate(getSiteInspectionsEndpoint, (response, command) => ({
      ...response,
      inspections: updateItem(response.inspections, command.input.inspectionId, (inspection) =>
        applyCommand(inspection, command),
      ),
    })),
  ];
}

function updateResult(inspection: Inspection, itemId: string, changes: Partial<InspectionResult>): Inspection {
  const otherResults = inspection.results.filter((result) => result.itemId !== itemId);
  return { ...inspection, results: [...otherResults, { ...getInspectionResult(inspection, itemId), ...changes }] };
}

export const startInspectionCommand = defineOutboxCommand<typeof startInspectionEndpoint, Inspection>(
  startInspectionEndpoint,
  {
    getPartitionKey,
    describe: ({ metadata }, language) => ({
      title: inspectionStrings.translate(language, 'start'),
      content: metadata.title,
    }),
    getUpdates: (defineUpdate) => [
      defineUpdate(getSiteInspectionsEndpoint, (response, { metadata: inspection }, { queryInput }) =>
        inspection.siteId === queryInput.siteId
          ? { ...response, inspections: prependItem(response.inspections, inspection) }
          : response,
      ),
    ],
  },
);

export const saveInspectionResultCommand = defineOutboxCommand<typeof saveInspectionResultEndpoint, { label: string }>(
  saveInspectionResultEndpoint,
  {
    getPartitionKey,
    getPhotoKeys: (input) => input.photoKeys,
    describe: ({ input, metadata }, language) => ({
      title: metadata.label,
      content: `${inspectionStrings.translate(language, input.outcome ?? 'unmarked')}\n${input.note}`.trim(),
    }),
    getUpdates: (defineUpdate) =>
      getInspectionUpdates(defineUpdate, (inspection, { input: { itemId, outcome, note, photoKeys } }) => {
        const savedPhotos = getInspectionResult(inspection, itemId).photos;
        const photos = photoKeys.map((key) => savedPhotos.find((photo) => photo.key === key) ?? createLocalPhoto(key));
        return updateResult(inspection, itemId, { outcome, note, photos });
      }),
  },
);

export const completeInspectionCommand = defineOutboxCommand<typeof completeInspectionEndpoint, InspectionSummary>(
  completeInspectionEndpoint,
  {
    getPartitionKey,
    describe: ({ metadata }, language) => ({
      title: inspectionStrings.translate(language, 'finish'),
      content: metadata.title,
    }),
    getUpdates: (defineUpdate) => [
      ...getInspectionUpdates(defineUpdate, (inspection, { occurredAt }) =>
        applyInspectionCompletion(inspection, occurredAt),
      ),
      defineUpdate(listInspectionsEndpoint, (page, { metadata: summary }, { queryInput }) => {
        const { siteId, templateId = summary.templateId } = queryInput;
        const isListed = siteId === summary.siteId && templateId === summary.templateId;
        return isListed ? { ...page, items: prependItem(page.items, summary) } : page;
      }),
    ],
  },
);

export const discardInspectionCommand = defineOutboxCommand<typeof discardInspectionEndpoint, { title: string }>(
  discardInspectionEndpoint,
  {
    getPartitionKey,
    describe: ({ metadata }, language) => ({
      title: inspectionStrings.translate(language, 'discard'),
      content: metadata.title,
    }),
    getUpdates: (defineUpdate) =>
      getInspectionUpdates(defineUpdate, (inspection) => ({ ...inspection, status: 'discarded' })),
  },
);

export const createInspectionTaskCommand = defineOutboxCommand<typeof createInspectionTaskEndpoint, Task>(
  createInspectionTaskEndpoint,
  {
    getPartitionKey,
    describe: ({ metadata }, language) => ({
      title: inspectionStrings.translate(language, 'createTask'),
      content: metadata.title,
    }),
    getUpdates: (defineUpdate) => [
      ...getTaskUpdates(defineUpdate),
      ...getInspectionUpdates(defineUpdate, (inspection, { input }) =>
        updateResult(inspection, input.itemId, { taskId: input.taskId }),
      ),
    ],
  },
);
