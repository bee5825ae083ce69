import {
  eraseClaimCustomerEndpoint,
  getClaimPdfEndpoint,
  reopenClaimEndpoint,
  startClaimReviewEndpoint,
  type Claim,
  type ClaimDecision,
} from '@car-wash/domain';
import { router } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n';
import { Button, HStack, Row, RowGroup, useFeedback, type HeaderAction } from '../../ui';
import { useRuntime } from '../session';
import { CLAIM_QUERIES } from './commands';
import { claimStrings } from './strings';

export function useSharePdfAction(claimId: string): HeaderAction {
  const t = useStrings(claimStrings);
  const { api } = useRuntime();
  const { system } = useDevice();
  const sharePdf = async (): Promise<void> => system.shareFile(await api.call(getClaimPdfEndpoint, { claimId }));
  return { icon: Share, label: t('sharePdf'), onPress: sharePdf };
}

/** A manager's next step for the claim's status. */
export function ClaimFooter({ claim }: { claim: Claim }): ReactElement {
  const t = useStrings(claimStrings);
  const { writeOnline } = useRuntime();
  const { showSuccess } = useFeedback();
  const sharePdfAction = useSharePdfAction(claim.id);

  async function startReview(): Promise<void> {
    await writeOnline(startClaimReviewEndpoint, { claimId: claim.id }, CLAIM_QUERIES);
    showSuccess(t('reviewStarted'));
  }

  function openDecision(status: ClaimDecision['status']): void {
    router.push({ pathname: '/claims/[claimId]/decision', params: { claimId: claim.id, status } });
  }

  if (claim.status === 'submitted') return <Button label={t('startReview')} onPress={startReview} />;
  if (claim.status !== 'under_review') return <Button {...sharePdfAction} />;
  return (
    <HStack wraps align="stretch">
      <Button fills variant="neutral" label={t('reject')} onPress={() => openDecision('rejected')} />
      <Button fills label={t('accept')} onPress={() => openDecision('accepted')} />
    </HStack>
  );
}

export function DecidedClaimActions({ claim }: { claim: Claim }): ReactElement {
  const t = useStrings(claimStrings);
  const { writeOnline } = useRuntime();
  const { confirm, showSuccess } = useFeedback();

  async function reopenClaim(): Promise<void> {
    if (!(await confirm({ title: t('reopenTitle'), message: t('reopenMessage'), confirmLabel: t('reopen') }))) return;
    await writeOnline(reopenClaimEndpoint, { claimId: claim.id }, CLAIM_QUERIES);
    showSuccess(t('reopened'));
  }

  async function eraseCustomer(): Promise<void> {
    const confirmation = { title: t('eraseTitle'), message: t('eraseMessage'), confirmLabel: t('eraseConfirm') };
    if (!(await confirm({ ...confirmation, icon: Eraser, isDestructive: true }))) return;
    await writeOnline(eraseClaimCustomerEndpoint, { claimId: claim.id }, CLAIM_QUERIES);
    showSuccess(t('customerErased'));
  }

  return (
    <RowGroup>
      <Row icon={RotateCcw} iconTone="neutral" title={t('reopen')} onPress={reopenClaim} />
      {!claim.isCustomerErased && (
        <Row icon={Eraser} iconTone="danger" title={t('erase')} titleColor="danger" onPress={eraseCustomer} />
      )}
    </RowGroup>
  );
}
