import type { Feature } from '../session';

export const inspectionsFeature: Feature = {};
