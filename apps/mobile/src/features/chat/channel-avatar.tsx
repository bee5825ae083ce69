import type { Channel, SiteChannelKind } from '@car-wash/domain';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Avatar, IconTile, type IconComponent } from '../../ui';

const CHANNEL_ICONS: Record<SiteChannelKind, IconComponent> = {
  site: MapPin,
  managers: BriefcaseBusiness,
  staff: Users,
  technicians: Wrench,
};

export function ChannelAvatar({ channel: { kind, peer }, size }: { channel: Channel; size: number }): ReactNode {
  if (kind === 'direct') return peer && <Avatar member={peer} size={size} />;
  return <IconTile icon={CHANNEL_ICONS[kind]} tone={kind === 'site' ? 'primary' : 'neutral'} size={size} />;
}
