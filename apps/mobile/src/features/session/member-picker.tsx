import { listSiteMembersEndpoint, type TeamMember } from '@car-wash/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { commonStrings, useStrings } from '../../i18n';
import { Avatar, IconTile, SelectField, type FieldProps, type SelectOption } from '../../ui';
import { useEndpointQuery } from './use-endpoint-query';

export function useRoleName(): (member: Pick<TeamMember, 'role' | 'isTechnician'>) => string {
  const t = useStrings(commonStrings);
  return ({ role, isTechnician }) => t(role === 'staff' && isTechnician ? 'technician' : role);
}

/** Returns the active members of a site. They are prefetched, so this works offline. */
export function useSiteMembers(siteId: string): TeamMember[] {
  return useEndpointQuery(listSiteMembersEndpoint, { siteId }).data?.members ?? [];
}

export function useMemberOptions(members: TeamMember[]): SelectOption<string>[] {
  const getRoleName = useRoleName();
  return members.map((member) => ({
    value: member.id,
    label: member.name,
    caption: getRoleName(member),
    leading: <Avatar member={member} />,
  }));
}

interface MemberFieldProps extends FieldProps {
  members: TeamMember[];
  value: string | null;
  onChange: (memberId: string | null) => void;
  /** Adds a first option with the value null, such as "Unassigned". */
  nobodyLabel?: string;
}

export function MemberField({ members, nobodyLabel, ...field }: MemberFieldProps): ReactElement {
  const nobodyOptions = nobodyLabel
    ? [{ value: null, label: nobodyLabel, leading: <IconTile icon={UserRound} tone="neutral" /> }]
    : [];
  return <SelectField<string | null> {...field} options={[...nobodyOptions, ...useMemberOptions(members)]} />;
}
