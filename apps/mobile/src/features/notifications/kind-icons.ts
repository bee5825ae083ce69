import type { NotificationKind } from '@car-wash/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CarFront from 'lucide-react-native/icons/car-front';
import Clock from 'lucide-react-native/icons/clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import Wrench from 'lucide-react-native/icons/wrench';
import type { IconComponent } from '../../ui';

export const KIND_ICONS: Record<NotificationKind, IconComponent> = {
  chat: MessageCircle,
  announcements: Megaphone,
  schedule: CalendarDays,
  approvals: Inbox,
  time_clock: Clock,
  tasks: SquareCheckBig,
  checklists: ListChecks,
  equipment: Wrench,
  claims: CarFront,
  incidents: TriangleAlert,
  training: GraduationCap,
  account: UserRound,
};
