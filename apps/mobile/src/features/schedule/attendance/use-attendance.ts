import { getAttendanceStatus, listAttendanceEndpoint, type Attendance, type AttendanceStatus } from '@car-wash/domain';
import { useNow, type QueryState, type Tone } from '../../../ui';
import { useCurrentSite, useEndpointQuery, useIsManager } from '../../session';

/** In display order. */
export const ATTENDANCE_TONES: Record<AttendanceStatus, Tone> = {
  late: 'danger',
  clocked_in: 'success',
  on_break: 'primary',
  expected: 'neutral',
};

export type SiteAttendance = Attendance & { id: string; status: AttendanceStatus };

/** Returns the attendance of the current site, with late members first. Staff get no data. */
export function useSiteAttendance(): QueryState<SiteAttendance[]> {
  const now = useNow();
  const isManager = useIsManager();
  const { site } = useCurrentSite();
  const query = useEndpointQuery(listAttendanceEndpoint, { siteId: site.id }, { isEnabled: isManager });
  if (!isManager || !query.data) return { ...query, data: undefined };

  const statuses = Object.keys(ATTENDANCE_TONES);
  const data = query.data.attendance
    .map((attendance) => ({ ...attendance, id: attendance.member.id, status: getAttendanceStatus(attendance, now) }))
    .sort((first, second) => statuses.indexOf(first.status) - statuses.indexOf(second.status));
  return { ...query, data };
}
