import {
  deactivateMemberEndpoint,
  listManagedMembersEndpoint,
  listManagedSitesEndpoint,
  reactivateMemberEndpoint,
  resendInviteEndpoint,
  revokeInviteEndpoint,
  type ManagedMember,
} from '@car-wash/domain';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../../i18n';
import { Button, useCloseScreen, useFeedback } from '../../../ui';
import { useRuntime } from '../../session';
import { memberStrings } from './strings';
import { MEMBER_QUERIES } from './use-member-queries';

interface MemberActionProps {
  member: ManagedMember;
}

function InviteButtons({ member: { id: memberId, name, email } }: MemberActionProps): ReactElement {
  const t = useStrings(memberStrings);
  const { writeOnline } = useRuntime();
  const { confirm, showSuccess } = useFeedback();
  const closeScreen = useCloseScreen();

  async function resendInvite(): Promise<void> {
    await writeOnline(resendInviteEndpoint, { memberId }, MEMBER_QUERIES);
    showSuccess(t('inviteSent', { email: email ?? name }));
  }

  async function revokeInvite(): Promise<void> {
    const question = { title: t('revokeTitle', { name }), message: t('revokeMessage'), confirmLabel: t('revoke') };
    if (!(await confirm({ ...question, cancelLabel: t('keepInvite'), icon: MailX, isDestructive: true }))) return;
    await writeOnline(revokeInviteEndpoint, { memberId }, [listManagedMembersEndpoint, listManagedSitesEndpoint]);
    closeScreen(t('revoked'));
  }

  return (
    <>
      <Button icon={Send} label={t('resend')} onPress={resendInvite} />
      <Button variant="danger" icon={MailX} label={t('revoke')} onPress={revokeInvite} />
    </>
  );
}

function DeactivateButton({ member: { id: memberId, name } }: MemberActionProps): ReactElement {
  const t = useStrings(memberStrings);
  const { writeOnline } = useRuntime();
  const { confirm, showSuccess } = useFeedback();

  async function deactivateMember(): Promise<void> {
    const question = { title: t('deactivateTitle', { name }), message: t('deactivateMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('deactivate'), icon: UserRoundX, isDestructive: true }))) return;
    await writeOnline(deactivateMemberEndpoint, { memberId }, MEMBER_QUERIES);
    showSuccess(t('deactivatedToast', { name }));
  }

  return <Button variant="danger" icon={UserRoundX} label={t('deactivate')} onPress={deactivateMember} />;
}

function ReactivateButton({ member: { id: memberId, name } }: MemberActionProps): ReactElement {
  const t = useStrings(memberStrings);
  const { writeOnline } = useRuntime();
  const { showSuccess } = useFeedback();

  async function reactivateMember(): Promise<void> {
    await writeOnline(reactivateMemberEndpoint, { memberId }, MEMBER_QUERIES);
    showSuccess(t('reactivated', { name }));
  }

  return <Button icon={UserRoundCheck} label={t('reactivate')} onPress={reactivateMember} />;
}

/** The buttons that change the member's status. */
export function MemberActions({ member }: MemberActionProps): ReactNode {
  if (member.status === 'invited') return <InviteButtons member={member} />;
  return member.status === 'active' ? <DeactivateButton member={member} /> : <ReactivateButton member={member} />;
}
