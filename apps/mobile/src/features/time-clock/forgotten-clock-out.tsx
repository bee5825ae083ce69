import { isClockOutProbablyForgotten, type TimeEntry } from '@car-wash/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useLocale, useStrings } from '../../i18n';
import { Button, VStack } from '../../ui';
import { timeClockStrings } from './strings';
import type { TimeClock } from './use-time-clock';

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
  confirmStillWorking,
  isOnHero,
}: ForgottenEntry & { isOnHero?: boolean }): ReactElement {
  const t = useStrings(timeClockStrings);
  return (
    <VStack>
      <Button
        variant={isOnHero ? 'accent' : 'primary'}
        label={t('enterLeftAt')}
        onPress={() => router.push('/time-clock/left-at')}
      />
      <Button variant={isOnHero ? 'onHero' : 'secondary'} label={t('stillWorking')} onPress={confirmStillWorking} />
    </VStack>
  );
}
