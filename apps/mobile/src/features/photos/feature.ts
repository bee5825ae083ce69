import type { Feature } from '../session';

export const photosFeature: Feature = {};
