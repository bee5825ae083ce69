import {
  getAssetEquipmentEndpoint,
  getSiteEquipmentEndpoint,
  getWorkOrderEndpoint,
  listAssignedWorkOrdersEndpoint,
  listClosedWorkOrdersEndpoint,
  type Asset,
  type Equipment,
  type WorkOrder,
} from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import type { QueryState } from '../../ui';
import { useCachedResponses, useCommands, useCurrentSite, useEndpointQuery } from '../session';
import { createWorkOrderCommand, startPmPlanCommand } from './commands';

/** The queries that a change of an asset or a PM plan affects. */
export const EQUIPMENT_QUERIES = [getSiteEquipmentEndpoint, getAssetEquipmentEndpoint];

export interface AssetDetail extends Equipment {
  asset: Asset;
}

/** Returns the equipment of `siteId`, which defaults to the current site. */
export function useSiteEquipment(siteId?: string): QueryState<Equipment> {
  const { site } = useCurrentSite();
  return useEndpointQuery(getSiteEquipmentEndpoint, { siteId: siteId ?? site.id });
}

/** Returns an asset with its plans and open work orders, from the cached equipment of its site when that holds it. */
export function useAssetDetail(): QueryState<AssetDetail> {
  const { assetId } = useLocalSearchParams<{ assetId: string }>();
  const findAsset = (equipment?: Equipment): Asset | undefined => equipment?.assets.find(({ id }) => id === assetId);
  const cachedSiteId = useCachedResponses(getSiteEquipmentEndpoint).map(findAsset).find(Boolean)?.siteId;
  const siteQuery = useSiteEquipment(cachedSiteId);
  const isInSite = findAsset(siteQuery.data) !== undefined;
  const assetQuery = useEndpointQuery(getAssetEquipmentEndpoint, { assetId }, { isEnabled: !isInSite });

  const query = isInSite ? siteQuery : assetQuery;
  const asset = findAsset(query.data);
  if (!query.data || !asset) return { ...query, data: undefined };
  const pmPlans = query.data.pmPlans.filter((plan) => plan.assetId === assetId);
  const workOrders = query.data.workOrders.filter((workOrder) => workOrder.assetId === assetId);
  return { ...query, data: { asset, assets: [asset], pmPlans, workOrders } };
}

/** Returns the route's work order. Offline, it comes from a cached list or from the outbox. */
export function useWorkOrder(): QueryState<WorkOrder> {
  const { workOrderId } = useLocalSearchParams<{ workOrderId: string }>();
  const findWorkOrder = (workOrders: WorkOrder[] = []): WorkOrder | undefined =>
    workOrders.find(({ id }) => id === workOrderId);

  const creationCommands = [...useCommands(createWorkOrderCommand), ...useCommands(startPmPlanCommand)];
  const unsentWorkOrder = findWorkOrder(
    creationCommands.filter(({ failure }) => !failure).map(({ metadata }) => metadata.workOrder),
  );
  const cachedWorkOrder = findWorkOrder([
    ...useCachedResponses(getSiteEquipmentEndpoint).flatMap(({ workOrders }) => workOrders),
    ...useCachedResponses(listAssignedWorkOrdersEndpoint).flatMap(({ workOrders }) => workOrders),
    ...useCachedResponses(listClosedWorkOrdersEndpoint).flatMap(({ items }) => items),
  ]);
  const fallbackData = unsentWorkOrder ?? cachedWorkOrder;
  const query = useEndpointQuery(getWorkOrderEndpoint, { workOrderId }, { isEnabled: !unsentWorkOrder, fallbackData });

  // Prefetching keeps the site's equipment current, while the work order's own response can be days old.
  const openWorkOrder = findWorkOrder(useSiteEquipment(fallbackData?.siteId).data?.workOrders);
  return { ...query, data: openWorkOrder ?? query.data };
}
