import { listClosedWorkOrdersEndpoint, type Asset } from '@car-wash/domain';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n';
import { EmptyState, QueryGate, QueryList, Screen } from '../../ui';
import { useEndpointQuery } from '../session';
import { equipmentStrings } from './strings';
import { useAssetDetail } from './use-equipment';
import { WorkOrderRow } from './work-order-row';

function AssetHistory({ asset }: { asset: Asset }): ReactElement {
  const t = useStrings(equipmentStrings);
  const query = useEndpointQuery(listClosedWorkOrdersEndpoint, { siteId: asset.siteId, assetId: asset.id });
  return (
    <Screen title={t('history')} subtitle={asset.name} isScrollable={false}>
      <QueryList
        query={query}
        getItems={({ items }) => items}
        renderItem={(workOrder) => <WorkOrderRow workOrder={workOrder} hidesAsset />}
        empty={<EmptyState icon={Wrench} title={t('noHistory')} />}
      />
    </Screen>
  );
}

export function AssetHistoryScreen(): ReactElement {
  const t = useStrings(equipmentStrings);
  return (
    <QueryGate query={useAssetDetail()} title={t('history')}>
      {({ asset }) => <AssetHistory asset={asset} />}
    </QueryGate>
  );
}
