import * as domain from '@car-wash/domain';
import { QueryObserver } from '@tanstack/react-query';
import { createTestAsset } from '../../../server/test/equipment/equipment-factories';
import { getSiteChannel } from '../../../server/test/support/chat';
import {
  createTestMember,
  createTestSite,
  createTestWorkspace,
  TEST_PASSWORD,
} from '../../../server/test/support/factories';
import { createSyncPhone } from '../support/sync-harness';
import { createWorkloads, SIMULATED_FEATURES } from './workloads';

const SITE_NAMES = ['Riverside', 'Oak Street'];
const SITE_ROLES = ['manager', ...Array(3).fill('technician'), ...Array(6).fill('staff')];

/** Returns the `[endpoint, input]` pairs that the phone of `actor` has on screen. */
export function listVisibleQueries({ site }) {
  return [
    [domain.getTimeClockEndpoint, {}],
    [domain.listChannelsEndpoint, {}],
    [domain.listMessagesEndpoint, { channelId: site.channelId }],
    [domain.listOwnTasksEndpoint, {}],
    [domain.listIncidentsEndpoint, { stage: 'open' }],
    [domain.getSiteEquipmentEndpoint, { siteId: site.id }],
  ];
}

/** Subscribes to the visible queries, as mounted screens do. */
export function mountQueries(actor) {
  const cache = actor.phone.getRuntime()?.cache;
  if (!cache) return;
  for (const [endpoint, input] of listVisibleQueries(actor)) {
    new QueryObserver(cache.queryClient, cache.getQueryOptions(endpoint, input)).subscribe(() => {});
  }
}

export async function ensureSignedIn(server, actor) {
  if (actor.phone.getRuntime()) return;
  const credentials = { email: actor.member.email, password: TEST_PASSWORD };
  actor.phone.sessionManager.startSession(await server.call(domain.signInEndpoint, credentials));
  mountQueries(actor);
}

/** Creates 20 actors, each a member with a phone that talks to `apiUrl`, in a workspace of two sites. */
export async function createTeam(server, apiUrl, random) {
  const workspace = await createTestWorkspace(server);
  const actors = [];
  for (const siteName of SITE_NAMES) {
    const site = await createTestSite(server, workspace.id, { name: siteName });
    for (const role of SITE_ROLES) {
      const member = await createTestMember(server, workspace.id, {
        name: `Member ${actors.length + 1}`,
        role: role === 'manager' ? 'manager' : 'staff',
        isTechnician: role === 'technician',
        sites: [site],
      });
      if (role === 'manager') {
        site.assetId = await createTestAsset(member, site);
        site.channelId = (await getSiteChannel(member, site)).id;
      }
      const phone = createSyncPhone({ url: apiUrl, clock: domain.systemClock }, SIMULATED_FEATURES);
      // `journal` lists every command that the member has enqueued, in order.
      const actor = { member, site, role, phone, random, journal: [] };
      actors.push(Object.assign(actor, { workloads: createWorkloads(actor) }));
    }
  }
  return actors;
}

/** Takes the photos of the next write of `actor`, and enqueues it. */
export async function enqueueNextWrite(actor) {
  const { definition, input, metadata, expectedFailureCode } = actor.random.pickItem(actor.workloads).next().value;
  const { uploads, outbox } = actor.phone.getRuntime();
  for (const key of input.photoKeys ?? []) await uploads.addPhoto(key, await actor.phone.device.camera.takePhoto());
  actor.journal.push({ ...outbox.enqueue(definition, input, { metadata }), expectedFailureCode });
}

/** Reads the stored outbox, which also exists while the member is signed out. */
export function listPendingCommands({ phone: { device } }) {
  return device.keyValueStore
    .getAllKeys()
    .filter((key) => key.startsWith('outbox:'))
    .map((key) => JSON.parse(device.keyValueStore.getString(key)))
    .filter((command) => !command.failure);
}
