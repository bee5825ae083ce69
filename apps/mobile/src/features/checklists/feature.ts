import type { Feature } from '../session';

export const checklistsFeature: Feature = {};
