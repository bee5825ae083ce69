import type { Endpoint, EndpointInput } from '@car-wash/domain';
import type { TestMember, WorkspaceFixture } from '../support/factories';
import type { LocalServer } from '../support/local-server';

/**
 * What the input refers to, which decides what an outsider must get:
 * - `site`: a row of `fixture.site`. Another site and another workspace get 404.
 * - `workspace`: a row that every site may use. Another workspace gets 404.
 * - `caller`: nothing but the caller's own data. Another workspace's response holds none of the fixture's ids.
 */
export type AccessScope = 'site' | 'workspace' | 'caller';

export interface AccessCase<Definition extends Endpoint = Endpoint> {
  endpoint: Definition;
  scope: AccessScope;
  /** Creates the rows that the request needs, and returns a request that succeeds for `caller`. */
  arrange: (
    fixture: WorkspaceFixture,
    server: LocalServer,
  ) => Promise<{ caller: TestMember; input: EndpointInput<Definition> }>;
}

export function defineAccessCase<Definition extends Endpoint>(
  endpoint: Definition,
  scope: AccessScope,
  arrange: AccessCase<Definition>['arrange'],
): AccessCase<Definition> {
  return { endpoint, scope, arrange };
}
