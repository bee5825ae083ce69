import { getOverviewEndpoint } from '@car-wash/domain';
import { router } from 'expo-router';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Row, RowGroup } from '../../ui';
import { useEndpointQuery, useIsManager } from '../session';
import { formatHeadline } from './site-status';
import { overviewStrings } from './strings';

export function OverviewSection(): ReactNode {
  const t = useStrings(overviewStrings);
  const isManager = useIsManager();
  // The prefetch loads this query anyway, so that the overview opens offline. Reading it here adds no request.
  const sites = useEndpointQuery(getOverviewEndpoint, {}, { isEnabled: isManager }).data?.sites;
  if (!isManager) return null;
  return (
    <RowGroup>
      <Row
        icon={LayoutDashboard}
        title={t('title')}
        caption={sites && formatHeadline(sites, t)}
        onPress={() => router.push('/overview')}
      />
    </RowGroup>
  );
}
