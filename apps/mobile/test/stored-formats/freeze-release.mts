// Writes fixtures/<version>.json.gz: a database, and the storage of phones whose pending writes refer to its rows.
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import * as domain from '@car-wash/domain';
import { seedDemoData } from '../../../../dev/demo/seed-demo-data';
import { getSiteChannel } from '../../../server/test/support/chat';
import { createDatabaseSnapshot } from '../../../server/test/support/database-snapshot';
import { createWorkspaceFixture } from '../../../server/test/support/factories';
import { createPhotoKey } from '../../../server/test/support/photos';
import { startTestServer } from '../../../server/test/support/test-server';
import { getPhotoFileName } from '../../src/device/files';
import { createSessionManager } from '../../src/sync/session-manager';
import { createTestDevice, getSignedIn } from '../support/test-device';
import { loadOutboxCommands } from './outbox-commands';

/** The time that the access cases assume. */
const NOW = '2026-07-14T14:00:00.000Z';
const ACCESS_CASES_URL = new URL('../../../server/test/access/', import.meta.url);

const commands = await loadOutboxCommands();
const server = await startTestServer();
const findCommand = (name) => commands.find(({ endpoint }) => endpoint.name === name);

async function loadAccessCases() {
  const fileNames = readdirSync(ACCESS_CASES_URL).filter((fileName) => fileName.endsWith('.cases.ts'));
  const modules = await Promise.all(fileNames.map((fileName) => import(new URL(fileName, ACCESS_CASES_URL).href)));
  return modules.flatMap((module) => module.accessCases);
}

/** Runs `act` on an offline phone of `member`, and returns what the phone has stored. */
async function recordPhoneStorage(member, act) {
  const transport = { fetch: () => Promise.reject(new TypeError('Network request failed')) };
  const device = createTestDevice(server, transport, { isOnline: false });
  const sessionManager = createSessionManager(device, [{ commands }]);
  sessionManager.startSession(await getSignedIn(member));
  const { runtime } = sessionManager.store.getState();
  await act(runtime, device);
  sessionManager.stop();

  const { keyValueStore, secureStore, files } = device;
  const photoFileNames = Object.keys(runtime.uploads.store.getState().photos).map(getPhotoFileName);
  return {
    values: Object.fromEntries(keyValueStore.getAllKeys().map((key) => [key, keyValueStore.getString(key)])),
    secrets: { session: secureStore.getItem('session') },
    files: Object.fromEntries(photoFileNames.map((fileName) => [fileName, files.getFileUri(fileName)])),
  };
}

/** Returns the metadata that a screen passes with the command. It reads the entity that the command has written. */
async function readMetadata(caller, commandName, { taskId, workOrderId, inspectionId }) {
  if (taskId) return caller.call(domain.getTaskEndpoint, { taskId });
  if (workOrderId) return { workOrder: await caller.call(domain.getWorkOrderEndpoint, { workOrderId }) };
  if (commandName === 'startInspection' || commandName === 'completeInspection') {
    return caller.call(domain.getInspectionEndpoint, { inspectionId });
  }
  return {
    sendMessage: { channelName: 'Riverside' },
    saveChecklistAnswer: { label: 'Check soap levels' },
    saveInspectionResult: { label: 'Floors are dry' },
    submitChecklistRun: { title: 'Opening' },
    discardInspection: { title: 'Site walk' },
    acknowledgeAnnouncement: { title: 'New hours' },
  }[commandName];
}

async function recordCommandPhone({ endpoint, caller, input }) {
  await caller.call(endpoint, input);
  const metadata = await readMetadata(caller, endpoint.name, endpoint.input.parse(input));
  return recordPhoneStorage(caller, ({ outbox }) => outbox.enqueue(findCommand(endpoint.name), input, { metadata }));
}

/** A washer worked a shift with no signal, reported an incident with a photo, and left two forms unsubmitted. */
async function recordOfflineShift({ staff, site }) {
  const entry = { id: randomUUID(), clockIn: domain.addMinutes(NOW, -480), clockOut: NOW };
  const photoKey = createPhotoKey(staff, 'incident');
  const incident = { siteId: site.id, type: 'property', occurredAt: NOW, description: 'Bent gate arm', people: [] };
  const draftsByKey = {
    [`chat:${(await getSiteChannel(staff, site)).id}`]: { text: 'Se acabó el jabón 🧽', photoKeys: [] },
    incident: { ...incident, description: 'Slipped near the', photoKeys: [] },
  };

  const storage = await recordPhoneStorage(staff, async ({ outbox, uploads, drafts }, device) => {
    const punch = { entryId: entry.id, siteId: site.id, location: null };
    outbox.enqueue(findCommand('clockIn'), punch, { occurredAt: entry.clockIn });
    outbox.enqueue(findCommand('clockOut'), punch, { occurredAt: entry.clockOut });
    await uploads.addPhoto(photoKey, await device.camera.takePhoto());
    outbox.enqueue(findCommand('reportIncident'), { ...incident, incidentId: randomUUID(), photoKeys: [photoKey] });
    for (const [draftKey, value] of Object.entries(draftsByKey)) drafts.set(draftKey, value);
  });
  return { storage, entry, photoKey, draftsByKey };
}

async function recordRelease() {
  server.clock.setNow(NOW);
  const { members, sites } = await seedDemoData(server);
  const demo = {
    siteId: sites.riverside.id,
    ownerEmail: members.olivia.email,
    washerToken: members.ana.sessionToken,
    washerEntries: (await members.ana.call(domain.getTimeClockEndpoint, {})).entries,
  };
  const offlineShift = await recordOfflineShift(await createWorkspaceFixture(server));

  const requests = [];
  for (const { endpoint, arrange } of await loadAccessCases()) {
    server.clock.setNow(NOW);
    if (findCommand(endpoint.name)) {
      requests.push({ endpoint, ...(await arrange(await createWorkspaceFixture(server), server)) });
    }
  }
  server.clock.setNow(NOW);

  // The snapshot precedes the commands, which are still pending on the phones.
  const database = await createDatabaseSnapshot(server.services.pool);
  const storageByCommandName = {};
  for (const request of requests) storageByCommandName[request.endpoint.name] = await recordCommandPhone(request);
  return { now: NOW, database, demo, offlineShift, storageByCommandName };
}

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
const release = await recordRelease().finally(() => server.stop());
writeFileSync(new URL(`fixtures/${version}.json.gz`, import.meta.url), gzipSync(JSON.stringify(release), { level: 9 }));
