import {
  convertLocalTimeToInstant,
  dateSchema,
  getLastPunchTime,
  isClockOutProbablyForgotten,
  localTimeSchema,
  type TimeEntry,
} from '@car-wash/domain';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useDevice } from '../../device/context';
import { useFormat, useLocale, useStrings } from '../../i18n';
import {
  Button,
  DateField,
  FormField,
  Sheet,
  SubmitButton,
  Text,
  TimeField,
  useFeedback,
  useZodForm,
  VStack,
} from '../../ui';
import { useRuntime } from '../session';
import { clockOutCommand } from './commands';
import { timeClockStrings } from './strings';
import type { TimeClock } from './use-time-clock';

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

function LeftAtSheet({ entry, onClose }: { entry: TimeEntry; onClose: () => void }): ReactElement {
  const t = useStrings(timeClockStrings);
  const format = useFormat();
  const { timezone } = useLocale();
  const { systemClock } = useDevice();
  const { outbox } = useRuntime();
  const { showSuccess } = useFeedback();
  const clockInDate = format.getDate(entry.clockIn);
  const form = useZodForm(createLeftAtSchema(entry, systemClock.getNow(), timezone), { date: clockInDate, time: '' });

  function saveClockOut(leftAt: string): void {
    onClose();
    outbox.enqueue(
      clockOutCommand,
      { entryId: entry.id, siteId: entry.siteId, location: null, leftAt },
      { metadata: { leftAtText: `${format.formatDate(format.getDate(leftAt))} · ${format.formatTime(leftAt)}` } },
    );
    showSuccess(t('clock_out'));
  }

  return (
    <Sheet
      title={t('forgottenTitle')}
      onClose={onClose}
      footer={<SubmitButton form={form} submitLabel={t('saveLeftAt')} onSubmit={saveClockOut} />}
    >
      <Text color="textMuted">{t('forgottenNote')}</Text>
      <FormField form={form} name="date">
        {(field) => (
          <DateField {...field} label={t('leftDate')} minimumDate={clockInDate} maximumDate={format.getToday()} />
        )}
      </FormField>
      <FormField form={form} name="time">
        {(field) => <TimeField {...field} label={t('leftTime')} />}
      </FormField>
    </Sheet>
  );
}

export interface ForgottenEntry {
  entry: TimeEntry;
  confirmStillWorking: () => void;
}

/** Returns the open entry when the member probably forgot to clock out, until they say that they are still working. */
export function useForgottenEntry({ openEntry, now }: TimeClock): ForgottenEntry | null {
  const { timezone } = useLocale();
  const [confirmedEntryId, setConfirmedEntryId] = useState<string>();
  if (!openEntry || openEntry.id === confirmedEntryId || !isClockOutProbablyForgotten(openEntry, now, timezone))
    return null;
  return { entry: openEntry, confirmStillWorking: () => setConfirmedEntryId(openEntry.id) };
}

export function ForgottenClockOutButtons({
  entry,
  confirmStillWorking,
  isOnHero,
}: ForgottenEntry & { isOnHero?: boolean }): ReactElement {
  const t = useStrings(timeClockStrings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <VStack>
      <Button variant={isOnHero ? 'accent' : 'primary'} label={t('enterLeftAt')} onPress={() => setIsSheetOpen(true)} />
      <Button variant={isOnHero ? 'onHero' : 'secondary'} label={t('stillWorking')} onPress={confirmStillWorking} />
      {isSheetOpen && <LeftAtSheet entry={entry} onClose={() => setIsSheetOpen(false)} />}
    </VStack>
  );
}
