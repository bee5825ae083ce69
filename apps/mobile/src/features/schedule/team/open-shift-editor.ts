import { router } from 'expo-router';

export interface ShiftEditorTarget {
  siteId: string;
  date: string;
  /** Absent for a new shift. */
  shiftId?: string;
  /** The member of a new shift. */
  memberId?: string | null;
}

export function openShiftEditor({ siteId, date, shiftId, memberId }: ShiftEditorTarget): void {
  router.push({ pathname: '/team-schedule/shift', params: { siteId, date, shiftId, memberId: memberId ?? undefined } });
}
