import { getInviteState, type InviteState, type ManagedMember } from '@car-wash/domain';
import type { ReactElement, ReactNode } from 'react';
import { useFormat, useStrings } from '../../../i18n';
import { Notice, Pill, useNow, type Tone } from '../../../ui';
import { memberStrings } from './strings';

type MemberState = InviteState | 'active' | 'deactivated' | 'erased';

const STATE_TONES: Record<MemberState, Tone> = {
  active: 'success',
  deactivated: 'neutral',
  erased: 'neutral',
  queued: 'neutral',
  sent: 'primary',
  expired: 'warning',
  failed: 'danger',
};

function useMemberState({ status, invite, email }: ManagedMember): MemberState {
  const now = useNow();
  if (email === null) return 'erased';
  if (status !== 'invited') return status;
  return invite ? getInviteState(invite, now) : 'expired';
}

export function MemberStatusPill({ member }: { member: ManagedMember }): ReactElement {
  const t = useStrings(memberStrings);
  const state = useMemberState(member);
  return <Pill label={t(state)} tone={STATE_TONES[state]} />;
}

/** Explains any state but `active`, and says what to do about it. */
export function MemberStatusNotice({ member }: { member: ManagedMember }): ReactNode {
  const t = useStrings(memberStrings);
  const format = useFormat();
  const state = useMemberState(member);
  if (state === 'active') return null;
  const expiry = member.invite ? format.formatDayAndTime(member.invite.expiresAt) : '';
  return <Notice tone={STATE_TONES[state]} title={t(state)} message={t(`${state}Detail`, { expiry })} />;
}
