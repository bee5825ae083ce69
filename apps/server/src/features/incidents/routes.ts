import type { ServerFeature } from '../feature';

export const incidentsFeature: ServerFeature = { routes: [] };
