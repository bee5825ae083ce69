import type { Feature } from '../session';

export const adminFeature: Feature = {};
