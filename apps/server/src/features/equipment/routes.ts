import type { ServerFeature } from '../feature';

export const equipmentFeature: ServerFeature = { routes: [] };
