import type { Feature } from '../session';

export const privacyFeature: Feature = {};
