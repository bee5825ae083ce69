import { SOCKET_CLOSE_CODES } from '@car-wash/domain';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { SOCKET_LIMITS } from '../../src/realtime/socket-connection';
import { createWorkspaceFixture, deactivateTestMember } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { openMemberSocket, openSocket } from '../support/test-socket';

const MESSAGE_TOO_BIG = 1009;
const TERMINATED = 1006;

const server = await startSuiteServer();
let staff;

beforeEach(async () => {
  ({ staff } = await createWorkspaceFixture(server));
});
afterEach(() => vi.useRealTimers());

describe('authentication', () => {
  test('closes a socket with an unknown token', async () => {
    const socket = await openSocket(server);
    socket.send({ type: 'authenticate', sessionToken: 'unknown' });

    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
  });

  test('closes the socket of a deactivated member', async () => {
    await deactivateTestMember(server, staff);
    const socket = await openSocket(server);
    socket.send({ type: 'authenticate', sessionToken: staff.sessionToken });

    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
  });

  test('closes a socket whose first frame is not authenticate', async () => {
    const socket = await openSocket(server);
    socket.send({ type: 'ping' });

    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.invalidFrame);
  });

  test('closes a socket that sends nothing within authenticationTimeoutMs', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const socket = await openSocket(server);
    vi.advanceTimersByTime(SOCKET_LIMITS.authenticationTimeoutMs);

    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.authenticationTimeout);
  });
});

describe('heartbeat', () => {
  test('answers a ping frame', async () => {
    const socket = await openMemberSocket(server, staff);
    socket.send({ type: 'ping' });

    expect(await socket.waitForFrame('pong')).toEqual({ type: 'pong' });
  });

  test('terminates a socket that does not answer the server’s ping', async () => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const socket = await openMemberSocket(server, staff, { autoPong: false });
    vi.advanceTimersByTime(2 * SOCKET_LIMITS.heartbeatIntervalMs);

    expect(await socket.closeCode).toBe(TERMINATED);
  });
});

describe('limits', () => {
  test.each(['', '{', 'null', '{"type":"unknown"}', '{"type":"typing","channelId":"x"}', Buffer.from([0xff, 0])])(
    'closes a socket that sends the frame %o',
    async (frame) => {
      const socket = await openMemberSocket(server, staff);
      socket.webSocket.send(frame);

      expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.invalidFrame);
    },
  );

  test('closes a socket that sends more than maxFrameBytes', async () => {
    const socket = await openMemberSocket(server, staff);
    socket.webSocket.send(' '.repeat(SOCKET_LIMITS.maxFrameBytes + 1));

    expect(await socket.closeCode).toBe(MESSAGE_TOO_BIG);
  });

  test('closes a socket that sends more than maxFramesPerHeartbeat', async () => {
    const socket = await openMemberSocket(server, staff);
    for (let index = 0; index < SOCKET_LIMITS.maxFramesPerHeartbeat; index++) socket.send({ type: 'ping' });

    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.limitExceeded);
  });

  test('closes the oldest socket of a member beyond maxSocketsPerMember', async () => {
    const oldestSocket = await openMemberSocket(server, staff);
    for (let index = 0; index < SOCKET_LIMITS.maxSocketsPerMember; index++) await openMemberSocket(server, staff);

    expect(await oldestSocket.closeCode).toBe(SOCKET_CLOSE_CODES.limitExceeded);
  });

  test('terminates a socket that leaves more than maxBufferedBytes unread', async () => {
    const socket = await openMemberSocket(server, staff);
    const event = {
      type: 'invalidate',
      workspaceId: staff.workspaceId,
      audience: {},
      queryNames: ['a'.repeat(65_536)],
    };
    socket.webSocket.pause();
    // 16 MB exceeds the operating system's buffers on both ends.
    server.services.eventBus.publish(Array(256).fill(event));
    socket.webSocket.resume();

    expect(await socket.closeCode).toBe(TERMINATED);
  });
});
