import { getTestInstant } from '../../apps/server/test/support/factories';
import { startTestServer } from '../../apps/server/test/support/test-server';
import { seedDemoData } from '../../dev/demo/seed-demo-data';
import { previewTest } from './preview-test';

export const DEMO_NOW = getTestInstant('2027-01-14 09:41');

/** Provides `demo`: the demo data on a server whose clock stands at `DEMO_NOW`. The tests of one worker share it. */
export const test = previewTest.extend({
  demo: [
    async ({ previewUrl }, provide) => {
      const server = await startTestServer({ appUrl: `${previewUrl}/` });
      server.clock.setNow(DEMO_NOW);
      await provide(await seedDemoData(server));
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});
