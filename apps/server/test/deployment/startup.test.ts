import { randomBytes } from 'node:crypto';
import { tmpdir } from 'node:os';
import { getMembershipEndpoint } from '@car-wash/domain';
import { expect, onTestFinished, test } from 'vitest';
import { parseEnvironment } from '../../src/config';
import { createPool } from '../../src/database/connection';
import { migrateDatabase, readMigrationFiles } from '../../src/database/migrate';
import { createLogger } from '../../src/logger';
import { dropDatabase, getSiblingDatabaseUrl, runOnMaintenanceDatabase } from '../support/database-administration';
import {
  createProductionEnvironment,
  SOURCE_SERVER_ARGUMENTS,
  startProductionServer,
} from '../support/production-server';
import { startTestServer } from '../support/test-server';

const VALID_ENVIRONMENT = createProductionEnvironment('postgresql://localhost/car_wash_staff', tmpdir());

async function createEmptyDatabase() {
  const databaseName = `car_wash_test_${randomBytes(6).toString('hex')}`;
  await runOnMaintenanceDatabase((client) => client.query(`create database ${databaseName}`));
  onTestFinished(() => runOnMaintenanceDatabase((client) => dropDatabase(client, databaseName)));
  return getSiblingDatabaseUrl(databaseName);
}

test.each([
  ['SIGNING_SECRET', undefined],
  ['SIGNING_SECRET', 'short-secret'],
  ['SIGNING_SECRET', 'secret'.repeat(8)],
  ['PUBLIC_URL', 'http://staff.example.com'],
  ['DATABASE_URL', undefined],
])('the configuration refuses %s=%s by name', (name, value) => {
  expect(() => parseEnvironment({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(name);
});

test('concurrent migrations of an empty database apply each file once', async () => {
  const databaseUrl = await createEmptyDatabase();
  const logger = createLogger('silent');
  const pools = [createPool(databaseUrl, logger), createPool(databaseUrl, logger)];

  await Promise.all(pools.map((pool) => migrateDatabase(pool, logger)));

  const { rows } = await pools[0].query('select name from kysely_migration order by name');
  await Promise.all(pools.map((pool) => pool.end()));
  expect(rows.map(({ name }) => name)).toEqual(Object.keys(await readMigrationFiles()));
});

test(
  'the production entry point starts on an empty database and exits cleanly on SIGTERM',
  { timeout: 90_000 },
  async () => {
    const environment = { ...VALID_ENVIRONMENT, DATABASE_URL: await createEmptyDatabase(), PROCESS_COUNT: '2' };
    const server = await startProductionServer(SOURCE_SERVER_ARGUMENTS, environment);

    expect(await server.stop()).toBe(0);
  },
);

test('requests past requestsPerMinute answer 429 for that address only', async () => {
  const server = await startTestServer({ requestsPerMinute: 3 });
  onTestFinished(() => server.stop());
  const getStatus = (clientAddress) =>
    server.call(getMembershipEndpoint, {}, { clientAddress }).catch(({ status }) => status);
  for (let index = 0; index < 3; index++) await getStatus('127.0.0.7');

  expect([await getStatus('127.0.0.7'), await getStatus('127.0.0.8')]).toEqual([429, 401]);
});
