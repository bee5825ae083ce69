import { getOverviewEndpoint, hasMinimumRole } from '@car-wash/domain';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type { Feature } from '../session';
import { OverviewSection } from './home-section';
import { overviewStrings } from './strings';

export const overviewFeature: Feature = {
  prefetch: async ({ cache, membership }) => {
    if (hasMinimumRole(membership.member, 'manager')) await cache.fetchQuery(getOverviewEndpoint, {});
  },
  homeSections: [{ order: 8, Section: OverviewSection }],
  menuItems: [
    {
      group: 'manage',
      order: 5,
      label: overviewStrings.getLocalizedText('title'),
      icon: LayoutDashboard,
      href: '/overview',
    },
  ],
};
