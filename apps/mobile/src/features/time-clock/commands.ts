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
  type PunchOutcome,
  type SiteGeofence,
  type TimeEntry,
  type TimeRecords,
} from '@car-wash/domain';
import { defineOutboxCommand } from '../../sync/command';
import { appendItem, updateItem } from '../../sync/list-updates';
import { timeClockStrings } from './strings';

export const TIME_CLOCK_PARTITION_KEY = 'time-clock';

const UNKNOWN_GEOFENCE: SiteGeofence = { lat: null, lng: null, clockRadiusM: 0 };
const punchOptions = { getPartitionKey: () => TIME_CLOCK_PARTITION_KEY, invalidates: [getOwnTimesheetEndpoint] };

function getGeofence({ sites }: Membership, siteId: string): SiteGeofence {
  return sites.find(({ id }) => id === siteId) ?? UNKNOWN_GEOFENCE;
}

function updateEntry(
  records: TimeRecords,
  entryId: string,
  applyPunch: (entry: TimeEntry) => PunchOutcome,
): TimeRecords {
  return { ...records, entries: updateItem(records.entries, entryId, (entry) => applyPunch(entry).entry) };
}

export const clockInCommand = defineOutboxCommand(clockInEndpoint, {
  ...punchOptions,
  describe: (_command, language) => ({ title: timeClockStrings.translate(language, 'clockIn') }),
  getUpdates: (defineUpdate) => [
    defineUpdate(getTimeClockEndpoint, (records, { input, occurredAt }, { membership }) => {
      // With an entry open on another phone, the server stores this punch as a conflict.
      if (findOpenEntry(records.entries)) return records;
      return {
        ...records,
        entries: appendItem(records.entries, createOpenEntry(input, occurredAt, getGeofence(membership, input.siteId))),
      };
    }),
  ],
});

export const startBreakCommand = defineOutboxCommand(startBreakEndpoint, {
  ...punchOptions,
  describe: (_command, language) => ({ title: timeClockStrings.translate(language, 'startBreak') }),
  getUpdates: (defineUpdate) => [
    defineUpdate(getTimeClockEndpoint, (records, { input, occurredAt }) =>
      updateEntry(records, input.entryId, (entry) => applyBreakStart(entry, input.breakId, occurredAt)),
    ),
  ],
});

export const endBreakCommand = defineOutboxCommand(endBreakEndpoint, {
  ...punchOptions,
  describe: (_command, language) => ({ title: timeClockStrings.translate(language, 'endBreak') }),
  getUpdates: (defineUpdate) => [
    defineUpdate(getTimeClockEndpoint, (records, { input, occurredAt }) =>
      updateEntry(records, input.entryId, (entry) => applyBreakEnd(entry, input.breakId, occurredAt)),
    ),
  ],
});

export const clockOutCommand = defineOutboxCommand(clockOutEndpoint, {
  ...punchOptions,
  describe: (_command, language) => ({ title: timeClockStrings.translate(language, 'clockOut') }),
  getUpdates: (defineUpdate) => [
    defineUpdate(getTimeClockEndpoint, (records, { input, occurredAt }, { membership }) =>
      updateEntry(records, input.entryId, (entry) =>
        applyClockOut(entry, input, occurredAt, getGeofence(membership, entry.siteId)),
      ),
    ),
  ],
});
