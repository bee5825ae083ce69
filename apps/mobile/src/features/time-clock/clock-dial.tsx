import { formatStopwatch, getMinutesBetween, getTotalWorkedMinutes, getWorkedMinutes } from '@car-wash/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormat, useStrings } from '../../i18n';
import { Pill, ProgressRing, Text, useHasLargeText, useNow, VStack } from '../../ui';
import { shiftStrings } from '../schedule/shifts/strings';
import { getShiftProgress, useClockShift } from '../schedule/shifts/use-clock-shift';
import { timeClockStrings } from './strings';
import type { TimeClock } from './use-time-clock';

const DIAL_SIZE = 250;
const FULL_DAY_MINUTES = 8 * 60;
/** The ring's inside does not grow with the text. */
const MAX_FONT_SCALE = 1.2;

export function ClockDial({
  timeClock: { openEntry, openBreak, todayEntries },
}: {
  timeClock: TimeClock;
}): ReactElement {
  const t = useStrings(timeClockStrings);
  const tShifts = useStrings(shiftStrings);
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const now = useNow(1000);
  const shift = useClockShift({ now, openEntry, todayEntries });
  const size = Math.min(DIAL_SIZE, useWindowDimensions().height * 0.36);
  const workedMinutes = openEntry ? getWorkedMinutes(openEntry, now) : getTotalWorkedMinutes(todayEntries, now);
  const stopwatchText = formatStopwatch(openBreak ? getMinutesBetween(openBreak.start, now) : workedMinutes);
  const fontSize = (size * 1.3) / stopwatchText.length;

  function renderStatus(): ReactElement {
    if (openBreak) return <Pill tone="primary" label={t('onBreak')} />;
    return openEntry ? <Pill tone="success" label={t('onTheClock')} /> : <Pill label={t('offTheClock')} />;
  }

  function getCaption(): string {
    if (openBreak) return t('since', { time: format.formatTime(openBreak.start) });
    if (openEntry && shift) {
      return tShifts(now < shift.end ? 'shiftEnds' : 'shiftEnded', { time: format.formatTime(shift.end) });
    }
    if (openEntry) return t('since', { time: format.formatTime(openEntry.clockIn) });
    if (todayEntries.length === 0 && shift?.date === format.getDate(now)) {
      return tShifts('shiftStarts', { time: format.formatTime(shift.start) });
    }
    return t('workedToday');
  }

  return (
    <VStack align="center">
      <ProgressRing
        size={size}
        fraction={openEntry && shift ? getShiftProgress(shift, now) : workedMinutes / FULL_DAY_MINUTES}
        color={openEntry && !openBreak ? 'primary' : 'borderStrong'}
      >
        <VStack gap="xs" align="center">
          {!hasLargeText && renderStatus()}
          <Text variant="display" isTabular allowFontScaling={false} style={{ fontSize }}>
            {stopwatchText}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {getCaption()}
          </Text>
        </VStack>
      </ProgressRing>
      {hasLargeText && renderStatus()}
    </VStack>
  );
}
