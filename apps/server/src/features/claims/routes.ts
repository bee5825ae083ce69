import type { ServerFeature } from '../feature';

export const claimsFeature: ServerFeature = { routes: [] };
