import {
  canAccessSite,
  getEntryTimeProblems,
  type createTimeEntryEndpoint,
  type ParsedEndpointInput,
  type TimeEntryValues,
  type updateTimeEntryEndpoint,
  type voidTimeEntryEndpoint,
} from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { ConflictError, InvalidInputError, NotFoundError } from '../../http/errors';
import { assertCanApproveFor } from '../workspace/access';
import { resolveConflicts } from './conflicts';
import {
  insertEntry,
  insertEntryChanges,
  lockEntry,
  pickEntryValues,
  updateEntryStatus,
  updateEntryValues,
} from './entry-store';
import { getTimesheetMember, type StoredEntry } from './queries';
import { notifyTimesheetChange, publishTimeRecords } from './timesheet-events';

async function assertValidValues(context: RequestContext, memberId: string, values: TimeEntryValues): Promise<void> {
  const member = await getTimesheetMember(context, memberId);
  if (!canAccessSite(member, values.siteId)) throw new NotFoundError('siteId', values.siteId);
  assertCanApproveFor(context, memberId);

  const problems = getEntryTimeProblems(values, context.now);
  if (Object.keys(problems).length > 0) {
    throw new InvalidInputError('invalid_input', `Invalid entry times: ${JSON.stringify(problems)}`, problems);
  }
}

function assertEditable({ id, status }: StoredEntry): void {
  if (status === 'approved') throw new ConflictError('time_entry_approved', `entryId=${id} must be reopened first`);
  if (status === 'voided') throw new ConflictError('time_entry_voided', `entryId=${id} is voided`);
}

export async function createTimeEntry(
  context: RequestContext,
  input: ParsedEndpointInput<typeof createTimeEntryEndpoint>,
): Promise<void> {
  const { entryId, memberId, note, conflictIds } = input;
  await assertValidValues(context, memberId, input);

  const newValues = pickEntryValues(input);
  await insertEntry(context, { id: entryId, memberId }, newValues);
  await insertEntryChanges(context, [entryId], { kind: 'created', note, newValues });
  await resolveConflicts(context, { memberId, conflictIds, note, isDismissed: false });
  await notifyTimesheetChange(context, 'created', memberId, input.clockIn);
  publishTimeRecords(context, [input]);
}

export async function updateTimeEntry(
  context: RequestContext,
  input: ParsedEndpointInput<typeof updateTimeEntryEndpoint>,
): Promise<void> {
  const entry = await lockEntry(context, input);
  const { id, memberId } = entry;
  const { note, conflictIds } = input;
  assertEditable(entry);
  if (entry.clockOut !== null && input.clockOut === null) {
    throw new InvalidInputError('invalid_input', `entryId=${id} is closed and needs clockOut`, {
      clockOut: 'required',
    });
  }
  await assertValidValues(context, memberId, input);

  const newValues = pickEntryValues(input);
  await updateEntryValues(context, id, newValues);
  await insertEntryChanges(context, [id], { kind: 'edited', note, oldValues: pickEntryValues(entry), newValues });
  await resolveConflicts(context, { memberId, conflictIds, note, isDismissed: false });
  await notifyTimesheetChange(context, 'edited', memberId, input.clockIn);
  publishTimeRecords(context, [entry, { memberId, siteId: input.siteId }]);
}

export async function voidTimeEntry(
  context: RequestContext,
  input: ParsedEndpointInput<typeof voidTimeEntryEndpoint>,
): Promise<void> {
  const entry = await lockEntry(context, input);
  assertEditable(entry);

  await updateEntryStatus(context, [entry.id], 'voided');
  await insertEntryChanges(context, [entry.id], {
    kind: 'voided',
    note: input.note,
    oldValues: pickEntryValues(entry),
  });
  await notifyTimesheetChange(context, 'voided', entry.memberId, entry.clockIn);
  publishTimeRecords(context, [entry]);
}
