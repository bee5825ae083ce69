import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commonStrings, useStrings } from '../../i18n';
import {
  Button,
  createThemedStyles,
  HeroBubbles,
  HStack,
  Icon,
  ProgressBar,
  RADIUS,
  SkeletonBlock,
  SPACING,
  Text,
  Touchable,
  useIsNarrowScreen,
  VStack,
} from '../../ui';
import { shiftStrings } from '../schedule/shifts/strings';
import { getShiftProgress, useClockShift } from '../schedule/shifts/use-clock-shift';
import { useCurrentSite, useIsSending } from '../session';
import { TIME_CLOCK_PARTITION_KEY } from './commands';
import { ForgottenClockOutButtons, useForgottenEntry } from './forgotten-clock-out';
import { timeClockStrings } from './strings';
import { useClockSummary } from './use-clock-summary';
import { usePunchActions } from './use-punch-actions';
import { useTimeClock } from './use-time-clock';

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
  const tShifts = useStrings(shiftStrings);
  const timeClock = useTimeClock(10_000);
  const shift = useClockShift(timeClock);
  const forgottenEntry = useForgottenEntry(timeClock);
  const { status, headline, isRunning, caption } = useClockSummary(timeClock, shift, forgottenEntry !== null);
  const { clockAction, breakAction } = usePunchActions(timeClock, useCurrentSite().site.id);
  const isNarrow = useIsNarrowScreen();
  const isSending = useIsSending(TIME_CLOCK_PARTITION_KEY);
  if (!timeClock.query.data) return <ClockCardSkeleton />;

  return (
    <VStack gap="lg" style={styles.card}>
      <HeroBubbles />
      <Touchable accessibilityHint={t('title')} onPress={() => router.push('/time-clock')} style={styles.summary}>
        <HStack wraps>
          {isRunning && <View style={styles.statusDot} />}
          <Text variant="label" color={isRunning ? 'accent' : 'onHeroMuted'}>
            {status}
          </Text>
          {isSending && (
            <HStack gap="xs">
              <Icon icon={Clock} size={14} color="onHeroMuted" />
              <Text variant="label" color="onHeroMuted">
                {tCommon('sending')}
              </Text>
            </HStack>
          )}
        </HStack>
        <Text
          variant={isRunning ? 'display' : 'title'}
          color="onHero"
          isTabular={isRunning}
          style={isNarrow && !isRunning && styles.narrowHeadline}
        >
          {headline}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {caption}
        </Text>
      </Touchable>
      {shift && isRunning && (
        <ProgressBar
          label={tShifts('shiftProgress')}
          fraction={getShiftProgress(shift, timeClock.now)}
          color="accent"
          trackColor="heroRaised"
        />
      )}
      {forgottenEntry ? (
        <ForgottenClockOutButtons {...forgottenEntry} isOnHero />
      ) : (
        <HStack wraps align="stretch">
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
  narrowHeadline: { fontSize: 23 },
  statusDot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
