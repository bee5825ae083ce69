import type { Feature } from '../session';

export const trainingFeature: Feature = {};
