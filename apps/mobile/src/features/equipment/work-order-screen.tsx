import { canWorkOnEquipment, type WorkOrder } from '@car-wash/domain';
import { router } from 'expo-router';
import Cog from 'lucide-react-native/icons/cog';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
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
  Text,
  VStack,
} from '../../ui';
import { PhotoGallery } from '../photos';
import { useMembership, useRuntime, useSiteName } from '../session';
import { AssigneeRow } from './assignee-row';
import { useWorkOrder } from './use-equipment';
import { useNextActions } from './use-next-actions';
import { WorkOrderPills } from './work-order-row';
import { workOrderStrings } from './work-order-strings';
import { WorkOrderTimeline } from './work-order-timeline';

function SummaryCard({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const t = useStrings(workOrderStrings);
  const format = useFormat();
  const { title, description, photos, status, dueDate, events } = workOrder;
  const holdReason = status === 'on_hold' && events.filter((event) => event.status === 'on_hold').at(-1)?.note;
  return (
    <Card>
      <HStack wraps gap="xs">
        <WorkOrderPills workOrder={workOrder} />
      </HStack>
      <VStack gap="xs">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {dueDate !== null && (
          <Text variant="caption" color="textMuted">
            {t('maintenanceDue', { date: format.formatDate(dueDate, 'monthDay') })}
          </Text>
        )}
        {description !== '' && <Text selectable>{description}</Text>}
      </VStack>
      {photos.length > 0 && <PhotoGallery photos={photos} />}
      {holdReason ? <Notice icon={Pause} message={holdReason} /> : null}
    </Card>
  );
}

function WorkOrderSections({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const t = useStrings(workOrderStrings);
  const { statusActions, commentAction } = useNextActions(workOrder);
  const { assetId, assetName } = workOrder;
  return (
    <>
      <SummaryCard workOrder={workOrder} />
      {statusActions.length > 0 && (
        <HStack wraps align="stretch">
          {statusActions.map((action) => (
            <Button key={action.label} fills size="compact" variant="secondary" {...action} />
          ))}
        </HStack>
      )}
      <RowGroup>
        <Row icon={Cog} title={assetName} caption={t('asset')} onPress={() => router.push(`/equipment/${assetId}`)} />
        <AssigneeRow workOrder={workOrder} />
      </RowGroup>
      <Section title={t('activity')} action={commentAction}>
        <WorkOrderTimeline workOrder={workOrder} />
      </Section>
    </>
  );
}

function WorkOrderFooter({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  return <Button {...useNextActions(workOrder).footerAction} />;
}

export function WorkOrderScreen(): ReactElement {
  const t = useStrings(workOrderStrings);
  const tCommon = useStrings(commonStrings);
  const getSiteName = useSiteName();
  const { synchronize } = useRuntime();
  const canEdit = canWorkOnEquipment(useMembership().member);
  const query = useWorkOrder();
  const { data } = query;
  const editAction = data && {
    icon: Pencil,
    label: tCommon('edit'),
    onPress: () => router.push(`/work-orders/${data.id}/edit`),
  };

  return (
    <Screen
      title={t('workOrder')}
      subtitle={data && getSiteName(data.siteId)}
      onRefresh={synchronize}
      actions={[canEdit && editAction]}
      footer={data && <WorkOrderFooter workOrder={data} />}
    >
      <QueryContent query={query} skeleton={<Skeleton hasSummary rowCount={2} />}>
        {(workOrder) => <WorkOrderSections workOrder={workOrder} />}
      </QueryContent>
    </Screen>
  );
}
