import Building from 'lucide-react-native/icons/building';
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
  ],
  homeSections: [{ order: 0, Section: SetupReminderSection }],
  SessionEffects: SetupRedirect,
};
