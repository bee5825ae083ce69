import type { Feature } from '../session';

export const tasksFeature: Feature = {};
