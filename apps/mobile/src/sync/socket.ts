import {
  parseSocketFrame,
  serverFrameSchema,
  SOCKET_CLOSE_CODES,
  SOCKET_PATH,
  type ClientFrame,
  type ServerFrame,
} from '@car-wash/domain';
import type { DeviceServices, Unsubscribe } from '../device/services';
import type { Backoff } from './backoff';

export const POLL_INTERVAL_MS = 30_000;
export const PING_INTERVAL_MS = 25_000;
/** The time within which `ready` or `pong` must arrive. */
export const RESPONSE_TIMEOUT_MS = 10_000;

export interface Socket {
  /** Drops the frame while the socket is down. */
  send(frame: ClientFrame): void;
  subscribe(listener: (frame: ServerFrame) => void): Unsubscribe;
}

interface SocketOptions {
  device: DeviceServices;
  sessionToken: string;
  /** Its owner skips the delays when the network or the app returns. */
  backoff: Backoff;
  signal: AbortSignal;
  /** Runs every `POLL_INTERVAL_MS` while the socket is down. */
  onPoll: () => void;
  /** The server refused the session. */
  onUnauthorized: () => void;
}

/** Keeps one authenticated WebSocket open while the app is online and in the foreground. */
export function createSocket({ device, sessionToken, backoff, signal, ...handlers }: SocketOptions): Socket {
  const listeners = new Set<(frame: ServerFrame) => void>();
  const retryDelay = backoff.createDelay();
  let readySocket: WebSocket | undefined;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  const canConnect = (): boolean =>
    !signal.aborted && device.isOnline.getValue() && device.appState.getValue() !== 'background';
  const send = (frame: ClientFrame): void => readySocket?.send(JSON.stringify(frame));

  function startPolling(): void {
    if (!signal.aborted) pollTimer ??= setInterval(() => canConnect() && handlers.onPoll(), POLL_INTERVAL_MS);
  }

  function stopPolling(): void {
    clearInterval(pollTimer);
    pollTimer = undefined;
  }

  /** Opens one WebSocket, and calls `onEnd` when it has closed, timed out or is no longer needed. */
  function connect(onEnd: () => void): void {
    const webSocket = device.createWebSocket(device.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    // The timer waits either to send a ping or for a response. A dead connection can stay open for minutes.
    let timer = setTimeout(disconnect, RESPONSE_TIMEOUT_MS);
    const subscriptions = [device.isOnline, device.appState].map((value) => value.subscribe(disconnectIfUnneeded));
    signal.addEventListener('abort', disconnect);

    function disconnect(): void {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      signal.removeEventListener('abort', disconnect);
      webSocket.onopen = webSocket.onmessage = webSocket.onclose = null;
      webSocket.close();
      readySocket = undefined;
      startPolling();
      onEnd();
    }

    function disconnectIfUnneeded(): void {
      if (!canConnect()) disconnect();
    }

    function sendPing(): void {
      send({ type: 'ping' });
      timer = setTimeout(disconnect, RESPONSE_TIMEOUT_MS);
    }

    webSocket.onopen = () =>
      webSocket.send(JSON.stringify({ type: 'authenticate', sessionToken } satisfies ClientFrame));
    webSocket.onmessage = ({ data }) => {
      clearTimeout(timer);
      timer = setTimeout(sendPing, PING_INTERVAL_MS);
      const frame = parseSocketFrame(serverFrameSchema, String(data));
      if (frame?.type === 'ready') {
        readySocket = webSocket;
        retryDelay.reset();
        stopPolling();
      }
      if (frame) listeners.forEach((listener) => listener(frame));
    };
    webSocket.onclose = ({ code }) => {
      disconnect();
      if (code === SOCKET_CLOSE_CODES.unauthorized) handlers.onUnauthorized();
    };
  }

  async function maintainConnection(): Promise<void> {
    while (!signal.aborted) {
      if (canConnect()) await new Promise<void>(connect);
      await retryDelay.wait();
    }
  }

  signal.addEventListener('abort', stopPolling);
  startPolling();
  maintainConnection().catch(device.system.reportError);

  return {
    send,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
