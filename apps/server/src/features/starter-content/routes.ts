import type { ServerFeature } from '../feature';

export const starterContentFeature: ServerFeature = { routes: [] };
