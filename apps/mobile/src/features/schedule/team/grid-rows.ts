import {
  getScheduledMinutes,
  getShiftWarnings,
  getWeekday,
  listWeekdayWindows,
  type MemberCommitments,
  type Shift,
  type ShiftTimes,
  type ShiftWarning,
  type TeamSchedule,
  type TeamScheduleMember,
  type TimeOffType,
} from '@car-wash/domain';

const OPEN_SHIFTS_ROW_ID = 'open-shifts';
const NO_COMMITMENTS: MemberCommitments = { availability: null, approvedTimeOff: [], shifts: [] };

export type GridShift = Shift & { warnings: ShiftWarning[] };

export interface GridCell {
  date: string;
  shifts: GridShift[];
  otherSiteShifts: (ShiftTimes & { id: string })[];
  timeOffType: TimeOffType | undefined;
  isUnavailable: boolean;
}

export interface GridRow {
  id: string;
  /** Null for the row of open shifts. */
  member: TeamScheduleMember | null;
  /** Includes the member's shifts at other sites. */
  weekMinutes: number;
  cells: GridCell[];
}

function buildGridRow(
  member: TeamScheduleMember | null,
  siteShifts: Shift[],
  dates: string[],
  weekStartDay: number,
): GridRow {
  const commitments = member?.commitments ?? NO_COMMITMENTS;
  const shifts = siteShifts
    .filter(({ memberId }) => memberId === (member?.id ?? null))
    .map((shift) => ({ ...shift, warnings: getShiftWarnings(shift, commitments, weekStartDay) }));
  const otherSiteShifts = commitments.shifts.filter(
    ({ id, date }) => dates.includes(date) && !shifts.some((shift) => shift.id === id),
  );
  const cells = dates.map((date) => ({
    date,
    shifts: shifts.filter((shift) => shift.date === date),
    otherSiteShifts: otherSiteShifts.filter((shift) => shift.date === date),
    timeOffType: commitments.approvedTimeOff.find(({ startDate, endDate }) => startDate <= date && date <= endDate)
      ?.type,
    isUnavailable: listWeekdayWindows(commitments.availability, getWeekday(date)).length === 0,
  }));
  return {
    id: member?.id ?? OPEN_SHIFTS_ROW_ID,
    member,
    weekMinutes: getScheduledMinutes([...shifts, ...otherSiteShifts]),
    cells,
  };
}

/** Returns the row of open shifts, then one row per member. `dates` are the dates of the workweek. */
export function buildGridRows({ members, shifts }: TeamSchedule, dates: string[], weekStartDay: number): GridRow[] {
  return [null, ...members].map((member) => buildGridRow(member, shifts, dates, weekStartDay));
}

export function listGridDrafts(rows: GridRow[]): GridShift[] {
  return rows.flatMap(({ cells }) => cells.flatMap(({ shifts }) => shifts)).filter(({ isPublished }) => !isPublished);
}
