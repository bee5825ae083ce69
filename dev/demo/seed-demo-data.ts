import type { LocalServer } from '../../apps/server/test/support/local-server';
import { seedAdmin } from './admin';
import { seedAnnouncements } from './announcements';
import { seedChat } from './chat';
import { seedChecklists } from './checklists';
import { seedClaims } from './claims';
import { createDemoContext, type DemoContext } from './demo-context';
import { seedEquipment } from './equipment';
import { seedIncidents } from './incidents';
import { seedInspections } from './inspections';
import { seedNotifications } from './notifications';
import { seedPrivacy } from './privacy';
import { seedSchedule } from './schedule';
import { seedTasks } from './tasks';
import { seedTimeClock } from './time-clock';
import { seedTimesheets } from './timesheets';
import { seedTraining } from './training';

const FEATURE_SEEDS = [
  seedTimeClock,
  seedAdmin,
  seedSchedule,
  seedTimesheets,
  seedChat,
  seedAnnouncements,
  seedTasks,
  seedChecklists,
  seedInspections,
  seedEquipment,
  seedClaims,
  seedIncidents,
  seedTraining,
  seedPrivacy,
  seedNotifications,
];

/** Creates the demo workspace, with dates relative to the server's clock. It leaves the clock stopped at `demo.now`. */
export async function seedDemoData(server: LocalServer): Promise<DemoContext> {
  const demo = await createDemoContext(server);
  for (const seedFeature of FEATURE_SEEDS) {
    server.clock.setNow(demo.now);
    await seedFeature(demo);
  }
  server.clock.setNow(demo.now);
  return demo;
}
