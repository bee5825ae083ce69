import type { ServerFeature } from '../feature';

export const scheduleFeature: ServerFeature = { routes: [] };
