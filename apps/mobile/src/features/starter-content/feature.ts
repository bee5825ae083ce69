import type { Feature } from '../session';

export const starterContentFeature: Feature = {};
