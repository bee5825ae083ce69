import { WEEKLY_SCHEDULE_LIMIT_MINUTES, type ShiftWarning } from '@car-wash/domain';
import { FlashList } from '@shopify/flash-list';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { joinCaption, useFormat, useStrings } from '../../../i18n';
import {
  Avatar,
  createThemedStyles,
  HStack,
  IconTile,
  Pill,
  RADIUS,
  RowGroupItem,
  SIZE,
  SPACING,
  Text,
  useRefreshControl,
  VStack,
} from '../../../ui';
import { formatScheduledHours } from '../schedule-format';
import { scheduleStrings } from '../strings';
import { GRID_FONT_SCALE, GridCellView } from './grid-cell';
import type { GridRow } from './grid-rows';
import { openShiftEditor } from './open-shift-editor';
import { teamScheduleStrings } from './strings';

const AVATAR_SIZE = 24;

function DayHeadings({ dates }: { dates: string[] }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const today = format.getToday();
  return (
    <HStack gap="xs" style={styles.dayHeadings}>
      {dates.map((date) => (
        <VStack key={date} accessible fills gap="none" align="center">
          <Text
            variant="label"
            color={date === today ? 'primary' : 'textMuted'}
            maxFontSizeMultiplier={GRID_FONT_SCALE}
          >
            {format.formatDate(date, 'shortWeekday')}
          </Text>
          <Text
            variant="bodyStrong"
            color={date === today ? 'primary' : 'text'}
            isTabular
            maxFontSizeMultiplier={GRID_FONT_SCALE}
          >
            {format.formatDate(date, 'day')}
          </Text>
        </VStack>
      ))}
    </HStack>
  );
}

function useRowWarningLabels({ member, weekMinutes, cells }: GridRow): string[] {
  const t = useStrings(teamScheduleStrings);
  const tSchedule = useStrings(scheduleStrings);
  const format = useFormat();

  function describeDays(warning: ShiftWarning, key: 'timeOffOn' | 'unavailableOn'): string | false {
    const days = cells
      .filter(({ shifts }) => shifts.some(({ warnings }) => warnings.includes(warning)))
      .map(({ date }) => format.formatDate(date, 'shortWeekday'));
    return days.length > 0 && t(key, { days: days.join(', ') });
  }

  if (!member) return [];
  return [
    !member.isAtSite && t('leftSite'),
    describeDays('on_time_off', 'timeOffOn'),
    describeDays('outside_availability', 'unavailableOn'),
    weekMinutes > WEEKLY_SCHEDULE_LIMIT_MINUTES && tSchedule('over_40_hours'),
  ].filter((label) => label !== false);
}

const GridRowView = memo(function GridRowView({ row, siteId }: { row: GridRow; siteId: string }): ReactElement {
  const styles = useStyles();
  const t = useStrings(teamScheduleStrings);
  const format = useFormat();
  const warningLabels = useRowWarningLabels(row);
  const { member } = row;
  const name = member?.name ?? t('openShifts');
  const newShiftMemberId = member?.isAtSite ? member.id : null;

  return (
    <VStack style={styles.row}>
      <HStack>
        {member ? <Avatar member={member} size={AVATAR_SIZE} /> : <IconTile icon={CalendarPlus} size={AVATAR_SIZE} />}
        <HStack fills wraps gap="xs">
          <Text variant="captionStrong" style={styles.name}>
            {name}
          </Text>
          {warningLabels.map((label) => (
            <Pill key={label} tone="warning" label={label} />
          ))}
        </HStack>
        <Text variant="caption" color="textMuted" isTabular>
          {formatScheduledHours(row.weekMinutes)}
        </Text>
      </HStack>
      <HStack gap="xs" align="stretch">
        {row.cells.map((cell) => (
          <GridCellView
            key={cell.date}
            cell={cell}
            label={joinCaption(name, format.formatDate(cell.date))}
            onAddShift={() => openShiftEditor({ siteId, date: cell.date, memberId: newShiftMemberId })}
          />
        ))}
      </HStack>
    </VStack>
  );
});

interface TeamGridProps {
  siteId: string;
  dates: string[];
  rows: GridRow[];
  onRefresh: () => Promise<unknown>;
}

/** The day headings stay in place while the virtualized rows scroll. */
export function TeamGrid({ siteId, dates, rows, onRefresh }: TeamGridProps): ReactElement {
  const styles = useStyles();
  const t = useStrings(teamScheduleStrings);
  return (
    <View style={styles.grid}>
      <DayHeadings dates={dates} />
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        refreshControl={useRefreshControl(onRefresh)}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.listContent}
        ListFooterComponent={
          <Text variant="caption" color="textMuted" isCentered style={styles.footer}>
            {t('invitedNote')}
          </Text>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={false} isLast={index === rows.length - 1}>
            <GridRowView row={item} siteId={siteId} />
          </RowGroupItem>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flex: 1, paddingHorizontal: SIZE.screenPadding },
  listContent: { paddingBottom: SPACING.lg },
  dayHeadings: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  footer: { paddingTop: SPACING.md },
  row: { padding: 10 },
  name: { flexGrow: 1 },
}));
