import type { InstantRange } from '../time';
import type { Shift } from './schemas';
import { doShiftsOverlap } from './shift-rules';

/**
 * Selects the `candidates` to add to a week that holds `siteShifts`. It skips an assigned candidate that overlaps a
 * shift of its member, and one open candidate per equal open shift, so that copying twice adds nothing.
 */
export function selectShiftCopies(
  candidates: Shift[],
  siteShifts: Shift[],
  getMemberShifts: (memberId: string) => InstantRange[],
): Shift[] {
  const unmatchedOpenShifts = siteShifts.filter((shift) => shift.memberId === null);
  const copies: Shift[] = [];
  // A daylight-saving change can leave a short shift with no duration.
  for (const candidate of candidates.filter(({ start, end }) => start < end)) {
    const { memberId, position, start, end } = candidate;
    if (memberId === null) {
      const matchIndex = unmatchedOpenShifts.findIndex(
        (shift) => shift.position === position && shift.start === start && shift.end === end,
      );
      if (matchIndex === -1) copies.push(candidate);
      else unmatchedOpenShifts.splice(matchIndex, 1);
    } else {
      const memberShifts = [...getMemberShifts(memberId), ...copies.filter((copy) => copy.memberId === memberId)];
      if (!memberShifts.some((shift) => doShiftsOverlap(shift, candidate))) copies.push(candidate);
    }
  }
  return copies;
}
