import {
  addMinutes,
  convertLocalTimeToInstant,
  dateSchema,
  findOpenEntry,
  getLastPunchTime,
  getLocalTime,
  getTimeClockEndpoint,
  localTimeSchema,
  MINUTES_PER_HOUR,
  type TimeEntry,
} from '@car-wash/domain';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useDevice } from '../../device/context';
import { useFormat, useLocale, useStrings } from '../../i18n';
import {
  Columns,
  DateField,
  EmptyState,
  FormField,
  FormScreen,
  Notice,
  QueryContent,
  Screen,
  TimeField,
  useCloseScreen,
  useZodForm,
} from '../../ui';
import { useEndpointQuery, useRuntime, useSiteName } from '../session';
import { clockOutCommand } from './commands';
import { PunchList } from './punch-list';
import { timeClockStrings } from './strings';

const USUAL_SHIFT_MINUTES = 8 * MINUTES_PER_HOUR;

function createLeftAtSchema(
  entry: TimeEntry,
  now: string,
  timezone: string,
): z.ZodType<string, { date: string; time: string }> {
  return z.object({ date: dateSchema, time: localTimeSchema }).transform(({ date, time }, context) => {
    const leftAt = convertLocalTimeToInstant(date, time, timezone);
    if (leftAt < getLastPunchTime(entry))
      context.addIssue({ code: 'custom', path: ['time'], message: 'left_before_last_punch' });
    if (leftAt > now) context.addIssue({ code: 'custom', path: ['time'], message: 'time_in_future' });
    return leftAt;
  });
}

function LeftAtForm({ entry }: { entry: TimeEntry }): ReactElement {
  const t = useStrings(timeClockStrings);
  const format = useFormat();
  const getSiteName = useSiteName();
  const { timezone } = useLocale();
  const { systemClock } = useDevice();
  const { outbox } = useRuntime();
  const closeScreen = useCloseScreen();
  const clockInDate = format.getDate(entry.clockIn);
  const usualEndTime = getLocalTime(addMinutes(entry.clockIn, USUAL_SHIFT_MINUTES), timezone);
  const form = useZodForm(createLeftAtSchema(entry, systemClock.getNow(), timezone), { date: clockInDate, time: '' });

  function saveClockOut(leftAt: string): void {
    outbox.enqueue(
      clockOutCommand,
      { entryId: entry.id, siteId: entry.siteId, location: null, leftAt },
      { metadata: { leftAtText: `${format.formatDate(format.getDate(leftAt))} · ${format.formatTime(leftAt)}` } },
    );
    closeScreen(t('clock_out'));
  }

  return (
    <FormScreen
      form={form}
      title={t('forgottenTitle')}
      subtitle={getSiteName(entry.siteId)}
      submitLabel={t('saveLeftAt')}
      onSubmit={saveClockOut}
    >
      <PunchList entries={[entry]} />
      <Columns>
        <FormField form={form} name="date">
          {(field) => (
            <DateField {...field} label={t('leftDate')} minimumDate={clockInDate} maximumDate={format.getToday()} />
          )}
        </FormField>
        <FormField form={form} name="time">
          {(field) => <TimeField {...field} label={t('leftTime')} initialPickerValue={usualEndTime} />}
        </FormField>
      </Columns>
      <Notice tone="primary" icon={Info} message={t('forgottenNote')} />
    </FormScreen>
  );
}

/** A screen and not a sheet: the iOS picker is a modal, and iOS does not reliably dismiss two nested modals at once. */
export function LeftAtScreen(): ReactElement {
  const t = useStrings(timeClockStrings);
  const query = useEndpointQuery(getTimeClockEndpoint, {});
  const openEntry = findOpenEntry(query.data?.entries ?? []);
  // Saving closes the entry before the screen has left.
  const [entry, setEntry] = useState(openEntry);
  if (openEntry && !entry) setEntry(openEntry);

  if (entry) return <LeftAtForm entry={entry} />;
  return (
    <Screen title={t('forgottenTitle')}>
      <QueryContent query={query}>
        {() => <EmptyState icon={Clock} title={t('notClockedIn')} message={t('notClockedInDetail')} />}
      </QueryContent>
    </Screen>
  );
}
