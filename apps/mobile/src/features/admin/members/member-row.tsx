import type { ManagedMember } from '@car-wash/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Avatar, Row } from '../../../ui';
import { useSiteNames } from '../../profile/use-site-names';
import { useRoleName } from '../../session';
import { MemberStatusPill } from './member-status';

export function MemberRow({ member }: { member: ManagedMember }): ReactElement {
  const getRoleName = useRoleName();
  const getSiteNames = useSiteNames();
  return (
    <Row
      leading={<Avatar member={member} />}
      title={member.name}
      titleColor={member.status === 'deactivated' ? 'textMuted' : 'text'}
      caption={[getRoleName(member), getSiteNames(member)].filter(Boolean).join(' · ')}
      captionLineCount={2}
      onPress={() => router.push({ pathname: '/admin/members/[memberId]', params: { memberId: member.id } })}
    >
      {member.status !== 'active' && <MemberStatusPill member={member} />}
    </Row>
  );
}
