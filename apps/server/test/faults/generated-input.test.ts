import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { FEATURES, ROUTES } from '../../src/features';
import { createLogger } from '../../src/logger';
import { createWorkspaceFixture } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import {
  createSchemaArbitrary,
  getInputJsonSchema,
  instantArbitrary,
  resolveIdPlaceholders,
} from './input-arbitraries';
import { applyMutation, listMutationArbitraries } from './input-mutations';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 5);
const PROPERTY_OPTIONS = { seed: Number(process.env.PROPERTY_SEED ?? 1), numRuns: RUN_COUNT, endOnFailure: true };
const TEST_OPTIONS = { timeout: 30_000 + RUN_COUNT * 1000 };
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const errorLogLines = [];
const server = await startSuiteServer({ logger: createLogger('error', { write: (line) => errorLogLines.push(line) }) });
const accessCases = Object.values(
  import.meta.glob('../access/*.cases.ts', { eager: true, import: 'accessCases' }),
).flat();
const endpoints = ROUTES.map((route) => route.endpoint).filter(({ input }) => Object.keys(input.shape).length > 0);
const occurredAtArbitrary = fc.option(instantArbitrary, { nil: undefined, freq: 2 });

const listIds = (...values) => [...new Set(JSON.stringify(values).match(UUID_PATTERN))];

/** Returns whether the server accepted the request. */
async function expectNoServerError(caller, endpoint, input, occurredAt) {
  try {
    await caller.call(endpoint, input, { occurredAt });
    return true;
  } catch (error) {
    // A URL cannot hold an unpaired surrogate, so no request was sent.
    fc.pre(!(error instanceof URIError));
    expect(error.status, errorLogLines.pop() ?? error.message).toBeLessThan(500);
    return false;
  }
}

/** A stored value can fail a later read, so this runs those queries of the write's feature that `input` satisfies. */
async function expectReadableFeature(caller, writeEndpoint, input) {
  const { routes } = FEATURES.find((feature) => feature.routes?.some((route) => route.endpoint === writeEndpoint));
  for (const { endpoint } of routes) {
    const query = endpoint.input.safeParse(input);
    if (endpoint.kind === 'query' && query.success) await expectNoServerError(caller, endpoint, query.data);
  }
}

describe.each(endpoints)('$name', (endpoint) => {
  const schema = getInputJsonSchema(endpoint);
  const accessCase = accessCases.find((candidate) => candidate.endpoint === endpoint);

  async function arrangeValidRequest() {
    const fixture = await createWorkspaceFixture(server);
    const { caller, input } = await accessCase.arrange(fixture, server);
    return { caller, input, fixture, ids: listIds(input, fixture) };
  }

  test('input generated from the schema gets no 5xx', TEST_OPTIONS, async () => {
    const fixture = await createWorkspaceFixture(server);

    const property = fc.asyncProperty(createSchemaArbitrary(schema), occurredAtArbitrary, async (input, occurredAt) => {
      const resolvedInput = resolveIdPlaceholders(input, listIds(fixture));
      await expectNoServerError(fixture.owner, endpoint, resolvedInput, occurredAt);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  // A public endpoint has no access case.
  if (!accessCase) return;

  test('valid input with one mutated field gets no 5xx', TEST_OPTIONS, async () => {
    let request = await arrangeValidRequest();
    const mutationArbitrary = fc.oneof(...listMutationArbitraries(schema, request.input));

    const property = fc.asyncProperty(mutationArbitrary, occurredAtArbitrary, async (mutation, occurredAt) => {
      request ??= await arrangeValidRequest();
      const input = applyMutation(request.input, resolveIdPlaceholders(mutation, request.ids));
      const isAccepted = await expectNoServerError(request.caller, endpoint, input, occurredAt);
      if (!isAccepted || endpoint.kind === 'query') return;

      const { manager, site } = request.fixture;
      await expectReadableFeature(manager, endpoint, { siteId: site.id, ...input });
      // After an accepted write, the valid input would be refused before the mutated field is used.
      request = undefined;
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
