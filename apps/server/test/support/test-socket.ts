import { once } from 'node:events';
import { SOCKET_PATH, type ClientFrame, type ServerFrame } from '@car-wash/domain';
import { onTestFinished, vi } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';
import type { TestMember } from './factories';
import type { LocalServer } from './local-server';

const FRAME_TIMEOUT_MS = 10_000;

export interface TestSocket {
  webSocket: WebSocket;
  /** Resolves with the close code. */
  closeCode: Promise<number>;
  send(frame: ClientFrame): void;
  /** Removes and returns the first received frame of `type`. */
  waitForFrame(type: ServerFrame['type']): Promise<ServerFrame>;
  /** Returns the remaining frames that the server has sent so far, using a ping as the barrier. */
  listRemainingFrames(): Promise<ServerFrame[]>;
}

/** Opens a socket that closes when the test ends. */
export async function openSocket(server: LocalServer, options?: ClientOptions): Promise<TestSocket> {
  const webSocket = new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH, options);
  const frames: ServerFrame[] = [];
  webSocket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closeCode = new Promise<number>((resolve) => webSocket.on('close', resolve));
  onTestFinished(() => webSocket.terminate());
  await once(webSocket, 'open');

  const send = (frame: ClientFrame): void => webSocket.send(JSON.stringify(frame));
  function takeFrame(type: ServerFrame['type']): ServerFrame | undefined {
    const index = frames.findIndex((frame) => frame.type === type);
    return index === -1 ? undefined : frames.splice(index, 1)[0];
  }
  const waitForFrame = (type: ServerFrame['type']): Promise<ServerFrame> =>
    vi.waitUntil(() => takeFrame(type), { timeout: FRAME_TIMEOUT_MS, interval: 5 });

  return {
    webSocket,
    closeCode,
    send,
    waitForFrame,
    async listRemainingFrames() {
      send({ type: 'ping' });
      await waitForFrame('pong');
      return frames;
    },
  };
}

export async function openMemberSocket(
  server: LocalServer,
  member: TestMember,
  options?: ClientOptions,
): Promise<TestSocket> {
  const socket = await openSocket(server, options);
  socket.send({ type: 'authenticate', sessionToken: member.sessionToken });
  await socket.waitForFrame('ready');
  return socket;
}
