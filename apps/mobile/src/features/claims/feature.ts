import { claimStageSchema, listClaimsEndpoint } from '@car-wash/domain';
import CarFront from 'lucide-react-native/icons/car-front';
import type { Feature } from '../session';
import { submitClaimCommand } from './commands';
import { claimStrings } from './strings';

export const claimsFeature: Feature = {
  commands: [submitClaimCommand],
  prefetch: ({ cache }) =>
    Promise.all(claimStageSchema.options.map((stage) => cache.fetchQuery(listClaimsEndpoint, { stage }))),
  quickActions: [{ order: 10, label: claimStrings.getLocalizedText('claim'), icon: CarFront, href: '/claims/new' }],
  menuItems: [
    { group: 'work', order: 70, label: claimStrings.getLocalizedText('claims'), icon: CarFront, href: '/claims' },
  ],
  notificationRoutes: { claim: (claimId) => `/claims/${claimId}` },
};
