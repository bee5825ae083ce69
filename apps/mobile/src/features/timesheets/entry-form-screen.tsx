import {
  createTimeEntryEndpoint,
  getLocalEntryTimes,
  groupPunches,
  isClockOutProbablyForgotten,
  isInPayPeriod,
  mergePunchGroup,
  updateTimeEntryEndpoint,
  type MemberTimesheet,
  type PunchGroup,
  type TimeEntryValues,
  type TimesheetEntry,
} from '@car-wash/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { commonStrings, useFormat, useStrings } from '../../i18n';
import {
  FormField,
  FormScreen,
  goBack,
  Notice,
  QueryContent,
  Screen,
  SelectField,
  useCurrentScreenCheck,
  useFeedback,
  useZodForm,
} from '../../ui';
import { RoleGuard, useCurrentSite, useRuntime, useSiteName } from '../session';
import { MissingEntryState } from './entry-details';
import { createEntryFormSchema, type EntryFormOutput, type EntryFormValues } from './entry-form-schema';
import { BreakFields, ClockFields, WorkedTimePreview } from './entry-time-fields';
import { NoteField } from './note-sheet';
import { PeriodTimezone } from './pay-period';
import { timesheetStrings } from './strings';
import { TIMESHEET_QUERIES } from './timesheet';
import { useMemberTimesheet } from './use-member-timesheet';

interface EntryFormProps {
  timesheet: MemberTimesheet;
  /** Omit it to add an entry. */
  entry?: TimesheetEntry;
  /** The punches that saving resolves. */
  punchGroup?: PunchGroup;
}

function useDefaultValues(
  { timesheet, entry }: EntryFormProps,
  original: TimeEntryValues | undefined,
): EntryFormValues {
  const { member, period } = timesheet;
  const now = useDevice().systemClock.getNow();
  const today = useFormat().getToday();
  const currentSiteId = useCurrentSite().site.id;

  if (original) {
    const isOpen =
      entry !== undefined && original.clockOut === null && !isClockOutProbablyForgotten(entry, now, period.timezone);
    return { ...getLocalEntryTimes(original, period.timezone), siteId: original.siteId, isOpen, note: '' };
  }
  const date = today < period.endDate ? today : period.endDate;
  const siteId = member.siteIds.includes(currentSiteId) ? currentSiteId : (member.siteIds[0] ?? '');
  return {
    siteId,
    clockInDate: date,
    clockInTime: '',
    clockOutDate: date,
    clockOutTime: null,
    isOpen: false,
    breaks: [],
    note: '',
  };
}

function EntryForm(props: EntryFormProps): ReactElement {
  const { timesheet, entry, punchGroup } = props;
  const { member, period } = timesheet;
  const t = useStrings(timesheetStrings);
  const tCommon = useStrings(commonStrings);
  const format = useFormat();
  const getSiteName = useSiteName();
  const { system, systemClock } = useDevice();
  const { writeOnline } = useRuntime();
  const { showSuccess } = useFeedback();
  const isCurrentScreen = useCurrentScreenCheck();
  const [entryId] = useState(() => entry?.id ?? system.generateUuid());
  const originalValues = punchGroup ? mergePunchGroup(punchGroup, entry) : entry;
  const form = useZodForm(
    createEntryFormSchema(period.timezone, systemClock, originalValues),
    useDefaultValues(props, originalValues),
  );
  const siteOptions = member.siteIds.map((siteId) => ({ value: siteId, label: getSiteName(siteId) }));

  async function saveEntry(values: EntryFormOutput): Promise<void> {
    const input = { ...values, entryId, conflictIds: punchGroup?.punches.map(({ id }) => id) };
    if (entry) await writeOnline(updateTimeEntryEndpoint, { ...input, version: entry.version }, TIMESHEET_QUERIES);
    else await writeOnline(createTimeEntryEndpoint, { ...input, memberId: member.id }, TIMESHEET_QUERIES);
    showSuccess(t('entrySaved'));

    if (!isCurrentScreen()) return;
    if (isInPayPeriod(period, values.clockIn)) return goBack();
    const params = { memberId: member.id, date: format.getDate(values.clockIn) };
    router.dismissTo({ pathname: '/timesheets/[memberId]', params });
  }

  return (
    <FormScreen
      needsConnection
      title={t(entry ? 'editEntry' : 'addEntry')}
      subtitle={member.name}
      form={form}
      submitLabel={t('saveEntry')}
      onSubmit={saveEntry}
    >
      {punchGroup && <Notice tone="primary" icon={Info} message={t('punchesApplied')} />}
      <WorkedTimePreview form={form} originalValues={originalValues} />
      {siteOptions.length > 1 && (
        <FormField form={form} name="siteId">
          {(field) => <SelectField {...field} label={tCommon('site')} options={siteOptions} />}
        </FormField>
      )}
      <ClockFields form={form} canBeOpen={!member.isDeactivated && !entry?.clockOut} />
      <BreakFields form={form} paidBreakLimitMinutes={period.paidBreakLimitMinutes} />
      <FormField form={form} name="note">
        {(field) => <NoteField {...field} memberName={member.name} />}
      </FormField>
    </FormScreen>
  );
}

function EntryFormLoader(): ReactElement {
  const t = useStrings(timesheetStrings);
  const { entryId, conflictEntryId } = useLocalSearchParams<{ entryId?: string; conflictEntryId?: string }>();
  const { query, isReviewer } = useMemberTimesheet();
  // The form keeps the version that it opened with, so the server refuses a save over someone else's change.
  const [timesheet, setTimesheet] = useState(query.data);
  if (!timesheet && query.data) setTimesheet(query.data);

  const entry = timesheet?.entries.find(({ id }) => id === entryId);
  const punchGroup = groupPunches(timesheet?.conflicts ?? []).find(
    ({ firstPunch }) => firstPunch.entryId === conflictEntryId,
  );
  if (!timesheet || !isReviewer || (entryId && !entry) || (conflictEntryId && !punchGroup)) {
    return (
      <Screen needsConnection title={t('entry')}>
        <QueryContent query={query}>{() => <MissingEntryState />}</QueryContent>
      </Screen>
    );
  }
  return (
    <PeriodTimezone period={timesheet.period}>
      <EntryForm timesheet={timesheet} entry={entry} punchGroup={punchGroup} />
    </PeriodTimezone>
  );
}

export function EntryFormScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <EntryFormLoader />
    </RoleGuard>
  );
}
