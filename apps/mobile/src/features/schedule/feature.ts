import type { Feature } from '../session';

export const scheduleFeature: Feature = {};
