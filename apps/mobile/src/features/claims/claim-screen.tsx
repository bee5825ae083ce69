import { isClaimDecided } from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { QueryContent, Screen, Skeleton } from '../../ui';
import { useIsManager, useSiteName } from '../session';
import { ClaimFooter, DecidedClaimActions, useSharePdfAction } from './claim-actions';
import {
  ClaimTimeline,
  CustomerCard,
  DamageSections,
  DecisionSection,
  EarlierClaimsSection,
  VehicleCard,
} from './claim-details';
import { claimStrings } from './strings';
import { useClaim } from './use-claim';

export function ClaimScreen(): ReactElement {
  const t = useStrings(claimStrings);
  const format = useFormat();
  const getSiteName = useSiteName();
  const { claimId } = useLocalSearchParams<{ claimId: string }>();
  const query = useClaim(claimId);
  const sharePdfAction = useSharePdfAction(claimId);
  const canManage = useIsManager() && !query.isSending;
  const { data } = query;

  return (
    <Screen
      title={t('claim')}
      subtitle={data && `${getSiteName(data.siteId)} · ${format.formatDay(format.getDate(data.createdAt))}`}
      actions={[canManage && data && !isClaimDecided(data) && sharePdfAction]}
      footer={canManage && data && <ClaimFooter claim={data} />}
      onRefresh={query.isSending ? undefined : query.refetch}
    >
      <QueryContent query={query} skeleton={<Skeleton hasSummary rowCount={3} />}>
        {(claim) => (
          <>
            <VehicleCard claim={claim} />
            <CustomerCard claim={claim} />
            {isClaimDecided(claim) && <DecisionSection claim={claim} />}
            {canManage && <EarlierClaimsSection claimId={claim.id} />}
            <DamageSections claim={claim} />
            <ClaimTimeline claim={claim} />
            {canManage && isClaimDecided(claim) && <DecidedClaimActions claim={claim} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
