import { canWorkOnEquipment, setPmPlanPausedEndpoint, type Asset, type PmPlan } from '@car-wash/domain';
import { router, type Href } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import UserRound from 'lucide-react-native/icons/user-round';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { commonStrings, useFormat, useStrings } from '../../i18n';
import { Avatar, Button, HStack, IconTile, Row, RowGroup, Sheet, Text, useFeedback } from '../../ui';
import { useIsManager, useMembership, useRuntime } from '../session';
import { AssetPicture } from './asset-parts';
import { startPmPlanCommand } from './commands';
import { equipmentStrings } from './strings';
import { EQUIPMENT_QUERIES } from './use-equipment';
import { useWorkOrderBuilder } from './use-work-order-actions';
import { workOrderStrings } from './work-order-strings';

interface PmPlanSheetProps {
  plan: PmPlan;
  asset: Asset;
  openWorkOrderId: string | undefined;
  onClose: () => void;
}

function PmPlanActions({ plan, asset, openWorkOrderId, onClose }: PmPlanSheetProps): ReactElement {
  const t = useStrings(equipmentStrings);
  const tWorkOrders = useStrings(workOrderStrings);
  const tCommon = useStrings(commonStrings);
  const { member } = useMembership();
  const isManager = useIsManager();
  const { outbox, writeOnline } = useRuntime();
  const { showSuccess } = useFeedback();
  const buildWorkOrder = useWorkOrderBuilder();

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  function startPlan(): void {
    const workOrder = buildWorkOrder(asset, {
      title: plan.title,
      description: plan.instructions,
      priority: 'normal',
      assignee: { id: member.id, name: member.name, photo: member.photo },
      pmPlanId: plan.id,
      dueDate: plan.nextDue,
    });
    outbox.enqueue(startPmPlanCommand, { pmPlanId: plan.id, workOrderId: workOrder.id }, { metadata: { workOrder } });
    openScreen(`/work-orders/${workOrder.id}`);
  }

  async function togglePaused(): Promise<void> {
    await writeOnline(setPmPlanPausedEndpoint, { pmPlanId: plan.id, isPaused: !plan.isPaused }, EQUIPMENT_QUERIES);
    onClose();
    showSuccess(tCommon('saved'));
  }

  return (
    <>
      {isManager && (
        <HStack wraps>
          <Button
            fills
            variant="neutral"
            icon={plan.isPaused ? Play : Pause}
            label={t(plan.isPaused ? 'resume' : 'pause')}
            onPress={togglePaused}
          />
          <Button
            fills
            variant="neutral"
            icon={Pencil}
            label={tCommon('edit')}
            onPress={() => openScreen(`/equipment/${asset.id}/plans/${plan.id}`)}
          />
        </HStack>
      )}
      {openWorkOrderId ? (
        <Button icon={Wrench} label={t('seeWorkOrder')} onPress={() => openScreen(`/work-orders/${openWorkOrderId}`)} />
      ) : (
        canWorkOnEquipment(member) &&
        !asset.isArchived && <Button icon={Wrench} label={tWorkOrders('take')} onPress={startPlan} />
      )}
    </>
  );
}

export function PmPlanSheet(props: PmPlanSheetProps): ReactElement {
  const t = useStrings(equipmentStrings);
  const format = useFormat();
  const { title, instructions, everyDays, nextDue, defaultAssignee } = props.plan;
  return (
    <Sheet title={title} onClose={props.onClose} footer={<PmPlanActions {...props} />}>
      {instructions !== '' && <Text selectable>{instructions}</Text>}
      <RowGroup>
        <Row leading={<AssetPicture asset={props.asset} />} title={props.asset.name} caption={props.asset.type} />
        <Row
          icon={Calendar}
          title={format.formatDay(nextDue)}
          caption={`${t('nextDue')} · ${t('every', { count: everyDays })}`}
        />
        <Row
          leading={defaultAssignee ? <Avatar member={defaultAssignee} /> : <IconTile icon={UserRound} tone="neutral" />}
          title={defaultAssignee?.name ?? t('anyTechnician')}
          caption={t('defaultAssignee')}
        />
      </RowGroup>
    </Sheet>
  );
}
