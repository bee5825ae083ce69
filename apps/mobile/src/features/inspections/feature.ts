import { getSiteInspectionsEndpoint } from '@car-wash/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { Feature } from '../session';
import {
  completeInspectionCommand,
  createInspectionTaskCommand,
  discardInspectionCommand,
  saveInspectionResultCommand,
  startInspectionCommand,
} from './commands';
import { inspectionStrings } from './strings';

export const inspectionsFeature: Feature = {
  commands: [
    startInspectionCommand,
    saveInspectionResultCommand,
    completeInspectionCommand,
    discardInspectionCommand,
    createInspectionTaskCommand,
  ],
  prefetch: ({ cache, siteIds }) =>
    Promise.all(siteIds.map((siteId) => cache.fetchQuery(getSiteInspectionsEndpoint, { siteId }))),
  menuItems: [
    {
      group: 'work',
      order: 60,
      label: inspectionStrings.getLocalizedText('title'),
      icon: ClipboardCheck,
      href: '/inspections',
    },
  ],
  notificationRoutes: { inspection: (inspectionId) => `/inspections/${inspectionId}` },
};
