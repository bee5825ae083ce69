import { adminFeature } from './admin/feature';
import { announcementsFeature } from './announcements/feature';
import { chatFeature } from './chat/feature';
import { checklistsFeature } from './checklists/feature';
import { claimsFeature } from './claims/feature';
import { equipmentFeature } from './equipment/feature';
import { incidentsFeature } from './incidents/feature';
import { inspectionsFeature } from './inspections/feature';
import { notificationsFeature } from './notifications/feature';
import { outboxFeature } from './outbox/feature';
import { overviewFeature } from './overview/feature';
import { photosFeature } from './photos/feature';
import { privacyFeature } from './privacy/feature';
import { profileFeature } from './profile/feature';
import { scheduleFeature } from './schedule/feature';
import type { Feature } from './session';
import { sessionFeature } from './session/session-feature';
import { starterContentFeature } from './starter-content/feature';
import { tasksFeature } from './tasks/feature';
import { timeClockFeature } from './time-clock/feature';
import { timesheetsFeature } from './timesheets/feature';
import { trainingFeature } from './training/feature';

export const FEATURES: Feature[] = [
  sessionFeature,
  adminFeature,
  announcementsFeature,
  chatFeature,
  checklistsFeature,
  claimsFeature,
  equipmentFeature,
  incidentsFeature,
  inspectionsFeature,
  notificationsFeature,
  outboxFeature,
  overviewFeature,
  photosFeature,
  privacyFeature,
  profileFeature,
  scheduleFeature,
  starterContentFeature,
  tasksFeature,
  timeClockFeature,
  timesheetsFeature,
  trainingFeature,
];
