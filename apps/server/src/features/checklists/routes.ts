import type { ServerFeature } from '../feature';

export const checklistsFeature: ServerFeature = { routes: [] };
