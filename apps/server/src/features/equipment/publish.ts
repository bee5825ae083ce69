import {
  getAssetEquipmentEndpoint,
  getSiteEquipmentEndpoint,
  getWorkOrderEndpoint,
  listAssignedWorkOrdersEndpoint,
  listClosedWorkOrdersEndpoint,
} from '@car-wash/domain';
import type { WorkspaceContext } from '../../context';
import { publishInvalidation } from '../../realtime/publish';

export function publishEquipmentChange(context: WorkspaceContext, siteId: string): void {
  publishInvalidation(context, { siteIds: [siteId] }, [
    getSiteEquipmentEndpoint,
    getAssetEquipmentEndpoint,
    getWorkOrderEndpoint,
    listAssignedWorkOrdersEndpoint,
    listClosedWorkOrdersEndpoint,
  ]);
}
