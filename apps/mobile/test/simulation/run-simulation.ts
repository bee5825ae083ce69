import { setTimeout as delay } from 'node:timers/promises';
import { expect, vi } from 'vitest';
import { PHONE_FAULTS, REQUEST_FAULTS, sendRequest, startKillableServer } from './faults';
import { createRandom } from './random';
import { createTeam, enqueueNextWrite, ensureSignedIn, listPendingCommands } from './team';

const REQUEST_FAULT_PROBABILITY = 0.2;
const COMMANDS_PER_PHONE_FAULT = 12;
const COMMANDS_PER_SERVER_KILL = 2000;
const MAX_PENDING_COMMAND_COUNT = 150;
const STEP_INTERVAL_MS = 5;
const BACKPRESSURE_INTERVAL_MS = 100;
/** These follow the last fault, so a connected phone learns of them only through its socket. */
const FAULT_FREE_COMMAND_COUNT = 40;
const DRAIN_OPTIONS = { timeout: 120_000, interval: 500 };

export const FAULT_NAMES = [...Object.keys(REQUEST_FAULTS), ...Object.keys(PHONE_FAULTS), 'serverKill'];

/** Runs `commandCount` writes under faults, and returns once no outbox holds a pending command. */
export async function runSimulation(server, { seed, commandCount }) {
  const workloadRandom = createRandom(`workload:${seed}`);
  const faultRandom = createRandom(`faults:${seed}`);
  const killableServer = await startKillableServer(server);
  const actors = await createTeam(server, killableServer.url, workloadRandom);
  const faultCounts = Object.fromEntries(FAULT_NAMES.map((name) => [name, 0]));
  let hasRequestFaults = true;

  function interceptRequest(url, _sendRequest, init) {
    if (!hasRequestFaults || !faultRandom.getBoolean(REQUEST_FAULT_PROBABILITY)) return sendRequest(url, init);
    const faultName = faultRandom.pickItem(Object.keys(REQUEST_FAULTS));
    // A stalled upload is aborted only after 40 s, which would be most of a short run.
    if (faultName === 'timeout' && init.body instanceof Uint8Array) return sendRequest(url, init);
    faultCounts[faultName] += 1;
    return REQUEST_FAULTS[faultName]({ url, init, random: faultRandom });
  }

  async function injectPhoneFault(faultIndex) {
    const [faultName, injectFault] = Object.entries(PHONE_FAULTS)[faultIndex % Object.keys(PHONE_FAULTS).length];
    faultCounts[faultName] += 1;
    await injectFault(faultRandom.pickItem(actors), server);
  }

  /** Ends a signal loss and an expired session. The phone recovers from every other fault by itself. */
  async function resumePhone(actor) {
    actor.phone.setOnline(true);
    await ensureSignedIn(server, actor);
  }

  async function enqueueWrite() {
    const actor = workloadRandom.pickItem(actors);
    await ensureSignedIn(server, actor);
    await enqueueNextWrite(actor);
    await delay(STEP_INTERVAL_MS);
  }

  async function waitForBacklog() {
    while (actors.flatMap(listPendingCommands).length > MAX_PENDING_COMMAND_COUNT) {
      await delay(BACKPRESSURE_INTERVAL_MS);
      await resumePhone(faultRandom.pickItem(actors));
    }
  }

  function waitUntilDrained() {
    return vi.waitFor(async () => {
      const busyActors = actors.filter((actor) => listPendingCommands(actor).length > 0);
      for (const actor of busyActors) await resumePhone(actor);
      expect(busyActors.flatMap(listPendingCommands)).toEqual([]);
    }, DRAIN_OPTIONS);
  }

  const faultyCommandCount = commandCount - FAULT_FREE_COMMAND_COUNT;
  const killInterval = Math.min(COMMANDS_PER_SERVER_KILL, faultyCommandCount);
  await Promise.all(actors.map((actor) => ensureSignedIn(server, actor)));
  for (const { phone } of actors) phone.interceptRequest = interceptRequest;

  for (let index = 0; index < faultyCommandCount; index++) {
    await enqueueWrite();
    if (index % COMMANDS_PER_PHONE_FAULT === 0) {
      await waitForBacklog();
      await injectPhoneFault(index / COMMANDS_PER_PHONE_FAULT);
    }
    if (index % killInterval === Math.floor(killInterval / 2)) {
      faultCounts.serverKill += 1;
      await killableServer.killAndRestart();
    }
  }

  await killableServer.waitUntilHealthy();
  hasRequestFaults = false;
  for (const actor of actors) await resumePhone(actor);
  await waitUntilDrained();
  for (const actor of actors) await resumePhone(actor);
  for (let index = 0; index < FAULT_FREE_COMMAND_COUNT; index++) await enqueueWrite();
  await waitUntilDrained();
  return { actors, faultCounts };
}
