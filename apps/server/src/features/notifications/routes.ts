import type { ServerFeature } from '../feature';

export const notificationsFeature: ServerFeature = { routes: [] };
