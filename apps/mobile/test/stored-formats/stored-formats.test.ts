import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import * as domain from '@car-wash/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { migrateDatabase } from '../../../server/src/database/migrate';
import { ROUTES } from '../../../server/src/features';
import { createEndpointCaller } from '../../../server/test/support/api-client';
import { getMigrationHashes, restoreDatabaseSnapshot } from '../../../server/test/support/database-snapshot';
import { TEST_PASSWORD } from '../../../server/test/support/factories';
import { startTestServer } from '../../../server/test/support/test-server';
import { createSyncPhone, waitUntil } from '../support/sync-harness';
import { loadOutboxCommands } from './outbox-commands';

// A failure here means that an upgrade would lose stored data. Migrate that data; never regenerate a released fixture.

const FIXTURES_URL = new URL('fixtures/', import.meta.url);
const commands = await loadOutboxCommands();

describe.each(readdirSync(FIXTURES_URL))('%s', (fileName) => {
  const release = JSON.parse(gunzipSync(readFileSync(new URL(fileName, FIXTURES_URL))));
  const { demo, offlineShift } = release;
  let database, server;

  beforeAll(async () => {
    database = await restoreDatabaseSnapshot(release.database);
    server = await startTestServer({ databaseUrl: database.url });
    await migrateDatabase(server.services.pool, server.services.logger);
    server.clock.setNow(release.now);
  });
  afterAll(async () => {
    await server?.stop();
    await database?.drop();
  });

  async function launchPhone({ values, secrets, files }) {
    const phone = createSyncPhone(server, [{ commands }]);
    for (const [key, text] of Object.entries(values)) phone.device.keyValueStore.set(key, text);
    for (const [key, text] of Object.entries(secrets)) phone.device.secureStore.setItem(key, text);
    for (const [name, uri] of Object.entries(files)) await phone.device.files.importFile(uri, name);
    phone.launch();
    return phone;
  }

  const waitUntilOutboxIsEmpty = (phone) => waitUntil(() => expect(phone.getCommands()).toEqual([]));

  describe('database', () => {
    test('its migrations are unchanged', async () => {
      expect(await getMigrationHashes()).toMatchObject(release.database.migrationHashes);
    });

    test('a stored session reads the same time entries', async () => {
      const { entries } = await createEndpointCaller(server.app, demo.washerToken)(domain.getTimeClockEndpoint, {});

      expect(entries).toMatchObject(demo.washerEntries);
    });

    test('the owner signs in, and every query of a site or a date succeeds', async () => {
      const credentials = { email: demo.ownerEmail, password: TEST_PASSWORD };
      const { sessionToken } = await server.call(domain.signInEndpoint, credentials);
      const call = createEndpointCaller(server.app, sessionToken);
      const input = { siteId: demo.siteId, date: release.now.slice(0, 10) };
      const queries = ROUTES.map(({ endpoint }) => endpoint).filter(
        (endpoint) => endpoint.kind === 'query' && endpoint.input.safeParse(input).success,
      );

      const failures = [];
      for (const query of queries) await call(query, input).catch(({ status }) => failures.push([query.name, status]));

      expect(queries).not.toEqual([]);
      // A refusal is a rule of the product, such as the export of hours that are not approved.
      expect(failures.filter(([, status]) => status !== 409)).toEqual([]);
    });
  });

  describe.each(Object.entries(release.storageByCommandName))('a pending %s', (commandName, storage) => {
    test('has a description', async () => {
      const phone = await launchPhone(storage);
      const [command] = phone.getCommands();

      const description = phone.getRuntime().registry.get(commandName).describe(command, 'en');

      expect(description.title).toMatch(/^(?!.*undefined).+/);
    });

    test('is accepted by the server', async () => {
      const phone = await launchPhone(storage);
      expect(phone.getCommands()).toMatchObject([{ commandName }]);

      await waitUntilOutboxIsEmpty(phone);
    });
  });

  describe('a phone after a shift with no signal', () => {
    test('sends its punches with their device times', async () => {
      const phone = await launchPhone(offlineShift.storage);

      await waitUntilOutboxIsEmpty(phone);

      const { entries } = await phone.getRuntime().api.call(domain.getTimeClockEndpoint, {});
      expect(entries).toMatchObject([offlineShift.entry]);
    });

    test('uploads its queued photo', async () => {
      const phone = await launchPhone(offlineShift.storage);

      await waitUntilOutboxIsEmpty(phone);

      expect(await server.services.fileStore.getByteCount(offlineShift.photoKey)).toBeGreaterThan(0);
    });

    test('opens its drafts', async () => {
      const { drafts } = (await launchPhone(offlineShift.storage)).getRuntime();

      expect(Object.fromEntries(drafts.getKeys().map((key) => [key, drafts.get(key)]))).toEqual(
        offlineShift.draftsByKey,
      );
    });
  });
});
