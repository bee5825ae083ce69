import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const MAX_MESSAGE_COUNT = 100;

type PushMessages = { to: string }[];

interface PushServiceState {
  /** The accepted send requests. */
  requests: { authorization: string | undefined; messages: PushMessages }[];
  /** HTTP statuses with which the next requests fail. */
  failureStatuses: number[];
  /** Error codes by push token. */
  ticketErrors: Record<string, string>;
  receiptErrors: Record<string, string>;
  areReceiptsReady: boolean;
}

export interface LoopbackPushService extends PushServiceState {
  url: string;
  reset(): void;
  close(): void;
}

function createErrorResult(pushToken: string, errorCode: string): object {
  return { status: 'error', message: `"${pushToken}" failed`, details: { error: errorCode, expoPushToken: pushToken } };
}

function createInitialState(): PushServiceState {
  return { requests: [], failureStatuses: [], ticketErrors: {}, receiptErrors: {}, areReceiptsReady: true };
}

/** Starts an HTTP server on loopback with the send and receipt routes of Expo's push API. */
export async function startLoopbackPushService(): Promise<LoopbackPushService> {
  const state = createInitialState();
  const pushTokensByReceiptId = new Map();

  function createTicket({ to: pushToken }: PushMessages[number]): object {
    if (state.ticketErrors[pushToken]) return createErrorResult(pushToken, state.ticketErrors[pushToken]);
    const id = randomUUID();
    pushTokensByReceiptId.set(id, pushToken);
    return { status: 'ok', id };
  }

  function createReceipt(receiptId: string): object {
    const pushToken = pushTokensByReceiptId.get(receiptId);
    const errorCode = state.receiptErrors[pushToken];
    return errorCode ? createErrorResult(pushToken, errorCode) : { status: 'ok' };
  }

  function createResponse(request: IncomingMessage, body: PushMessages & { ids: string[] }): [number, object] {
    const failureStatus = state.failureStatuses.shift() ?? (body.length > MAX_MESSAGE_COUNT ? 400 : undefined);
    if (failureStatus) return [failureStatus, { errors: [{ code: 'REQUEST_FAILED', message: 'Request failed' }] }];
    if (request.url === '/--/api/v2/push/getReceipts') {
      const readyIds = state.areReceiptsReady ? body.ids : [];
      return [200, { data: Object.fromEntries(readyIds.map((id) => [id, createReceipt(id)])) }];
    }
    state.requests.push({ authorization: request.headers.authorization, messages: body });
    return [200, { data: body.map(createTicket) }];
  }

  const httpServer = createServer(async (request, response) => {
    const body = await json(request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request);
    const [status, responseBody] = createResponse(request, body as never);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(responseBody));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(state, {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    reset: () => Object.assign(state, createInitialState()),
    close() {
      httpServer.closeAllConnections();
      httpServer.close();
    },
  });
}
