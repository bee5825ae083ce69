import { incidentStageSchema, listIncidentsEndpoint } from '@car-wash/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Feature } from '../session';
import { reportIncidentCommand } from './commands';
import { incidentStrings } from './strings';

export const incidentsFeature: Feature = {
  commands: [reportIncidentCommand],
  prefetch: ({ cache }) =>
    Promise.all(incidentStageSchema.options.map((stage) => cache.fetchQuery(listIncidentsEndpoint, { stage }))),
  quickActions: [
    { order: 30, label: incidentStrings.getLocalizedText('incident'), icon: TriangleAlert, href: '/incidents/new' },
  ],
  menuItems: [
    {
      group: 'work',
      order: 75,
      label: incidentStrings.getLocalizedText('incidents'),
      icon: TriangleAlert,
      href: '/incidents',
    },
  ],
  notificationRoutes: { incident: (incidentId) => `/incidents/${incidentId}` },
};
