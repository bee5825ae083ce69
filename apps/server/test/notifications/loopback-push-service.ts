import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const MAX_MESSAGE_COUNT = 100;

function createErrorResult(pushToken, errorCode) {
  return { status: 'error', message: `"${pushToken}" failed`, details: { error: errorCode, expoPushToken: pushToken } };
}

function createInitialState() {
  return {
    /** The accepted send requests, as `{ authorization, messages }`. */
    requests: [],
    /** HTTP statuses with which the next requests fail. */
    failureStatuses: [],
    /** Error codes by push token. */
    ticketErrors: {},
    receiptErrors: {},
    areReceiptsReady: true,
  };
}

/** Starts an HTTP server on loopback with the send and receipt routes of Expo's push API. */
export async function startLoopbackPushService() {
  const state = createInitialState();
  const pushTokensByReceiptId = new Map();

  function createTicket({ to: pushToken }) {
    if (state.ticketErrors[pushToken]) return createErrorResult(pushToken, state.ticketErrors[pushToken]);
    const id = randomUUID();
    pushTokensByReceiptId.set(id, pushToken);
    return { status: 'ok', id };
  }

  function createReceipt(receiptId) {
    const pushToken = pushTokensByReceiptId.get(receiptId);
    const errorCode = state.receiptErrors[pushToken];
    return errorCode ? createErrorResult(pushToken, errorCode) : { status: 'ok' };
  }

  function createResponse(request, body) {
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
    const [status, responseBody] = createResponse(request, body);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(responseBody));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(state, {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    reset: () => Object.assign(state, createInitialState()),
    close() {
      httpServer.closeAllConnections();
      httpServer.close();
    },
  });
}
