import type { Membership, Site } from '@car-wash/domain';
import type { KeyValueStore } from '../device/storage';

export function getStoredSiteId(keyValueStore: KeyValueStore, memberId: string): string | undefined {
  return keyValueStore.getString(`current-site:${memberId}`);
}

export function storeSiteId(keyValueStore: KeyValueStore, memberId: string, siteId: string): void {
  keyValueStore.set(`current-site:${memberId}`, siteId);
}

/** Lists the member's sites that are not archived, with `currentSiteId` first. */
export function listActiveSites({ sites }: Pick<Membership, 'sites'>, currentSiteId?: string): Site[] {
  const activeSites = sites.filter((site) => !site.isArchived);
  return [
    ...activeSites.filter(({ id }) => id === currentSiteId),
    ...activeSites.filter(({ id }) => id !== currentSiteId),
  ];
}
