import { formatCompactTime, type LocalShiftTimes } from '@car-wash/domain';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinCaption, useStrings } from '../../../i18n';
import { createThemedStyles, FONTS, Icon, SIZE, SPACING, Text, Touchable, type ColorName } from '../../../ui';
import { scheduleStrings } from '../strings';
import { TIME_OFF_ICONS } from '../time-off/time-off-appearance';
import type { GridCell, GridShift } from './grid-rows';
import { openShiftEditor } from './open-shift-editor';
import { teamScheduleStrings } from './strings';

/** Seven columns leave no room for larger text. Each tile has a full accessible name instead. */
export const GRID_FONT_SCALE = 1.15;

/** An accessible name contains the visible text, so that voice control can match it. */
function formatTileText({ startTime, endTime }: LocalShiftTimes): string {
  return `${formatCompactTime(startTime)} ${formatCompactTime(endTime)}`;
}

function TileTimes({ shift, color }: { shift: LocalShiftTimes; color: ColorName }): ReactElement {
  const styles = useStyles();
  const textProps = {
    variant: 'label',
    color,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: GRID_FONT_SCALE,
  } as const;
  return (
    <>
      <Text {...textProps}>{formatCompactTime(shift.startTime)}</Text>
      <Text {...textProps} style={styles.endTime}>
        {formatCompactTime(shift.endTime)}
      </Text>
    </>
  );
}

function ShiftTile({ shift, cellLabel }: { shift: GridShift; cellLabel: string }): ReactElement {
  const styles = useStyles();
  const t = useStrings(scheduleStrings);
  // Overtime belongs to the whole week, so the row shows it.
  const dayWarnings = shift.warnings.filter((warning) => warning !== 'over_40_hours');
  const hasWarning = dayWarnings.length > 0;
  const warningTexts = dayWarnings.map((warning) => t(warning));
  return (
    <Touchable
      aria-label={joinCaption(
        cellLabel,
        formatTileText(shift),
        shift.position,
        !shift.isPublished && t('draft'),
        ...warningTexts,
      )}
      onPress={() => openShiftEditor({ ...shift, shiftId: shift.id })}
      style={[
        styles.tile,
        shift.isPublished ? styles.publishedTile : styles.draftTile,
        hasWarning && styles.warningTile,
      ]}
    >
      <TileTimes shift={shift} color={hasWarning ? 'warning' : 'primary'} />
    </Touchable>
  );
}

interface GridCellViewProps {
  cell: GridCell;
  /** Names the member and the day. */
  label: string;
  onAddShift: () => void;
}

export function GridCellView({ cell, label, onAddShift }: GridCellViewProps): ReactElement {
  const styles = useStyles();
  const t = useStrings(teamScheduleStrings);
  const tSchedule = useStrings(scheduleStrings);
  const { shifts, otherSiteShifts, timeOffType, isUnavailable } = cell;
  const restrictionText = timeOffType ? tSchedule('on_time_off') : isUnavailable && tSchedule('outside_availability');

  return (
    <View style={styles.cell}>
      {shifts.map((shift) => (
        <ShiftTile key={shift.id} shift={shift} cellLabel={label} />
      ))}
      {otherSiteShifts.map((shift) => (
        <Touchable
          key={shift.id}
          aria-label={joinCaption(label, t('otherSite'), formatTileText(shift), t('addShift'))}
          onPress={onAddShift}
          style={[styles.tile, styles.otherSiteTile]}
        >
          <TileTimes shift={shift} color="textMuted" />
        </Touchable>
      ))}
      {shifts.length + otherSiteShifts.length === 0 && (
        <Touchable
          aria-label={joinCaption(label, restrictionText, t('addShift'))}
          onPress={onAddShift}
          style={[styles.tile, styles.emptyTile, timeOffType && styles.timeOffTile]}
        >
          {timeOffType && <Icon icon={TIME_OFF_ICONS[timeOffType]} size={16} color="success" />}
          {!timeOffType && isUnavailable && <Icon icon={X} size={14} color="borderStrong" />}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, gap: SPACING.xs },
  tile: { minHeight: SIZE.minTouchTarget + 2, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  endTime: { fontFamily: FONTS.regular },
  publishedTile: { backgroundColor: colors.primaryMuted },
  draftTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.primary },
  warningTile: { borderColor: colors.warning, backgroundColor: colors.warningMuted },
  otherSiteTile: { backgroundColor: colors.surfaceMuted },
  emptyTile: { flexGrow: 1, backgroundColor: colors.background },
  timeOffTile: { backgroundColor: colors.successMuted },
}));
