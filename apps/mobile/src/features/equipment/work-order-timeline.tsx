import type { WorkOrder, WorkOrderEvent, WorkOrderStatus } from '@car-wash/domain';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useFormat, useStrings, type Translate } from '../../i18n';
import { Text, Timeline, type IconComponent, type TimelineItem } from '../../ui';
import { PhotoGallery } from '../photos';
import { STATUS_STYLES } from './work-order-row';
import { workOrderStrings } from './work-order-strings';

const PHOTO_SIZE = 72;

const STATUS_ICONS: Record<WorkOrderStatus, IconComponent> = {
  open: RotateCcw,
  in_progress: Play,
  on_hold: Pause,
  done: Check,
};

function describeEvent(
  t: Translate<typeof workOrderStrings>,
  { kind, status, assignee }: WorkOrderEvent,
): Pick<TimelineItem, 'icon' | 'tone' | 'title'> {
  if (status !== null) {
    return { icon: STATUS_ICONS[status], tone: STATUS_STYLES[status].tone, title: t(`changedTo_${status}`) };
  }
  if (kind === 'assignment') {
    return { icon: UserRound, title: assignee ? t('assignedTo', { name: assignee.name }) : t('unassigned') };
  }
  return kind === 'edit' ? { icon: Pencil, title: t('edited') } : { icon: MessageSquare, title: t('comment') };
}

/** The newest event comes first. */
export function WorkOrderTimeline({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const t = useStrings(workOrderStrings);
  const format = useFormat();
  const { id, reporter, pmPlanId, createdAt, events } = workOrder;
  const getCaption = (actorName: string | undefined, instant: string): string =>
    [actorName, format.formatDayAndTime(instant)].filter(Boolean).join(' · ');

  const creationItem = {
    id,
    icon: pmPlanId ? Repeat : Flag,
    title: t(pmPlanId ? 'scheduled' : 'reported'),
    caption: getCaption(reporter?.name, createdAt),
  };
  const eventItems = events.map((event) => ({
    ...describeEvent(t, event),
    id: event.id,
    caption: getCaption(event.actor.name, event.occurredAt),
    content: (
      <>
        {event.note !== '' && <Text selectable>{event.note}</Text>}
        {event.photos.length > 0 && <PhotoGallery photos={event.photos} size={PHOTO_SIZE} />}
      </>
    ),
  }));
  return <Timeline items={[creationItem, ...eventItems].reverse()} />;
}
