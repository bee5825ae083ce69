import type { Feature } from '../session';

export const overviewFeature: Feature = {};
