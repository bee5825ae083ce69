import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../../i18n';
import { Avatar, EmptyState, Pill, QueryList, Row, Screen } from '../../../ui';
import { ContactButtons } from '../../profile/contact-buttons';
import { RoleGuard, useCurrentSite, useRuntime, useSiteMembers } from '../../session';
import { attendanceStrings } from './strings';
import { ATTENDANCE_TONES, useSiteAttendance, type SiteAttendance } from './use-attendance';

function AttendanceRow({ attendance: { member, status, since } }: { attendance: SiteAttendance }): ReactElement {
  const t = useStrings(attendanceStrings);
  const format = useFormat();
  const { memberId } = useRuntime();
  const coworker = useSiteMembers(useCurrentSite().site.id).find(({ id }) => id === member.id && id !== memberId);
  const canContact = status === 'late' && coworker !== undefined;
  const statusPill = <Pill tone={ATTENDANCE_TONES[status]} label={t(status)} />;
  return (
    <Row
      leading={<Avatar member={member} />}
      title={member.name}
      caption={t(`${status}_since`, { time: format.formatTime(since) })}
      trailing={canContact ? <ContactButtons member={coworker} /> : statusPill}
    >
      {canContact && statusPill}
    </Row>
  );
}

export function AttendanceScreen(): ReactElement {
  const t = useStrings(attendanceStrings);
  const { site } = useCurrentSite();
  const query = useSiteAttendance();
  return (
    <RoleGuard minimumRole="manager">
      <Screen title={t('title')} subtitle={site.name} isScrollable={false}>
        <QueryList
          query={query}
          getItems={(attendance) => attendance}
          renderItem={(attendance) => <AttendanceRow attendance={attendance} />}
          empty={<EmptyState icon={Users} title={t('empty')} />}
        />
      </Screen>
    </RoleGuard>
  );
}
