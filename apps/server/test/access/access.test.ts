import * as domain from '@car-wash/domain';
import { describe, expect, test } from 'vitest';
import { ROUTES } from '../../src/features';
import { createWorkspaceFixture, deactivateTestMember } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const otherWorkspace = await createWorkspaceFixture(server);
const deactivatedOwner = (await createWorkspaceFixture(server)).owner;
await deactivateTestMember(server, deactivatedOwner);

const accessCases = Object.values(import.meta.glob('./*.cases.ts', { eager: true, import: 'accessCases' })).flat();
const memberEndpoints = ROUTES.filter((route) => !route.isPublic).map((route) => route.endpoint);
const getSortedNames = (endpoints) => endpoints.map((endpoint) => endpoint.name).sort();

test('every endpoint definition has exactly one route', () => {
  const definitions = Object.values(domain).filter((value) => value?.path && value?.access);

  expect(getSortedNames(ROUTES.map((route) => route.endpoint))).toEqual(getSortedNames(definitions));
});

test('endpoint names are unique', () => {
  const names = getSortedNames(ROUTES.map((route) => route.endpoint));

  expect(names).toEqual([...new Set(names)]);
});

test('every endpoint that needs a session has an access case', () => {
  expect(getSortedNames(accessCases.map((accessCase) => accessCase.endpoint))).toEqual(getSortedNames(memberEndpoints));
});

describe.each(accessCases)('$endpoint.name', ({ endpoint, scope, arrange }) => {
  async function arrangeRequest() {
    const fixture = await createWorkspaceFixture(server);
    return { fixture, ...(await arrange(fixture, server)) };
  }

  test('succeeds for a permitted member', async () => {
    const { caller, input } = await arrangeRequest();

    await expect(caller.call(endpoint, input).then(() => 'succeeded')).resolves.toBe('succeeded');
  });

  test('answers 401 without a token', async () => {
    await expect(server.call(endpoint, {})).rejects.toMatchObject({ status: 401 });
  });

  if (!endpoint.allowsDeactivatedMember) {
    test('answers 401 to a deactivated member', async () => {
      server.clock.setNow(null);

      await expect(deactivatedOwner.call(endpoint, {})).rejects.toMatchObject({
        status: 401,
        code: 'member_deactivated',
      });
    });
  }

  if (endpoint.access !== 'staff') {
    test('answers 403 to the next lower role', async () => {
      const lowerMember = endpoint.access === 'owner' ? otherWorkspace.manager : otherWorkspace.technician;

      await expect(lowerMember.call(endpoint, {})).rejects.toMatchObject({ status: 403 });
    });
  }

  if (scope === 'site') {
    test('answers 404 to a manager of another site', async () => {
      const { fixture, input } = await arrangeRequest();

      await expect(fixture.otherSiteManager.call(endpoint, input)).rejects.toMatchObject({ status: 404 });
    });
  }

  if (scope !== 'caller') {
    test('answers 404 to the owner of another workspace', async () => {
      const { input } = await arrangeRequest();

      await expect(otherWorkspace.owner.call(endpoint, input)).rejects.toMatchObject({ status: 404 });
    });
  }

  if (scope === 'caller' && endpoint.kind === 'query') {
    test('returns no id of the fixture to another workspace', async () => {
      const { fixture, input } = await arrangeRequest();

      const responseText = JSON.stringify(await otherWorkspace.owner.call(endpoint, input));

      expect(Object.values(fixture).filter(({ id }) => responseText.includes(id))).toEqual([]);
    });
  }
});
