import { updateMemberEndpoint, type ManagedMember, type ParsedEndpointInput } from '@car-wash/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { commonStrings, useStrings } from '../../../i18n';
import { FormScreen, QueryGate, useZodForm } from '../../../ui';
import { RoleGuard, useRuntime } from '../../session';
import { useSavedExit } from '../use-saved-exit';
import { MemberFields, type MemberValues } from './member-fields';
import { memberStrings } from './strings';
import { MEMBER_QUERIES, useRouteMember } from './use-member-queries';

type UpdateInput = ParsedEndpointInput<typeof updateMemberEndpoint>;

function MemberForm({ member }: { member: ManagedMember }): ReactElement {
  const t = useStrings(memberStrings);
  const tCommon = useStrings(commonStrings);
  const runtime = useRuntime();
  const exitScreen = useSavedExit();
  const { id: memberId, name, role, isTechnician, phone, payrollId } = member;
  const form = useZodForm<MemberValues, UpdateInput>(updateMemberEndpoint.input, {
    memberId,
    name,
    role,
    // An owner reaches every site, but a demoted one gets only the chosen sites.
    siteIds: role === 'owner' ? [] : member.siteIds,
    isTechnician,
    phone,
    payrollId,
  });

  async function saveMember(input: UpdateInput): Promise<void> {
    await runtime.writeOnline(updateMemberEndpoint, input, MEMBER_QUERIES);
    const hasLostAdminAccess = memberId === runtime.memberId && input.role !== 'owner';
    if (hasLostAdminAccess) router.dismissTo('/more');
    else exitScreen();
  }

  return (
    <FormScreen
      title={t('editMember')}
      subtitle={member.email ?? undefined}
      needsConnection
      form={form}
      submitLabel={tCommon('save')}
      onSubmit={saveMember}
    >
      <MemberFields form={form} />
    </FormScreen>
  );
}

function MemberEditor(): ReactElement {
  const t = useStrings(memberStrings);
  return (
    <QueryGate query={useRouteMember()} title={t('editMember')}>
      {(member) => <MemberForm member={member} />}
    </QueryGate>
  );
}

export function EditMemberScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="owner">
      <MemberEditor />
    </RoleGuard>
  );
}
