import { CLAIM_EVENT_LABELS, formatVehicleName, type Claim, type ClaimStatus } from '@car-wash/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat, useLocale } from '../../i18n';
import { Pill, Row, SendingPill, type Tone } from '../../ui';
import { PhotoThumbnail } from '../photos';
import { useIsSending, useMembership, useSiteName } from '../session';
import { getClaimPartitionKey } from './commands';

const THUMBNAIL_SIZE = 56;

const STATUS_TONES: Record<ClaimStatus, Tone> = {
  submitted: 'warning',
  under_review: 'primary',
  accepted: 'success',
  rejected: 'neutral',
};

export function ClaimStatusPill({ claim }: { claim: Claim }): ReactElement {
  const { language } = useLocale();
  if (useIsSending(getClaimPartitionKey(claim.id))) return <SendingPill />;
  return <Pill tone={STATUS_TONES[claim.status]} label={CLAIM_EVENT_LABELS[claim.status][language]} />;
}

export function ClaimRow({ claim }: { claim: Claim }): ReactElement {
  const format = useFormat();
  const getSiteName = useSiteName();
  const hasSeveralSites = useMembership().sites.length > 1;
  const [firstPhoto] = claim.photos;
  const day = format.formatDay(format.getDate(claim.createdAt), 'monthDay');
  return (
    <Row
      leading={firstPhoto && <PhotoThumbnail photo={firstPhoto} size={THUMBNAIL_SIZE} />}
      title={formatVehicleName(claim) || claim.vin}
      caption={[day, claim.customerName].filter(Boolean).join(' · ')}
      onPress={() => router.push(`/claims/${claim.id}`)}
    >
      <ClaimStatusPill claim={claim} />
      {claim.plate ? <Pill label={claim.plate} /> : null}
      {hasSeveralSites && <Pill label={getSiteName(claim.siteId)} />}
    </Row>
  );
}
