import type { ServerFeature } from '../feature';

export const profileFeature: ServerFeature = { routes: [] };
