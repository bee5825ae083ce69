import {
  getInspectionEndpoint,
  getSiteInspectionsEndpoint,
  type Inspection,
  type SiteInspections,
} from '@car-wash/domain';
import type { QueryState } from '../../ui';
import { useCurrentSite, useEndpointQuery, useIsItemSending } from '../session';

export function useSiteInspections(): QueryState<SiteInspections> {
  return useEndpointQuery(getSiteInspectionsEndpoint, { siteId: useCurrentSite().site.id });
}

/** Reads the member's own current inspection from the site's cached list, so that it opens offline. */
export function useInspection(inspectionId: string): QueryState<Inspection> {
  const siteQuery = useSiteInspections();
  const ownInspection = siteQuery.data?.inspections.find(({ id }) => id === inspectionId);
  const inspectionQuery = useEndpointQuery(getInspectionEndpoint, { inspectionId }, { isEnabled: !ownInspection });
  return ownInspection ? { ...siteQuery, data: ownInspection } : inspectionQuery;
}

export function useIsInspectionSending(inspectionId: string): boolean {
  return useIsItemSending('inspectionId', inspectionId);
}
