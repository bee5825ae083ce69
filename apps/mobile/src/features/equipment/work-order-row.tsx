import type { WorkOrder, WorkOrderPriority, WorkOrderStatus } from '@car-wash/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Pause from 'lucide-react-native/icons/pause';
import Repeat from 'lucide-react-native/icons/repeat';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat, useStrings } from '../../i18n';
import { Avatar, IconTile, Pill, Row, SendingPill, type IconComponent, type Tone } from '../../ui';
import { PhotoThumbnail } from '../photos';
import { useCurrentSite, useIsSending, useSiteName } from '../session';
import { getWorkOrderPartitionKey } from './commands';
import { workOrderStrings } from './work-order-strings';

const THUMBNAIL_SIZE = 48;
const ASSIGNEE_AVATAR_SIZE = 30;

const PRIORITY_STYLES: Record<WorkOrderPriority, { tone: Tone; icon?: IconComponent }> = {
  low: { tone: 'neutral' },
  normal: { tone: 'neutral' },
  high: { tone: 'warning', icon: ChevronUp },
  urgent: { tone: 'danger', icon: ChevronsUp },
};

export const STATUS_STYLES: Record<WorkOrderStatus, { tone: Tone; icon?: IconComponent }> = {
  open: { tone: 'neutral' },
  in_progress: { tone: 'primary' },
  on_hold: { tone: 'warning', icon: Pause },
  done: { tone: 'success', icon: Check },
};

export function WorkOrderPills({
  workOrder: { id, priority, status, dueDate },
}: {
  workOrder: WorkOrder;
}): ReactElement {
  const t = useStrings(workOrderStrings);
  const isSending = useIsSending(getWorkOrderPartitionKey(id));
  const today = useFormat().getToday();
  const isOverdue = status !== 'done' && dueDate !== null && dueDate < today;
  return (
    <>
      {status !== 'done' && <Pill label={t(priority)} {...PRIORITY_STYLES[priority]} />}
      <Pill label={t(status)} {...STATUS_STYLES[status]} />
      {isOverdue && <Pill tone="warning" label={t('overdue')} />}
      {isSending && <SendingPill />}
    </>
  );
}

export function WorkOrderPicture({ workOrder: { photos, pmPlanId } }: { workOrder: WorkOrder }): ReactElement {
  if (photos[0]) return <PhotoThumbnail photo={photos[0]} size={THUMBNAIL_SIZE} />;
  return <IconTile icon={pmPlanId ? Repeat : Wrench} tone="neutral" size={THUMBNAIL_SIZE} />;
}

interface WorkOrderRowProps {
  workOrder: WorkOrder;
  /** For a list of one asset's work orders. */
  hidesAsset?: boolean;
  hidesAssignee?: boolean;
}

export function WorkOrderRow({ workOrder, hidesAsset, hidesAssignee }: WorkOrderRowProps): ReactElement {
  const t = useStrings(workOrderStrings);
  const format = useFormat();
  const { site } = useCurrentSite();
  const getSiteName = useSiteName();
  const { id, siteId, title, assetName, assignee, createdAt, closedAt } = workOrder;
  const dayText = format.formatDay(format.getDate(closedAt ?? createdAt), 'monthDay');
  const closedText = closedAt === null ? undefined : dayText;
  const assetText = `${assetName} · ${siteId === site.id ? dayText : getSiteName(siteId)}`;
  return (
    <Row
      title={title}
      caption={hidesAsset ? closedText : assetText}
      leading={<WorkOrderPicture workOrder={workOrder} />}
      trailing={
        assignee && !hidesAssignee ? (
          <View role="img" aria-label={t('assignedTo', { name: assignee.name })}>
            <Avatar member={assignee} size={ASSIGNEE_AVATAR_SIZE} />
          </View>
        ) : undefined
      }
      onPress={() => router.push(`/work-orders/${id}`)}
    >
      <WorkOrderPills workOrder={workOrder} />
    </Row>
  );
}
