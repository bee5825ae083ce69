import type { ServerFeature } from '../feature';

export const privacyFeature: ServerFeature = { routes: [] };
