import {
  formatDuration,
  getLastPunchTime,
  getMillisecondsBetween,
  getWorkedMinutes,
  type TimeEntry,
} from '@car-wash/domain';
import Coffee from 'lucide-react-native/icons/coffee';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import { useDevice } from '../../device/context';
import { commonStrings, useFormat, useStrings } from '../../i18n';
import { useFeedback, type Action } from '../../ui';
import { useRuntime } from '../session';
import { clockInCommand, clockOutCommand, endBreakCommand, startBreakCommand } from './commands';
import { readLocation } from './read-location';
import { timeClockStrings } from './strings';
import type { TimeClock } from './use-time-clock';

/** The opposite action replaces a pressed button at once, and a wet screen often registers two touches. */
const DOUBLE_TAP_WINDOW_MS = 1000;

export interface PunchActions {
  clockAction: Action;
  /** Present while on the clock. */
  breakAction?: Action;
}

/** Returns the punches that are possible now. Each is stored at the tap, before any location is read. */
export function usePunchActions({ query, openEntry, openBreak }: TimeClock, siteId: string): PunchActions {
  const t = useStrings(timeClockStrings);
  const tCommon = useStrings(commonStrings);
  const format = useFormat();
  const { system, systemClock, location } = useDevice();
  const { outbox } = useRuntime();
  const { showSuccess, confirm } = useFeedback();

  function ignoreDoubleTap(punch: () => void): () => void {
    const latestEntry = query.data?.entries.at(-1);
    return () => {
      const elapsedMs = latestEntry
        ? getMillisecondsBetween(getLastPunchTime(latestEntry), systemClock.getNow())
        : Infinity;
      if (Math.abs(elapsedMs) >= DOUBLE_TAP_WINDOW_MS) punch();
    };
  }

  function explainPermission(): Promise<boolean> {
    return confirm({
      icon: MapPin,
      title: t('locationTitle'),
      message: t('locationMessage'),
      confirmLabel: t('allowLocation'),
      cancelLabel: tCommon('notNow'),
    });
  }

  function clockIn(): void {
    const lateInput = readLocation(location, explainPermission).then((position) => ({ location: position }));
    const { occurredAt } = outbox.enqueue(
      clockInCommand,
      { entryId: system.generateUuid(), siteId, location: null },
      { lateInput },
    );
    showSuccess(t('clockedInAt', { time: format.formatTime(occurredAt) }));
  }

  function clockOut(entry: TimeEntry): void {
    const lateInput = readLocation(location).then((position) => ({ location: position }));
    const { occurredAt } = outbox.enqueue(
      clockOutCommand,
      { entryId: entry.id, siteId: entry.siteId, location: null },
      { lateInput },
    );
    showSuccess(t('clockedOutAfter', { duration: formatDuration(getWorkedMinutes(entry, occurredAt)) }));
  }

  function toggleBreak(entry: TimeEntry): void {
    const input = { entryId: entry.id, siteId: entry.siteId, breakId: openBreak?.id ?? system.generateUuid() };
    outbox.enqueue(openBreak ? endBreakCommand : startBreakCommand, input);
    showSuccess(t(openBreak ? 'end_break' : 'start_break'));
  }

  if (!openEntry) return { clockAction: { label: t('clockIn'), icon: LogIn, onPress: ignoreDoubleTap(clockIn) } };
  return {
    clockAction: { label: t('clockOut'), icon: LogOut, onPress: ignoreDoubleTap(() => clockOut(openEntry)) },
    breakAction: {
      label: t(openBreak ? 'endBreak' : 'startBreak'),
      icon: openBreak ? Play : Coffee,
      onPress: ignoreDoubleTap(() => toggleBreak(openEntry)),
    },
  };
}
