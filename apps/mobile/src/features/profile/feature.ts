import type { Feature } from '../session';

export const profileFeature: Feature = {};
