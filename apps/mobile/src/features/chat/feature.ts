import type { Feature } from '../session';

export const chatFeature: Feature = {};
