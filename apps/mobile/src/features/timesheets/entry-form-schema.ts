import {
  convertLocalEntryTimes,
  dateSchema,
  getEntryTimeProblems,
  getWorkedMinutes,
  idSchema,
  localTimeSchema,
  MAX_BREAKS_PER_ENTRY,
  timesheetNoteSchema,
  type SystemClock,
  type TimeEntryValues,
} from '@car-wash/domain';
import { z } from 'zod';

const entryFieldsSchema = z.object({
  siteId: idSchema,
  clockInDate: dateSchema,
  clockInTime: localTimeSchema,
  isOpen: z.boolean(),
  clockOutDate: dateSchema,
  clockOutTime: localTimeSchema.nullable(),
  breaks: z
    .array(z.object({ id: idSchema, startTime: localTimeSchema, endTime: localTimeSchema.nullable() }))
    .max(MAX_BREAKS_PER_ENTRY),
  note: z.string(),
});

export type EntryFormValues = z.infer<typeof entryFieldsSchema>;
export type EntryFormOutput = TimeEntryValues & { note: string };

/** Maps a path of `getEntryTimeProblems` to the field that shows it. */
function getFieldPath(problemPath: string): string[] {
  return problemPath.startsWith('breaks.') ? [...problemPath.split('.'), 'endTime'] : [`${problemPath}Time`];
}

function convertFormTimes(
  fields: EntryFormValues,
  timezone: string,
  originalValues: TimeEntryValues | undefined,
): Omit<TimeEntryValues, 'siteId'> {
  const clockOutTime = fields.isOpen ? null : fields.clockOutTime;
  return convertLocalEntryTimes({ ...fields, clockOutTime }, timezone, originalValues);
}

/** `originalValues` are the instants that the form opened with. */
export function createEntryFormSchema(
  timezone: string,
  systemClock: SystemClock,
  originalValues: TimeEntryValues | undefined,
): z.ZodType<EntryFormOutput, EntryFormValues> {
  return entryFieldsSchema.transform((fields, context) => {
    const times = convertFormTimes(fields, timezone, originalValues);
    const problems =
      !fields.isOpen && fields.clockOutTime === null
        ? { clockOut: 'required' }
        : getEntryTimeProblems(times, systemClock.getNow());
    for (const [path, code] of Object.entries(problems)) {
      context.addIssue({ code: 'custom', path: getFieldPath(path), message: code });
    }

    // The note is parsed here, so that a missing note does not hide the problems of the times.
    const note = timesheetNoteSchema.safeParse(fields.note);
    for (const issue of note.error?.issues ?? []) context.addIssue({ ...issue, path: ['note'] });
    return { ...times, siteId: fields.siteId, note: note.data ?? '' };
  });
}

/** Returns the worked minutes that saving `values` would give, or null while its times are incomplete or invalid. */
export function getFormWorkedMinutes(
  values: unknown,
  timezone: string,
  now: string,
  originalValues: TimeEntryValues | undefined,
): number | null {
  const fields = entryFieldsSchema.safeParse(values).data;
  if (!fields || (!fields.isOpen && fields.clockOutTime === null)) return null;
  const times = convertFormTimes(fields, timezone, originalValues);
  return Object.keys(getEntryTimeProblems(times, now)).length > 0 ? null : getWorkedMinutes(times, now);
}
