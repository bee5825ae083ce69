import BookUser from 'lucide-react-native/icons/book-user';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { Feature } from '../session';
import { updateProfileCommand } from './commands';
import { profileStrings } from './strings';

const { getLocalizedText } = profileStrings;

export const profileFeature: Feature = {
  commands: [updateProfileCommand],
  menuItems: [
    { group: 'work', order: 80, label: getLocalizedText('directory'), icon: BookUser, href: '/directory' },
    { group: 'account', order: 20, label: getLocalizedText('appLock'), icon: LockKeyhole, href: '/profile/lock' },
    {
      group: 'account',
      order: 30,
      label: getLocalizedText('changePassword'),
      icon: KeyRound,
      href: '/profile/password',
    },
  ],
  notificationRoutes: { profile: () => '/profile' },
};
