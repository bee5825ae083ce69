import {
  archivePmPlanEndpoint,
  addWorkOrderCommentEndpoint,
  assignWorkOrderEndpoint,
  changeWorkOrderStatusEndpoint,
  createAssetEndpoint,
  createPmPlanEndpoint,
  createWorkOrderEndpoint,
  getAssetEquipmentEndpoint,
  getAssetLabelsEndpoint,
  getSiteEquipmentEndpoint,
  getWorkOrderEndpoint,
  listAssignedWorkOrdersEndpoint,
  listClosedWorkOrdersEndpoint,
  setAssetArchivedEndpoint,
  setPmPlanPausedEndpoint,
  startPmPlanEndpoint,
  updateAssetEndpoint,
  updatePmPlanEndpoint,
  updateWorkOrderEndpoint,
} from '@car-wash/domain';
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { createAsset, getAssetRow, setAssetArchived, updateAsset } from './assets';
import { createDuePmWorkOrdersJob } from './jobs';
import { createAssetLabels } from './labels';
import { archivePmPlan, createPmPlan, setPmPlanPaused, startPmPlan, updatePmPlan } from './pm-plans';
import { getEquipment, getWorkOrder, listAssignedWorkOrders, listClosedWorkOrders } from './queries';
import { changeWorkOrderStatus } from './work-order-status';
import { addWorkOrderComment, assignWorkOrder, createWorkOrder, updateWorkOrder } from './work-orders';

export const equipmentFeature: ServerFeature = {
  routes: [
    createRoute(getSiteEquipmentEndpoint, getEquipment),
    createRoute(getAssetEquipmentEndpoint, async (context, { assetId }) => {
      const { siteId } = await getAssetRow(context, assetId);
      return getEquipment(context, { siteId, assetId });
    }),
    createRoute(getAssetLabelsEndpoint, createAssetLabels),
    createRoute(createAssetEndpoint, createAsset),
    createRoute(updateAssetEndpoint, updateAsset),
    createRoute(setAssetArchivedEndpoint, setAssetArchived),

    createRoute(getWorkOrderEndpoint, (context, { workOrderId }) => getWorkOrder(context, workOrderId)),
    createRoute(listAssignedWorkOrdersEndpoint, async (context) => ({
      workOrders: await listAssignedWorkOrders(context),
    })),
    createRoute(listClosedWorkOrdersEndpoint, listClosedWorkOrders),
    createRoute(createWorkOrderEndpoint, createWorkOrder),
    createRoute(updateWorkOrderEndpoint, updateWorkOrder),
    createRoute(assignWorkOrderEndpoint, assignWorkOrder),
    createRoute(changeWorkOrderStatusEndpoint, changeWorkOrderStatus),
    createRoute(addWorkOrderCommentEndpoint, addWorkOrderComment),

    createRoute(createPmPlanEndpoint, createPmPlan),
    createRoute(updatePmPlanEndpoint, updatePmPlan),
    createRoute(setPmPlanPausedEndpoint, setPmPlanPaused),
    createRoute(archivePmPlanEndpoint, archivePmPlan),
    createRoute(startPmPlanEndpoint, startPmPlan),
  ],
  jobs: [createDuePmWorkOrdersJob],
};
