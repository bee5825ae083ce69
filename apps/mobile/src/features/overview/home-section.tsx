import { router } from 'expo-router';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Row, RowGroup } from '../../ui';
import { useIsManager } from '../session';
import { formatHeadline } from './site-status';
import { overviewStrings } from './strings';
import { useOverview } from './use-overview';

function OverviewRow(): ReactElement {
  const t = useStrings(overviewStrings);
  const sites = useOverview().data?.sites;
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

export function OverviewSection(): ReactNode {
  return useIsManager() && <OverviewRow />;
}
