import type { ServerFeature } from '../feature';

export const realtimeFeature: ServerFeature = { routes: [] };
