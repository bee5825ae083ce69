import type { Feature } from '../session';

export const timesheetsFeature: Feature = {};
