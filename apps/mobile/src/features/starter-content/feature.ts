import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { Feature } from '../session';
import { starterStrings } from './strings';

export const starterContentFeature: Feature = {
  menuItems: [
    {
      group: 'manage',
      order: 70,
      label: starterStrings.getLocalizedText('title'),
      icon: PackagePlus,
      href: '/starter-content',
    },
  ],
};
