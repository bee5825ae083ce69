import type { ServerFeature } from '../feature';

export const overviewFeature: ServerFeature = { routes: [] };
