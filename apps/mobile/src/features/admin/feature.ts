import Building from 'lucide-react-native/icons/building';
import Cog from 'lucide-react-native/icons/cog';
import MapPin from 'lucide-react-native/icons/map-pin';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { Feature } from '../session';
import { SetupRedirect, SetupReminderSection } from './setup/setup-prompts';
import { adminStrings } from './strings';

const { getLocalizedText } = adminStrings;

export const adminFeature: Feature = {
  menuItems: [
    { group: 'admin', order: 10, label: getLocalizedText('members'), icon: UsersRound, href: '/admin/members' },
    { group: 'admin', order: 20, label: getLocalizedText('sites'), icon: MapPin, href: '/admin/sites' },
    { group: 'admin', order: 30, label: getLocalizedText('business'), icon: Building, href: '/admin/workspace' },
    { group: 'admin', order: 40, label: getLocalizedText('equipmentSetup'), icon: Cog, href: '/equipment' },
  ],
  homeSections: [{ order: 0, Section: SetupReminderSection }],
  SessionEffects: SetupRedirect,
};
