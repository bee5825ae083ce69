import { getSiteEquipmentEndpoint, listAssignedWorkOrdersEndpoint } from '@car-wash/domain';
import Cog from 'lucide-react-native/icons/cog';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Feature } from '../session';
import {
  addWorkOrderCommentCommand,
  assignWorkOrderCommand,
  changeWorkOrderStatusCommand,
  createWorkOrderCommand,
  startPmPlanCommand,
  updateWorkOrderCommand,
} from './commands';
import { AssignedWorkOrdersSection, UnassignedWorkOrdersSection } from './home-section';
import { equipmentStrings } from './strings';
import { workOrderStrings } from './work-order-strings';

export const equipmentFeature: Feature = {
  commands: [
    createWorkOrderCommand,
    startPmPlanCommand,
    updateWorkOrderCommand,
    assignWorkOrderCommand,
    changeWorkOrderStatusCommand,
    addWorkOrderCommentCommand,
  ],
  prefetch: ({ cache, siteIds }) =>
    Promise.all([
      cache.fetchQuery(listAssignedWorkOrdersEndpoint, {}),
      ...siteIds.map((siteId) => cache.fetchQuery(getSiteEquipmentEndpoint, { siteId })),
    ]),
  homeSections: [
    { order: 50, Section: AssignedWorkOrdersSection },
    { order: 55, Section: UnassignedWorkOrdersSection },
  ],
  quickActions: [
    { order: 20, label: workOrderStrings.getLocalizedText('workOrder'), icon: Wrench, href: '/work-orders/new' },
  ],
  menuItems: [
    { group: 'work', order: 40, label: equipmentStrings.getLocalizedText('equipment'), icon: Cog, href: '/equipment' },
    {
      group: 'work',
      order: 45,
      label: workOrderStrings.getLocalizedText('workOrders'),
      icon: Wrench,
      href: '/work-orders',
    },
  ],
  notificationRoutes: { work_order: (workOrderId) => `/work-orders/${workOrderId}` },
};
