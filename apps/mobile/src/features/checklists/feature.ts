import { getSiteChecklistsEndpoint } from '@car-wash/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { Feature } from '../session';
import { saveChecklistAnswerCommand, submitChecklistRunCommand } from './commands';
import { checklistStrings } from './strings';

export const checklistsFeature: Feature = {
  commands: [saveChecklistAnswerCommand, submitChecklistRunCommand],
  prefetch: ({ cache, siteIds }) =>
    Promise.all(siteIds.map((siteId) => cache.fetchQuery(getSiteChecklistsEndpoint, { siteId }))),
  menuItems: [
    {
      group: 'manage',
      order: 40,
      label: checklistStrings.getLocalizedText('title'),
      icon: ListChecks,
      href: '/checklists',
    },
  ],
  notificationRoutes: {
    checklist_run(refId) {
      const [templateId, date] = refId.split('/');
      return `/checklists/runs/${templateId}/${date}`;
    },
  },
};
