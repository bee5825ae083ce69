import type { ServerFeature } from '../feature';

export const inspectionsFeature: ServerFeature = { routes: [] };
