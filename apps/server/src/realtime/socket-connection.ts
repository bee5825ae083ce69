import {
  clientFrameSchema,
  parseSocketFrame,
  SOCKET_CLOSE_CODES,
  type ClientFrame,
  type ServerFrame,
} from '@car-wash/domain';
import type { WebSocket } from '@fastify/websocket';

export const SOCKET_LIMITS = {
  maxFrameBytes: 1024,
  /** Unsent bytes beyond the operating system's buffer, above which the reader is disconnected. */
  maxBufferedBytes: 128 * 1024,
  maxFramesPerHeartbeat: 120,
  maxSocketsPerMember: 20,
  authenticationTimeoutMs: 10_000,
  heartbeatIntervalMs: 30_000,
};

export interface SocketConnection {
  /** Empty until the first frame arrives. */
  readonly sessionToken: string;
  readonly isOpen: boolean;
  /** Takes the result of `encodeFrame`, so that a broadcast encodes once. */
  send(encodedFrame: string): void;
  close(code: number): void;
}

interface ConnectionHandlers {
  onAuthenticate(connection: SocketConnection): void;
  onTyping(connection: SocketConnection, channelId: string): void;
  onClose(connection: SocketConnection): void;
}

export function encodeFrame(frame: ServerFrame): string {
  return JSON.stringify(frame);
}

/** Runs the protocol of one socket: the first frame, pings, and the limits on what it sends and leaves unread. */
export function acceptSocket(socket: WebSocket, handlers: ConnectionHandlers): void {
  let sessionToken: string | undefined;
  let frameCount = 0;
  let hasAnsweredPing = true;

  const connection: SocketConnection = {
    get sessionToken() {
      return sessionToken ?? '';
    },
    get isOpen() {
      return socket.readyState === socket.OPEN;
    },
    send(encodedFrame) {
      if (socket.bufferedAmount > SOCKET_LIMITS.maxBufferedBytes) socket.terminate();
      else if (connection.isOpen) socket.send(encodedFrame);
    },
    close: (code) => socket.close(code),
  };

  const authenticationTimer = setTimeout(
    () => socket.close(SOCKET_CLOSE_CODES.authenticationTimeout),
    SOCKET_LIMITS.authenticationTimeoutMs,
  );
  const heartbeatTimer = setInterval(() => {
    if (!hasAnsweredPing) return socket.terminate();
    hasAnsweredPing = false;
    frameCount = 0;
    socket.ping();
  }, SOCKET_LIMITS.heartbeatIntervalMs);

  function countFrame(): void {
    frameCount += 1;
    if (frameCount > SOCKET_LIMITS.maxFramesPerHeartbeat) socket.close(SOCKET_CLOSE_CODES.limitExceeded);
  }

  function handleFrame(frame: ClientFrame | undefined): void {
    const isFirstFrame = sessionToken === undefined;
    if (isFirstFrame && frame?.type === 'authenticate') {
      clearTimeout(authenticationTimer);
      sessionToken = frame.sessionToken;
      handlers.onAuthenticate(connection);
    } else if (!isFirstFrame && frame?.type === 'ping') {
      connection.send(encodeFrame({ type: 'pong' }));
    } else if (!isFirstFrame && frame?.type === 'typing') {
      handlers.onTyping(connection, frame.channelId);
    } else {
      socket.close(SOCKET_CLOSE_CODES.invalidFrame);
    }
  }

  socket.on('message', (data) => {
    countFrame();
    if (connection.isOpen) handleFrame(parseSocketFrame(clientFrameSchema, String(data)));
  });
  socket.on('ping', countFrame);
  socket.on('pong', () => (hasAnsweredPing = true));
  socket.on('close', () => {
    clearTimeout(authenticationTimer);
    clearInterval(heartbeatTimer);
    handlers.onClose(connection);
  });
}
