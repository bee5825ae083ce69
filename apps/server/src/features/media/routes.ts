import type { ServerFeature } from '../feature';

export const mediaFeature: ServerFeature = { routes: [] };
