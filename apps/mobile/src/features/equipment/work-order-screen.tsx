import { canWorkOnEquipment, type WorkOrder } from '@car-wash/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Cog from 'lucide-react-native/icons/cog';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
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
  Text,
  VStack,
  type Action,
  type QueryState,
} from '../../ui';
import { PhotoGallery } from '../photos';
import { useMembership, useRuntime, useSiteName } from '../session';
import { AssigneeRow } from './assignee-row';
import { useWorkOrder } from './use-equipment';
import { useWorkOrderActions } from './use-work-order-actions';
import { WorkOrderPills } from './work-order-row';
import { workOrderStrings } from './work-order-strings';
import { WorkOrderTimeline } from './work-order-timeline';

/** Returns the status changes that apply now, the most likely one first. */
function useStatusActions(workOrder: WorkOrder): Action[] {
  const t = useStrings(workOrderStrings);
  const { changeStatus } = useWorkOrderActions(workOrder);
  const { id, status } = workOrder;
  const start = {
    label: t(status === 'on_hold' ? 'resume' : 'start'),
    icon: Play,
    onPress: () => changeStatus('in_progress'),
  };
  const reopen = {
    label: t(status === 'done' ? 'reopen' : 'moveToOpen'),
    icon: RotateCcw,
    onPress: () => changeStatus('open'),
  };
  const hold = { label: t('hold'), icon: Pause, onPress: () => router.push(`/work-orders/${id}/note?status=on_hold`) };
  const finish = { label: t('finish'), icon: Check, onPress: () => router.push(`/work-orders/${id}/note?status=done`) };

  if (status === 'open') return [start, finish, hold];
  if (status === 'in_progress') return [finish, hold, reopen];
  return status === 'on_hold' ? [start, finish, reopen] : [reopen];
}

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

function WorkOrderContent({ workOrder, query }: { workOrder: WorkOrder; query: QueryState<WorkOrder> }): ReactElement {
  const t = useStrings(workOrderStrings);
  const tCommon = useStrings(commonStrings);
  const getSiteName = useSiteName();
  const { synchronize } = useRuntime();
  const canWork = canWorkOnEquipment(useMembership().member);
  const statusActions = useStatusActions(workOrder);
  const { id, assetId, assetName, siteId, status } = workOrder;
  const commentAction = {
    label: t('addComment'),
    icon: MessageSquare,
    onPress: () => router.push(`/work-orders/${id}/note`),
  };
  // Reopen stays out of the footer, where a double tap on Mark done would reach it.
  const footerAction = (canWork && status !== 'done' && statusActions[0]) || commentAction;
  const otherStatusActions = statusActions.filter((action) => action !== footerAction);

  return (
    <Screen
      title={t('workOrder')}
      subtitle={getSiteName(siteId)}
      onRefresh={synchronize}
      actions={[
        canWork && { icon: Pencil, label: tCommon('edit'), onPress: () => router.push(`/work-orders/${id}/edit`) },
      ]}
      footer={<Button {...footerAction} />}
    >
      <RefreshErrorNotice query={query} />
      <SummaryCard workOrder={workOrder} />
      {canWork && otherStatusActions.length > 0 && (
        <HStack wraps align="stretch">
          {otherStatusActions.map((action) => (
            <Button key={action.label} fills size="compact" variant="secondary" {...action} />
          ))}
        </HStack>
      )}
      <RowGroup>
        <Row icon={Cog} title={assetName} caption={t('asset')} onPress={() => router.push(`/equipment/${assetId}`)} />
        <AssigneeRow workOrder={workOrder} />
      </RowGroup>
      <Section title={t('activity')} action={footerAction === commentAction ? undefined : commentAction}>
        <WorkOrderTimeline workOrder={workOrder} />
      </Section>
    </Screen>
  );
}

export function WorkOrderScreen(): ReactElement {
  const t = useStrings(workOrderStrings);
  const query = useWorkOrder();
  return (
    <QueryGate query={query} title={t('workOrder')}>
      {(workOrder) => <WorkOrderContent workOrder={workOrder} query={query} />}
    </QueryGate>
  );
}
