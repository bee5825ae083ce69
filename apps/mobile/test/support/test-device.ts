import { getMembershipEndpoint } from '@car-wash/domain';
import { createStore } from 'zustand/vanilla';
import { createFakeDevice } from '../fakes/create-fake-device';
import { DEFAULT_DEVICE_SETTINGS } from '../fakes/device-settings';
import { createMemoryStore } from '../fakes/fake-context';

/** Creates a simulated phone that talks to `server`, shares its clock, and keeps its storage across launches. */
export function createTestDevice(server, transport, settings = {}) {
  const stores = {};
  return createFakeDevice({
    apiUrl: server.url,
    settings: createStore(() => ({ ...DEFAULT_DEVICE_SETTINGS, ...settings })),
    transport,
    systemClock: server.clock,
    openStore: (name) => (stores[name] ??= createMemoryStore()),
  });
}

/** Returns the sign-in response for a fixture member's existing session. */
export async function getSignedIn(member) {
  return {
    status: 'signed_in',
    sessionToken: member.sessionToken,
    membership: await member.call(getMembershipEndpoint, {}),
  };
}
