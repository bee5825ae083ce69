import type { Route } from '../http/route';
import type { Job } from '../jobs/job';
import { adminFeature } from './admin/routes';
import { announcementsFeature } from './announcements/routes';
import { authFeature } from './auth/routes';
import { chatFeature } from './chat/routes';
import { checklistsFeature } from './checklists/routes';
import { claimsFeature } from './claims/routes';
import { equipmentFeature } from './equipment/routes';
import type { ServerFeature } from './feature';
import { createHomeRoute } from './home/routes';
import { incidentsFeature } from './incidents/routes';
import { inspectionsFeature } from './inspections/routes';
import { mediaFeature } from './media/routes';
import { notificationsFeature } from './notifications/routes';
import { overviewFeature } from './overview/routes';
import { privacyFeature } from './privacy/routes';
import { profileFeature } from './profile/routes';
import { realtimeFeature } from './realtime/routes';
import { scheduleFeature } from './schedule/routes';
import { starterContentFeature } from './starter-content/routes';
import { tasksFeature } from './tasks/routes';
import { timeClockFeature } from './time-clock/routes';
import { timesheetsFeature } from './timesheets/routes';
import { trainingFeature } from './training/routes';
import { workspaceFeature } from './workspace/routes';

export const FEATURES: ServerFeature[] = [
  adminFeature,
  announcementsFeature,
  authFeature,
  chatFeature,
  checklistsFeature,
  claimsFeature,
  equipmentFeature,
  incidentsFeature,
  inspectionsFeature,
  mediaFeature,
  notificationsFeature,
  overviewFeature,
  privacyFeature,
  profileFeature,
  realtimeFeature,
  scheduleFeature,
  starterContentFeature,
  tasksFeature,
  timeClockFeature,
  timesheetsFeature,
  trainingFeature,
  workspaceFeature,
];

const featureRoutes = FEATURES.flatMap((feature) => feature.routes);

export const ROUTES: Route[] = [...featureRoutes, createHomeRoute(featureRoutes)];
export const JOBS: Job[] = FEATURES.flatMap((feature) => feature.jobs ?? []);
