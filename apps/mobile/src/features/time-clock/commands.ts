import {
  applyBreakEnd,
  applyBreakStart,
  applyClockOut,
  clockInEndpoint,
  clockOutEndpoint,
  createOpenEntry,
  endBreakEndpoint,
  findOpenEntry,
  getOwnTimesheetEndpoint,
  getTimeClockEndpoint,
  startBreakEndpoint,
  type Membership,
  type SiteGeofence,
  type TimeEntry,
} from '@car-wash/domain';
import { defineOutboxCommand, type DefineUpdate, type QueryUpdate } from '../../sync/command';
import { appendItem, updateItem } from '../../sync/list-updates';
import { timeClockStrings } from './strings';

export const TIME_CLOCK_PARTITION_KEY = 'time-clock';

const UNKNOWN_GEOFENCE: SiteGeofence = { lat: null, lng: null, clockRadiusM: 0 };
const punchOptions = { getPartitionKey: () => TIME_CLOCK_PARTITION_KEY };

function getGeofence({ sites }: Membership, siteId: string): SiteGeofence {
  return sites.find(({ id }) => id === siteId) ?? UNKNOWN_GEOFENCE;
}

/** Shows a punch in both queries that hold the member's entries. */
function defineEntryUpdates<PendingCommand>(
  defineUpdate: DefineUpdate<PendingCommand>,
  applyPunch: (entries: TimeEntry[], command: PendingCommand, membership: Membership) => TimeEntry[],
): QueryUpdate<PendingCommand>[] {
  return [getTimeClockEndpoint, getOwnTimesheetEndpoint].map((query) =>
    defineUpdate(query, (records, command, { membership }) => ({
      ...records,
      entries: applyPunch(records.entries, command, membership),
    })),
  );
}

export const clockInCommand = defineOutboxCommand(clockInEndpoint, {
  ...punchOptions,
  describe: (_command, language) => ({ title: timeClockStrings.translate(language, 'clockIn') }),
  getUpdates: (defineUpdate) =>
    defineEntryUpdates(defineUpdate, (entries, { input, occurredAt }, membership) => {
      // With an entry open on another phone, the server stores this punch as a conflict.
      if (findOpenEntry(entries)) return entries;
      return appendItem(entries, createOpenEntry(input, occurredAt, getGeofence(membership, input.siteId)));
    }),
});

export const startBreakCommand = defineOutboxCommand(startBreakEndpoint, {
  ...punchOptions,
  describe: (_command, language) => ({ title: timeClockStrings.translate(language, 'startBreak') }),
  getUpdates: (defineUpdate) =>
    defineEntryUpdates(defineUpdate, (entries, { input, occurredAt }) =>
      updateItem(entries, input.entryId, (entry) => applyBreakStart(entry, input.breakId, occurredAt).entry),
    ),
});

export const endBreakCommand = defineOutboxCommand(endBreakEndpoint, {
  ...punchOptions,
  describe: (_command, language) => ({ title: timeClockStrings.translate(language, 'endBreak') }),
  getUpdates: (defineUpdate) =>
    defineEntryUpdates(defineUpdate, (entries, { input, occurredAt }) =>
      updateItem(entries, input.entryId, (entry) => applyBreakEnd(entry, input.breakId, occurredAt).entry),
    ),
});

export const clockOutCommand = defineOutboxCommand<typeof clockOutEndpoint, { leftAtText: string } | undefined>(
  clockOutEndpoint,
  {
    ...punchOptions,
    describe: ({ metadata }, language) => ({
      title: timeClockStrings.translate(language, 'clockOut'),
      content: metadata?.leftAtText,
    }),
    getUpdates: (defineUpdate) =>
      defineEntryUpdates(defineUpdate, (entries, { input, occurredAt }, membership) =>
        updateItem(
          entries,
          input.entryId,
          (entry) => applyClockOut(entry, input, occurredAt, getGeofence(membership, entry.siteId)).entry,
        ),
      ),
  },
);
