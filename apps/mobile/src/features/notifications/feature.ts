import type { Feature } from '../session';

export const notificationsFeature: Feature = {};
