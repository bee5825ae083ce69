import type { Feature } from '../session';

export const incidentsFeature: Feature = {};
