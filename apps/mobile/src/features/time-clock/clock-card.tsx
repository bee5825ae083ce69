import { formatDuration, getMinutesBetween, getTotalWorkedMinutes, getWorkedMinutes } from '@car-wash/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commonStrings, useFormat, useStrings } from '../../i18n';
import {
  Button,
  createThemedStyles,
  HeroBubbles,
  HStack,
  RADIUS,
  SkeletonBlock,
  SPACING,
  Text,
  Touchable,
  VStack,
} from '../../ui';
import { useCurrentSite, useIsSending, useSiteName } from '../session';
import { TIME_CLOCK_PARTITION_KEY } from './commands';
import { ForgottenClockOutButtons, useForgottenEntry } from './forgotten-clock-out';
import { timeClockStrings } from './strings';
import { usePunchActions } from './use-punch-actions';
import { useTimeClock, type TimeClock } from './use-time-clock';

interface ClockSummary {
  status: string;
  headline: string;
  /** The headline is a running duration. */
  isRunning: boolean;
  caption: string;
}

function useClockSummary(
  { now, openEntry, openBreak, todayEntries, weekMinutes }: TimeClock,
  isForgotten: boolean,
): ClockSummary {
  const t = useStrings(timeClockStrings);
  const format = useFormat();
  const getSiteName = useSiteName();

  if (!openEntry) {
    const hasWorkedToday = todayEntries.length > 0;
    return {
      status: t(hasWorkedToday ? 'workedToday' : 'offTheClock'),
      headline: hasWorkedToday ? formatDuration(getTotalWorkedMinutes(todayEntries, now)) : t('ready'),
      isRunning: false,
      caption: t('thisWeek', { duration: formatDuration(weekMinutes) }),
    };
  }
  if (isForgotten) {
    const caption = t('forgottenMessage', { time: format.formatDayAndTime(openEntry.clockIn) });
    return { status: t('forgottenLabel'), headline: t('forgottenTitle'), isRunning: false, caption };
  }
  const workedDuration = formatDuration(Math.floor(getWorkedMinutes(openEntry, now)));
  if (openBreak) {
    const headline = formatDuration(Math.max(0, Math.floor(getMinutesBetween(openBreak.start, now))));
    return { status: t('onBreak'), headline, isRunning: true, caption: t('workedSoFar', { duration: workedDuration }) };
  }
  const caption = [t('since', { time: format.formatTime(openEntry.clockIn) }), getSiteName(openEntry.siteId)]
    .filter(Boolean)
    .join(' · ');
  return { status: t('onTheClock'), headline: workedDuration, isRunning: true, caption };
}

function ClockCardSkeleton(): ReactElement {
  const t = useStrings(commonStrings);
  return (
    <VStack gap="md" accessible role="progressbar" aria-label={t('loading')} style={useStyles().card}>
      <SkeletonBlock color="heroRaised" width="30%" height={14} />
      <SkeletonBlock color="heroRaised" width="60%" height={44} />
      <SkeletonBlock color="heroRaised" height={54} />
    </VStack>
  );
}

export function ClockCard(): ReactElement {
  const styles = useStyles();
  const t = useStrings(timeClockStrings);
  const tCommon = useStrings(commonStrings);
  const timeClock = useTimeClock(10_000);
  const forgottenEntry = useForgottenEntry(timeClock);
  const { status, headline, isRunning, caption } = useClockSummary(timeClock, forgottenEntry !== null);
  const { clockAction, breakAction } = usePunchActions(timeClock, useCurrentSite().site.id);
  const isSending = useIsSending(TIME_CLOCK_PARTITION_KEY);
  if (!timeClock.query.data) return <ClockCardSkeleton />;

  return (
    <VStack gap="lg" style={styles.card}>
      <HeroBubbles />
      <Touchable accessibilityHint={t('title')} onPress={() => router.push('/time-clock')} style={styles.summary}>
        <HStack>
          {isRunning && <View style={styles.statusDot} />}
          <Text variant="label" color={isRunning ? 'accent' : 'onHeroMuted'}>
            {status}
          </Text>
          {isSending && (
            <Text variant="label" color="onHeroMuted">
              {tCommon('sending')}
            </Text>
          )}
        </HStack>
        <Text variant={isRunning ? 'display' : 'title'} color="onHero" isTabular>
          {headline}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {caption}
        </Text>
      </Touchable>
      {forgottenEntry ? (
        <ForgottenClockOutButtons {...forgottenEntry} isOnHero />
      ) : (
        <HStack align="stretch">
          {breakAction && <Button {...breakAction} variant="onHero" fills />}
          <Button {...clockAction} variant="accent" fills />
        </HStack>
      )}
    </VStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.xl, borderRadius: RADIUS.hero, backgroundColor: colors.hero, overflow: 'hidden' },
  summary: { gap: SPACING.xs },
  statusDot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
