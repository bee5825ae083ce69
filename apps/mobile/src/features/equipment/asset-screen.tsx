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
  QueryContent,
  Row,
  RowGroup,
  Screen,
  Section,
  Skeleton,
  StatTile,
  SUMMARY_PICTURE_SIZE,
  SummaryHeading,
} from '../../ui';
import { PhotoGallery } from '../photos';
import { useIsManager, useSiteName } from '../session';
import { AssetPicture, PrintLabelsButton } from './asset-parts';
import { PmPlanRow } from './pm-plan-row';
import { equipmentStrings } from './strings';
import { useAssetDetail, type AssetDetail } from './use-equipment';
import { WorkOrderRow } from './work-order-row';
import { workOrderStrings } from './work-order-strings';

const NO_DATE_TEXT = '–';

function SummaryCard({ detail }: { detail: AssetDetail }): ReactElement {
  const t = useStrings(equipmentStrings);
  const format = useFormat();
  const { asset, workOrders } = detail;
  const nextDue = listActivePmPlans(detail)[0]?.nextDue;
  const lastServiceDate = asset.lastServicedAt && format.getDate(asset.lastServicedAt);
  const formatDate = (date?: string | null): string => (date ? format.formatDate(date, 'monthDay') : NO_DATE_TEXT);
  const isOverdue = nextDue !== undefined && nextDue < format.getToday();
  const picture = asset.photo ? (
    <PhotoGallery photos={[asset.photo]} size={SUMMARY_PICTURE_SIZE} />
  ) : (
    <AssetPicture asset={asset} size={SUMMARY_PICTURE_SIZE} />
  );
  return (
    <Card>
      <SummaryHeading
        picture={picture}
        title={asset.name}
        caption={asset.serial && t('serialValue', { serial: asset.serial })}
      />
      <HStack wraps>
        <StatTile value={String(workOrders.length)} label={t('openJobs')} />
        <StatTile value={formatDate(nextDue)} label={t('nextService')} color={isOverdue ? 'danger' : undefined} />
        <StatTile value={formatDate(lastServiceDate)} label={t('lastService')} />
      </HStack>
    </Card>
  );
}

function AssetSections({ detail }: { detail: AssetDetail }): ReactElement {
  const t = useStrings(equipmentStrings);
  const tWorkOrders = useStrings(workOrderStrings);
  const tCommon = useStrings(commonStrings);

  const isManager = useIsManager();
  const { asset, workOrders, pmPlans } = detail;
  const { id, siteId, isArchived } = asset;
  const addPlanAction = { label: tCommon('add'), onPress: () => router.push(`/equipment/${id}/plans/new`) };

  return (
    <>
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
    </>
  );
}

export function AssetScreen(): ReactElement {
  const t = useStrings(equipmentStrings);
  const tWorkOrders = useStrings(workOrderStrings);
  const tCommon = useStrings(commonStrings);
  const getSiteName = useSiteName();
  const isManager = useIsManager();
  const query = useAssetDetail();
  const asset = query.data?.asset;
  const editAction = asset && {
    icon: Pencil,
    label: tCommon('edit'),
    onPress: () => router.push(`/equipment/${asset.id}/edit`),
  };
  const reportAction = asset && {
    icon: Plus,
    label: tWorkOrders('newWorkOrder'),
    onPress: () => router.push(`/work-orders/new?assetId=${asset.id}`),
  };

  return (
    <Screen
      title={asset?.name ?? t('equipment')}
      subtitle={asset && `${getSiteName(asset.siteId)} · ${asset.type}`}
      onRefresh={query.refetch}
      actions={[isManager && editAction]}
      footer={reportAction && !asset.isArchived && <Button {...reportAction} />}
    >
      <QueryContent query={query} skeleton={<Skeleton hasSummary rowCount={3} />}>
        {(detail) => <AssetSections detail={detail} />}
      </QueryContent>
    </Screen>
  );
}
