import type { ServerFeature } from '../feature';

export const trainingFeature: ServerFeature = { routes: [] };
