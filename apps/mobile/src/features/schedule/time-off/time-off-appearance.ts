import type { TimeOffStatus, TimeOffType } from '@car-wash/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { IconComponent, Tone } from '../../../ui';

export const TIME_OFF_ICONS: Record<TimeOffType, IconComponent> = {
  vacation: TreePalm,
  sick: Thermometer,
  unpaid: CalendarOff,
};

export const TIME_OFF_TONES: Record<TimeOffStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  denied: 'neutral',
  withdrawn: 'neutral',
  revoked: 'neutral',
};
