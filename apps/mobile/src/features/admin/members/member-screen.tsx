import type { ManagedMember } from '@car-wash/domain';
import { router } from 'expo-router';
import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { commonStrings, useStrings } from '../../../i18n';
import { QueryContent, Row, RowGroup, Screen, Skeleton } from '../../../ui';
import { MemberCard } from '../../profile/member-card';
import { profileStrings } from '../../profile/strings';
import { usePhoneCall } from '../../profile/use-phone-call';
import { useSiteNames } from '../../profile/use-site-names';
import { RoleGuard } from '../../session';
import { MemberActions } from './member-actions';
import { MemberStatusNotice, MemberStatusPill } from './member-status';
import { memberStrings } from './strings';
import { useRouteMember } from './use-member-queries';

function MemberDetails({ member }: { member: ManagedMember }): ReactElement {
  const t = useStrings(memberStrings);
  const tProfile = useStrings(profileStrings);
  const getSiteNames = useSiteNames();
  const callPhone = usePhoneCall();
  const { status, email, phone, payrollId } = member;
  return (
    <>
      <MemberCard member={member}>{status === 'active' && <MemberStatusPill member={member} />}</MemberCard>
      <MemberStatusNotice member={member} />
      <RowGroup>
        <Row icon={Mail} iconTone="neutral" title={tProfile('email')} caption={email ?? t('notSet')} />
        <Row
          icon={Phone}
          iconTone="neutral"
          title={tProfile('phone')}
          caption={phone || t('notSet')}
          onPress={phone ? () => callPhone(phone) : undefined}
        />
        <Row icon={MapPin} iconTone="neutral" title={tProfile('sites')} caption={getSiteNames(member) || t('notSet')} />
        <Row icon={Hash} iconTone="neutral" title={t('payrollId')} caption={payrollId || t('notSet')} />
      </RowGroup>
    </>
  );
}

function MemberPage(): ReactElement {
  const t = useStrings(memberStrings);
  const tCommon = useStrings(commonStrings);
  const query = useRouteMember();
  // A member whose account was deleted can be neither edited nor reactivated.
  const editableMember = query.data?.email ? query.data : undefined;
  const editAction = editableMember && {
    icon: Pencil,
    label: tCommon('edit'),
    onPress: () => router.push({ pathname: '/admin/members/[memberId]/edit', params: { memberId: editableMember.id } }),
  };

  return (
    <Screen
      title={t('member')}
      actions={[editAction]}
      onRefresh={query.refetch}
      footer={editableMember && <MemberActions member={editableMember} />}
    >
      <QueryContent query={query} skeleton={<Skeleton hasSummary rowCount={4} />}>
        {(member) => <MemberDetails member={member} />}
      </QueryContent>
    </Screen>
  );
}

export function MemberScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="owner">
      <MemberPage />
    </RoleGuard>
  );
}
