import { ApiError, getHomeEndpoint, type Endpoint } from '@car-wash/domain';
import type { ApiClient } from './api-client';

/** Covers sections that mount in consecutive renders. */
const BATCH_WINDOW_MS = 20;

/** Returns a function that fetches a Home section. Calls within one window share one request. */
export function createHomeBatcher(api: ApiClient): (section: Endpoint) => Promise<unknown> {
  let openBatch: { sectionNames: Set<string>; response: Promise<Record<string, unknown>> } | undefined;

  async function sendAfterWindow(sectionNames: Set<string>): Promise<Record<string, unknown>> {
    await new Promise((resolve) => setTimeout(resolve, BATCH_WINDOW_MS));
    openBatch = undefined;
    return api.call(getHomeEndpoint, { sections: [...sectionNames].join() });
  }

  return async ({ name }) => {
    if (!openBatch) {
      const sectionNames = new Set<string>();
      openBatch = { sectionNames, response: sendAfterWindow(sectionNames) };
    }
    openBatch.sectionNames.add(name);
    const response = await openBatch.response;
    if (!(name in response)) throw new ApiError(403, { code: 'forbidden', message: `section=${name} was omitted` });
    return response[name];
  };
}
