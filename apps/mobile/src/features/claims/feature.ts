import type { Feature } from '../session';

export const claimsFeature: Feature = {};
