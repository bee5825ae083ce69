import { clientFrameSchema, SOCKET_CLOSE_CODES } from '@car-wash/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createLogger } from '../../src/logger';
import { createWorkspaceFixture } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { openMemberSocket, openSocket } from '../support/test-socket';
import { arbitraryValue, createSchemaArbitrary } from './input-arbitraries';

const errorLogLines = [];
const server = await startSuiteServer({ logger: createLogger('error', { write: (line) => errorLogLines.push(line) }) });
const { staff } = await createWorkspaceFixture(server);

const frameArbitrary = fc.oneof(
  createSchemaArbitrary(z.toJSONSchema(clientFrameSchema, { io: 'input' })).map((frame) => JSON.stringify(frame)),
  fc.jsonValue().map((value) => JSON.stringify(value)),
  fc
    .record({
      type: fc.constantFrom('authenticate', 'typing'),
      sessionToken: arbitraryValue,
      channelId: arbitraryValue,
    })
    .map((frame) => JSON.stringify(frame)),
  fc.uint8Array(),
);

test.each([
  ['before', () => openSocket(server)],
  ['after', () => openMemberSocket(server, staff)],
])('a generated frame %s authentication causes no server error', async (_phase, connect) => {
  const property = fc.asyncProperty(frameArbitrary, async (frame) => {
    const socket = await connect();

    socket.webSocket.send(frame);
    // This frame is invalid in every state, so it closes a socket that accepted the generated one.
    socket.webSocket.send('{');

    expect(await socket.closeCode).not.toBe(SOCKET_CLOSE_CODES.serverError);
  });

  await fc.assert(property, { seed: 1, numRuns: 60 });
  expect(errorLogLines.map((line) => JSON.parse(line).msg)).not.toContain('Socket operation failed');
});
