import { getShiftTimes, listDates } from '@car-wash/domain';
import { expect, test } from 'vitest';
import { buildGridRows } from '../../src/features/schedule/team/grid-rows';

const MONDAY = 1;
const DATES = listDates({ startDate: '2026-07-13', endDate: '2026-07-19' });

function createShift(date, memberId = 'ana') {
  return { id: date, memberId, ...getShiftTimes({ date, startTime: '07:00', endTime: '15:00' }, 'America/Chicago') };
}

function buildRows(siteShifts, commitments = {}) {
  const ana = { id: 'ana', commitments: { availability: null, approvedTimeOff: [], shifts: [], ...commitments } };
  const [openRow, memberRow] = buildGridRows({ members: [ana], shifts: siteShifts, presets: [] }, DATES, MONDAY);
  return { openRow, memberRow };
}

test('puts an unassigned shift in the row of open shifts', () => {
  const { openRow } = buildRows([createShift('2026-07-14', null)]);

  expect(openRow.cells.map(({ shifts }) => shifts.length)).toEqual([0, 1, 0, 0, 0, 0, 0]);
});

test('weekly hours count each shift of the week once, over all sites', () => {
  const siteShift = createShift('2026-07-14');
  const shifts = [siteShift, createShift('2026-07-15'), createShift('2026-07-20')];

  expect(buildRows([siteShift], { shifts }).memberRow.weekMinutes).toBe(960);
});

test('marks each day of approved time off', () => {
  const approvedTimeOff = [{ startDate: '2026-07-10', endDate: '2026-07-14', type: 'vacation' }];

  const { cells } = buildRows([], { approvedTimeOff }).memberRow;

  expect(cells.filter(({ timeOffType }) => timeOffType).map(({ date }) => date)).toEqual(['2026-07-13', '2026-07-14']);
});
