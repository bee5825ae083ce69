import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../server/test/support/test-server';
import { INVARIANTS } from './invariants';
import { FAULT_NAMES, runSimulation } from './run-simulation';

const commandCount = Number(process.env.SIMULATION_COMMAND_COUNT ?? 300);
const seed = Number(process.env.SIMULATION_SEED ?? 1);

test(
  `the invariants hold after commandCount=${commandCount} under faults, with seed=${seed}`,
  { timeout: 300_000 + commandCount * 200 },
  async () => {
    // This server arranges rows and reads the result. The phones talk to a child process on the same database.
    const server = await startTestServer();
    onTestFinished(() => server.stop());

    const { actors, faultCounts } = await runSimulation(server, { seed, commandCount });

    console.info(`Injected faults: ${JSON.stringify(faultCounts)}`);
    expect(
      FAULT_NAMES.filter((name) => faultCounts[name] === 0),
      'faults that never occurred',
    ).toEqual([]);
    for (const [name, assertInvariant] of Object.entries(INVARIANTS)) {
      await Promise.all(actors.map((actor) => assertInvariant(server, actor))).catch((cause) => {
        throw new Error(`Violated invariant: ${name}`, { cause });
      });
    }
  },
);
