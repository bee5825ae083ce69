import { formatShiftHours, isSwapPending, type ShiftDetail, type TimeOffRequest } from '@car-wash/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinCaption, useFormat, useStrings } from '../../../i18n';
import { createThemedStyles, HStack, Icon, Pill, RADIUS, SIZE, SPACING, Text, Touchable, VStack } from '../../../ui';
import { useSiteName } from '../../session';
import { timeOffStrings } from '../time-off/strings';
import { TIME_OFF_ICONS } from '../time-off/time-off-appearance';
import { shiftStrings } from './strings';

const BADGE_FONT_SCALE = 1.3;

export function DayBadge({ date, isHighlighted }: { date: string; isHighlighted: boolean }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View accessible style={[styles.badge, isHighlighted && styles.highlightedBadge]}>
      <Text variant="label" color={isHighlighted ? 'onPrimary' : 'textMuted'} maxFontSizeMultiplier={BADGE_FONT_SCALE}>
        {format.formatDate(date, 'shortWeekday')}
      </Text>
      <Text
        variant="heading"
        color={isHighlighted ? 'onPrimary' : 'text'}
        isTabular
        maxFontSizeMultiplier={BADGE_FONT_SCALE}
      >
        {format.formatDate(date, 'day')}
      </Text>
    </View>
  );
}

function ShiftCard({ shift, now }: { shift: ShiftDetail; now: string }): ReactElement {
  const styles = useStyles();
  const t = useStrings(shiftStrings);
  const getSiteName = useSiteName();

  function renderStatus(): ReactElement | null {
    if (shift.start <= now && now < shift.end) return <Pill tone="success" label={t('now')} />;
    if (shift.swapRequest && isSwapPending(shift.swapRequest, now))
      return <Pill tone="warning" label={t('swapPending')} />;
    return null;
  }
  const status = renderStatus();

  return (
    <Touchable onPress={() => router.push(`/shifts/${shift.id}`)} style={styles.card}>
      <HStack fills wraps>
        <VStack gap="none" style={styles.cardText}>
          <Text variant="bodyStrong" color={shift.end <= now ? 'textMuted' : 'text'}>
            {formatShiftHours(shift)}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinCaption(shift.position, getSiteName(shift.siteId))}
          </Text>
        </VStack>
        {status}
      </HStack>
      {!status && <Icon icon={ChevronRight} color="textMuted" />}
    </Touchable>
  );
}

function TimeOffCard({ timeOff }: { timeOff: TimeOffRequest }): ReactElement {
  const styles = useStyles();
  const t = useStrings(timeOffStrings);
  const isApproved = timeOff.status === 'approved';
  const color = isApproved ? 'success' : 'textMuted';
  return (
    <Touchable
      onPress={() => router.push(`/time-off/${timeOff.id}`)}
      style={[styles.card, isApproved ? styles.approvedTimeOff : styles.pendingTimeOff]}
    >
      <Icon icon={TIME_OFF_ICONS[timeOff.type]} color={color} />
      <Text variant="bodyStrong" color={color}>
        {joinCaption(t(timeOff.type), !isApproved && t('pending'))}
      </Text>
    </Touchable>
  );
}

interface ScheduleDayProps {
  date: string;
  now: string;
  shifts: ShiftDetail[];
  timeOff: TimeOffRequest | undefined;
}

export function ScheduleDay({ date, now, shifts, timeOff }: ScheduleDayProps): ReactElement {
  const styles = useStyles();
  const t = useStrings(shiftStrings);
  const isToday = date === useFormat().getDate(now);
  return (
    <HStack gap="md">
      <DayBadge date={date} isHighlighted={isToday} />
      <VStack fills>
        {timeOff && <TimeOffCard timeOff={timeOff} />}
        {shifts.map((shift) => (
          <ShiftCard key={shift.id} shift={shift} now={now} />
        ))}
        {!timeOff && shifts.length === 0 && (
          <Text variant="caption" color="textMuted" style={styles.dayOff}>
            {t('off')}
          </Text>
        )}
      </VStack>
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { minWidth: 46, alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
  highlightedBadge: { backgroundColor: colors.primary },
  card: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cardText: { flexGrow: 1, maxWidth: '100%' },
  approvedTimeOff: { borderColor: colors.successMuted, backgroundColor: colors.successMuted },
  pendingTimeOff: { borderStyle: 'dashed', borderColor: colors.borderStrong, backgroundColor: colors.background },
  dayOff: { paddingLeft: SPACING.lg },
}));
