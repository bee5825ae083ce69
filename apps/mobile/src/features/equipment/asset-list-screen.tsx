import { groupDuePmPlans, matchesSearchText, type Asset, type Equipment, type WorkOrder } from '@car-wash/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import SearchX from 'lucide-react-native/icons/search-x';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { commonStrings, useFormat, useStrings } from '../../i18n';
import { Button, EmptyState, Pill, QueryList, Row, RowGroup, Screen, SearchField } from '../../ui';
import { useCurrentSite, useIsManager } from '../session';
import { useSiteSwitcher } from '../session/use-site-switcher';
import { AssetPicture, NoAssetsState, PrintLabelsButton } from './asset-parts';
import { equipmentStrings } from './strings';
import { useSiteEquipment } from './use-equipment';
import { workOrderStrings } from './work-order-strings';

function compareAssets(first: Asset, second: Asset): number {
  return (
    Number(first.isArchived) - Number(second.isArchived) ||
    first.type.localeCompare(second.type) ||
    first.name.localeCompare(second.name)
  );
}

function OpenCountPill({ workOrders }: { workOrders: WorkOrder[] }): ReactElement {
  const t = useStrings(equipmentStrings);
  const hasUrgent = workOrders.some(({ priority }) => priority === 'urgent');
  return <Pill tone={hasUrgent ? 'danger' : 'warning'} label={t('openCount', { count: workOrders.length })} />;
}

function AssetRow({ asset, workOrders }: { asset: Asset; workOrders: WorkOrder[] }): ReactElement {
  return (
    <Row
      leading={<AssetPicture asset={asset} />}
      title={asset.name}
      caption={asset.serial}
      trailing={workOrders.length > 0 ? <OpenCountPill workOrders={workOrders} /> : undefined}
      onPress={() => router.push(`/equipment/${asset.id}`)}
    />
  );
}

function SiteSummary({ equipment, siteId }: { equipment: Equipment; siteId: string }): ReactElement {
  const t = useStrings(equipmentStrings);
  const tWorkOrders = useStrings(workOrderStrings);
  const isManager = useIsManager();
  const overdueCount = groupDuePmPlans(equipment, useFormat().getToday()).overdue.length;
  return (
    <>
      <RowGroup>
        <Row
          icon={Wrench}
          title={tWorkOrders('workOrders')}
          caption={t('openCount', { count: equipment.workOrders.length })}
          onPress={() => router.push('/work-orders')}
        />
        <Row
          icon={Repeat}
          title={t('maintenance')}
          iconTone={overdueCount > 0 ? 'danger' : 'primary'}
          caption={overdueCount > 0 ? t('overdueCount', { count: overdueCount }) : t('nothingOverdue')}
          captionColor={overdueCount > 0 ? 'danger' : 'textMuted'}
          onPress={() => router.push('/equipment/maintenance')}
        />
      </RowGroup>
      {isManager && <PrintLabelsButton siteId={siteId} />}
    </>
  );
}

export function AssetListScreen(): ReactElement {
  const t = useStrings(equipmentStrings);
  const tCommon = useStrings(commonStrings);
  const isManager = useIsManager();
  const { site } = useCurrentSite();
  const [searchText, setSearchText] = useState('');
  const siteSwitcher = useSiteSwitcher();
  const query = useSiteEquipment();
  const equipment = query.data;
  const assets = equipment?.assets.filter((asset) => isManager || !asset.isArchived) ?? [];
  const hasAssets = assets.length > 0;

  return (
    <Screen
      title={t('equipment')}
      subtitle={site.name}
      isScrollable={false}
      actions={[
        siteSwitcher.action,
        isManager && { icon: Plus, label: t('addAsset'), onPress: () => router.push('/equipment/new') },
      ]}
      toolbar={hasAssets && <SearchField value={searchText} onChange={setSearchText} placeholder={t('searchAssets')} />}
      footer={
        hasAssets && <Button icon={ScanQrCode} label={t('scanLabel')} onPress={() => router.push('/equipment/scan')} />
      }
    >
      <QueryList
        query={query}
        header={equipment && hasAssets && searchText === '' && <SiteSummary equipment={equipment} siteId={site.id} />}
        getItems={() =>
          assets
            .filter(({ name, type, serial }) => matchesSearchText(searchText, name, type, serial))
            .sort(compareAssets)
        }
        getSectionTitle={(asset) => (asset.isArchived ? t('archived') : asset.type)}
        renderItem={(asset) => (
          <AssetRow
            asset={asset}
            workOrders={equipment?.workOrders.filter(({ assetId }) => assetId === asset.id) ?? []}
          />
        )}
        empty={
          hasAssets ? <EmptyState icon={SearchX} tone="neutral" title={tCommon('noMatches')} /> : <NoAssetsState />
        }
      />
      {siteSwitcher.sheet}
    </Screen>
  );
}
