import { getPrivacyDetailsEndpoint } from '@car-wash/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { Feature } from '../session';
import { privacyStrings } from './strings';

const { getLocalizedText } = privacyStrings;

export const privacyFeature: Feature = {
  prefetch: ({ cache }) => cache.fetchQuery(getPrivacyDetailsEndpoint, {}),
  menuItems: [
    { group: 'account', order: 85, label: getLocalizedText('privacy'), icon: ShieldCheck, href: '/privacy' },
    { group: 'account', order: 90, label: getLocalizedText('deleteMyData'), icon: UserRoundX, href: '/privacy/delete' },
    {
      group: 'admin',
      order: 60,
      label: getLocalizedText('deletionRequests'),
      icon: UserRoundX,
      href: '/admin/deletion-requests',
    },
  ],
  notificationRoutes: {
    deletion_request: (requestId) => `/admin/deletion-requests/${requestId}`,
    withdrawn_deletion_request: () => '/admin/deletion-requests',
  },
};
