import { getMembershipEndpoint } from '@car-wash/domain';
import { expect, onTestFinished, test } from 'vitest';
import { seedDemoData } from '../../../dev/demo/seed-demo-data';
import { getTestInstant } from './support/factories';
import { startTestServer } from './support/test-server';

test.each(['2026-07-13 00:10', '2026-11-01 23:50'])(
  'demo data can be seeded at %s',
  { timeout: 180_000 },
  async (localDateTime) => {
    const server = await startTestServer();
    onTestFinished(() => server.stop());
    server.clock.setNow(getTestInstant(localDateTime));

    const demo = await seedDemoData(server);

    expect((await demo.members.olivia.call(getMembershipEndpoint, {})).sites).toHaveLength(2);
  },
);
