import { ApiError, getHomeEndpoint, type Endpoint } from '@car-wash/domain';
import type { ApiClient } from './api-client';

/** Covers sections that mount in consecutive renders. */
const BATCH_WINDOW_MS = 20;

interface Batch {
  sectionNames: Set<string>;
  siteId?: string;
  response?: Promise<Record<string, unknown>>;
}

/** Returns a function that fetches a Home section. Calls within one window, for at most one site, share one request. */
export function createHomeBatcher(api: ApiClient): (section: Endpoint, input: { siteId?: string }) => Promise<unknown> {
  let openBatch: Batch | undefined;

  async function sendAfterWindow(batch: Batch): Promise<Record<string, unknown>> {
    await new Promise((resolve) => setTimeout(resolve, BATCH_WINDOW_MS));
    openBatch = undefined;
    return api.call(getHomeEndpoint, { sections: [...batch.sectionNames].join(), siteId: batch.siteId });
  }

  return async (section, { siteId }) => {
    const batch = (openBatch ??= { sectionNames: new Set() });
    batch.siteId ??= siteId;
    if (siteId !== undefined && siteId !== batch.siteId) return api.call(section, { siteId });

    batch.sectionNames.add(section.name);
    const response = await (batch.response ??= sendAfterWindow(batch));
    if (!(section.name in response))
      throw new ApiError(403, { code: 'forbidden', message: `section=${section.name} was omitted` });
    return response[section.name];
  };
}
