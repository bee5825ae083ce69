import type { Feature } from '../session';

export const equipmentFeature: Feature = {};
