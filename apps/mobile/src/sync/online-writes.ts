import type { Endpoint, EndpointInput, EndpointResponse } from '@car-wash/domain';
import type { ApiClient } from './api-client';
import { classifyError } from './classify-error';

/** Sends a write that needs a connection. It resolves once the `invalidates` queries on screen are refetched. */
export type WriteOnline = <Definition extends Endpoint>(
  endpoint: Definition,
  input: EndpointInput<Definition>,
  invalidates: Endpoint[],
) => Promise<EndpointResponse<Definition>>;

export function createOnlineWriter(
  api: ApiClient,
  generateUuid: () => string,
  invalidateQueries: (queryNames: string[]) => Promise<void>,
): WriteOnline {
  // Repeating the last write after a lost response reuses its key, so the server applies it once.
  let unconfirmedWrite: { requestText: string; idempotencyKey: string } | undefined;

  return async (endpoint, input, invalidates) => {
    const requestText = JSON.stringify([endpoint.name, input]);
    const idempotencyKey =
      unconfirmedWrite?.requestText === requestText ? unconfirmedWrite.idempotencyKey : generateUuid();
    const queryNames = invalidates.map(({ name }) => name);
    unconfirmedWrite = undefined;
    try {
      const response = await api.call(endpoint, input, { idempotencyKey });
      await invalidateQueries(queryNames);
      return response;
    } catch (error) {
      if (classifyError(error) === 'transient') unconfirmedWrite = { requestText, idempotencyKey };
      // A refusal usually means that the screen is out of date.
      else void invalidateQueries(queryNames);
      throw error;
    }
  };
}
