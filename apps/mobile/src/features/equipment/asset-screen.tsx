import { listActivePmPlans } from '@car-wash/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { commonStrings, useFormat, useStrings } from '../../i18n';
import {
  Button,
  Card,
  HStack,
  Notice,
  QueryGate,
  RefreshErrorNotice,
  Row,
  RowGroup,
  Screen,
  Section,
  StatTile,
  Text,
  VStack,
  type QueryState,
} from '../../ui';
import { PhotoGallery } from '../photos';
import { useIsManager, useSiteName } from '../session';
import { AssetPicture, PrintLabelsButton } from './asset-parts';
import { PmPlanRow } from './pm-plan-row';
import { equipmentStrings } from './strings';
import { useAssetDetail, type AssetDetail } from './use-equipment';
import { WorkOrderRow } from './work-order-row';
import { workOrderStrings } from './work-order-strings';

const PICTURE_SIZE = 56;
const NO_DATE_TEXT = '–';

function SummaryCard({ detail }: { detail: AssetDetail }): ReactElement {
  const t = useStrings(equipmentStrings);
  const format = useFormat();
  const { asset, workOrders } = detail;
  const nextDue = listActivePmPlans(detail)[0]?.nextDue;
  const lastServiceDate = asset.lastServicedAt && format.getDate(asset.lastServicedAt);
  const formatDate = (date?: string | null): string => (date ? format.formatDate(date, 'monthDay') : NO_DATE_TEXT);
  const isOverdue = nextDue !== undefined && nextDue < format.getToday();
  return (
    <Card>
      <HStack gap="md">
        {asset.photo ? (
          <PhotoGallery photos={[asset.photo]} size={PICTURE_SIZE} />
        ) : (
          <AssetPicture asset={asset} size={PICTURE_SIZE} />
        )}
        <VStack fills gap="none">
          <Text variant="heading">{asset.name}</Text>
          {asset.serial !== '' && (
            <Text selectable variant="caption" color="textMuted">
              {t('serialValue', { serial: asset.serial })}
            </Text>
          )}
        </VStack>
      </HStack>
      <HStack wraps>
        <StatTile value={String(workOrders.length)} label={t('openJobs')} />
        <StatTile value={formatDate(nextDue)} label={t('nextService')} color={isOverdue ? 'danger' : undefined} />
        <StatTile value={formatDate(lastServiceDate)} label={t('lastService')} />
      </HStack>
    </Card>
  );
}

function AssetContent({ detail, query }: { detail: AssetDetail; query: QueryState<AssetDetail> }): ReactElement {
  const t = useStrings(equipmentStrings);
  const tWorkOrders = useStrings(workOrderStrings);
  const tCommon = useStrings(commonStrings);
  const getSiteName = useSiteName();
  const isManager = useIsManager();
  const { asset, workOrders, pmPlans } = detail;
  const { id, siteId, isArchived } = asset;
  const addPlanAction = { label: tCommon('add'), onPress: () => router.push(`/equipment/${id}/plans/new`) };

  return (
    <Screen
      title={asset.name}
      subtitle={`${getSiteName(siteId)} · ${asset.type}`}
      onRefresh={query.refetch}
      actions={[
        isManager && { icon: Pencil, label: tCommon('edit'), onPress: () => router.push(`/equipment/${id}/edit`) },
      ]}
      footer={
        !isArchived && (
          <Button
            icon={Plus}
            label={tWorkOrders('newWorkOrder')}
            onPress={() => router.push(`/work-orders/new?assetId=${id}`)}
          />
        )
      }
    >
      <RefreshErrorNotice query={query} />
      {isArchived && <Notice tone="neutral" icon={Archive} message={t('archivedNotice')} />}
      <SummaryCard detail={detail} />
      <Section
        title={tWorkOrders('workOrders')}
        action={{ label: t('history'), onPress: () => router.push(`/equipment/${id}/history`) }}
      >
        <RowGroup>
          {workOrders.length === 0 && (
            <Row icon={Check} iconTone="success" title={tWorkOrders('openEmpty')} titleColor="textMuted" />
          )}
          {workOrders.map((workOrder) => (
            <WorkOrderRow key={workOrder.id} workOrder={workOrder} hidesAsset />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('plans')} action={isManager && !isArchived ? addPlanAction : undefined}>
        <RowGroup>
          {pmPlans.length === 0 && <Row icon={Repeat} iconTone="neutral" title={t('noPlans')} titleColor="textMuted" />}
          {pmPlans.map((plan) => (
            <PmPlanRow key={plan.id} plan={plan} equipment={detail} hidesAsset />
          ))}
        </RowGroup>
      </Section>
      {isManager && !isArchived && <PrintLabelsButton siteId={siteId} assetId={id} />}
    </Screen>
  );
}

export function AssetScreen(): ReactElement {
  const t = useStrings(equipmentStrings);
  const query = useAssetDetail();
  return (
    <QueryGate query={query} title={t('equipment')}>
      {(detail) => <AssetContent detail={detail} query={query} />}
    </QueryGate>
  );
}
