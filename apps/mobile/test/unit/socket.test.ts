import { SOCKET_CLOSE_CODES } from '@car-wash/domain';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createBackoff } from '../../src/sync/backoff';
import { createSocket, PING_INTERVAL_MS, POLL_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from '../../src/sync/socket';
import { createTestDevice } from '../support/test-device';

const FIRST_RETRY_DELAY_MS = 1000;

let webSockets, device, abortController, backoff, onPoll, onUnauthorized, receivedFrames;

function createFakeWebSocket(url) {
  const sentFrames = [];
  const send = (text) => sentFrames.push(JSON.parse(text));
  const webSocket = { url, sentFrames, send, close: vi.fn(), addEventListener() {} };
  webSockets.push(webSocket);
  return webSocket;
}

const receiveFrame = (frame) => webSockets.at(-1).onmessage({ data: JSON.stringify(frame) });

beforeEach(() => {
  vi.useFakeTimers();
  [webSockets, receivedFrames, onPoll, onUnauthorized] = [[], [], vi.fn(), vi.fn()];
  device = createTestDevice({ url: 'https://api.example.com' }, { createWebSocket: createFakeWebSocket });
  abortController = new AbortController();
  const { signal } = abortController;
  backoff = createBackoff(signal);
  const socket = createSocket({ device, sessionToken: 'token', backoff, signal, onPoll, onUnauthorized });
  socket.subscribe((frame) => receivedFrames.push(frame));
});

afterEach(() => {
  abortController.abort();
  vi.useRealTimers();
});

test('sends the token in the first frame, and not in the URL', () => {
  webSockets[0].onopen();

  expect(webSockets).toMatchObject([
    { url: 'wss://api.example.com/v1/socket', sentFrames: [{ type: 'authenticate', sessionToken: 'token' }] },
  ]);
});

test('ignores a frame of an unknown type', () => {
  receiveFrame({ type: 'ready' });
  receiveFrame({ type: 'reaction.new' });

  expect(receivedFrames).toEqual([{ type: 'ready' }]);
});

test('reconnects after the server closes the socket', async () => {
  webSockets[0].onclose({ code: SOCKET_CLOSE_CODES.serverError });
  await vi.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(webSockets).toHaveLength(2);
});

describe('after ten minutes without signal', () => {
  /** The session runtime skips the delays when the signal returns. */
  function setOnline(isOnline) {
    device.settings.setState({ isOnline });
    if (isOnline) backoff.skipDelays();
  }

  beforeEach(async () => {
    setOnline(false);
    await vi.advanceTimersByTimeAsync(10 * 60_000);
    setOnline(true);
    await vi.advanceTimersByTimeAsync(0);
    webSockets.splice(0, webSockets.length - 1);
  });

  test('a failed first attempt is repeated after the first retry delay', async () => {
    webSockets[0].onclose({ code: SOCKET_CLOSE_CODES.serverError });
    await vi.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

    expect(webSockets).toHaveLength(2);
  });

  test('a signal that drops and returns before the delay has begun reconnects after the first retry delay', async () => {
    setOnline(false);
    setOnline(true);
    await vi.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

    expect(webSockets).toHaveLength(2);
  });
});

test('reconnects when a ping gets no response', async () => {
  receiveFrame({ type: 'ready' });
  await vi.advanceTimersByTimeAsync(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS + FIRST_RETRY_DELAY_MS);

  expect(webSockets.map(({ sentFrames }) => sentFrames)).toEqual([[{ type: 'ping' }], []]);
});

test('keeps the socket when the ping gets a response', async () => {
  receiveFrame({ type: 'ready' });
  await vi.advanceTimersByTimeAsync(PING_INTERVAL_MS);
  receiveFrame({ type: 'pong' });
  await vi.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS);

  expect(webSockets[0].close).not.toHaveBeenCalled();
});

test('polls every POLL_INTERVAL_MS while no socket becomes ready', async () => {
  await vi.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(onPoll).toHaveBeenCalledTimes(3);
});

test('does not poll while the socket is ready', async () => {
  receiveFrame({ type: 'ready' });
  await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(onPoll).not.toHaveBeenCalled();
});

test('neither connects nor polls in the background', async () => {
  device.settings.setState({ appState: 'background' });
  await vi.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(webSockets.map(({ close }) => close.mock.calls.length)).toEqual([1]);
  expect(onPoll).not.toHaveBeenCalled();
});

test('reports a refused session', () => {
  webSockets[0].onclose({ code: SOCKET_CLOSE_CODES.unauthorized });

  expect(onUnauthorized).toHaveBeenCalledOnce();
});

test('leaves no timer after the session ends', async () => {
  abortController.abort();
  await vi.advanceTimersByTimeAsync(0);

  expect(vi.getTimerCount()).toBe(0);
});
