import type { Feature } from '../session';

export const announcementsFeature: Feature = {};
