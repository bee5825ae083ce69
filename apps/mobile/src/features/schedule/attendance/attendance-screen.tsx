import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../../i18n';
import { Avatar, EmptyState, Pill, QueryList, Row, Screen } from '../../../ui';
import { RoleGuard, useCurrentSite } from '../../session';
import { attendanceStrings } from './strings';
import { ATTENDANCE_TONES, useSiteAttendance } from './use-attendance';

export function AttendanceScreen(): ReactElement {
  const t = useStrings(attendanceStrings);
  const format = useFormat();
  const { site } = useCurrentSite();
  const query = useSiteAttendance();
  return (
    <RoleGuard minimumRole="manager">
      <Screen title={t('title')} subtitle={site.name} isScrollable={false}>
        <QueryList
          query={query}
          getItems={(attendance) => attendance}
          renderItem={({ member, status, since }) => (
            <Row
              leading={<Avatar member={member} />}
              title={member.name}
              caption={t(`${status}_since`, { time: format.formatTime(since) })}
              trailing={<Pill tone={ATTENDANCE_TONES[status]} label={t(status)} />}
            />
          )}
          empty={<EmptyState icon={Users} title={t('empty')} />}
        />
      </Screen>
    </RoleGuard>
  );
}
