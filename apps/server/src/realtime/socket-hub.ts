import { belongsToChannelKind, SOCKET_CLOSE_CODES, type ServerFrame } from '@car-wash/domain';
import type { WebSocket } from '@fastify/websocket';
import { createOperationContext, type OperationContext } from '../context';
import type { ServerServices } from '../dependencies';
import { authenticateSession, type AuthenticatedSession } from '../http/authentication';
import { UnauthorizedError } from '../http/errors';
import { createConnectionIndex, type Subscriber } from './connection-index';
import type { RoomEvent, ServerEvent } from './events';
import { acceptSocket, encodeFrame, SOCKET_LIMITS, type SocketConnection } from './socket-connection';

/** The parts of the protocol that read chat data. */
export interface RoomHandlers {
  createRoomFrame(context: OperationContext, event: RoomEvent): Promise<ServerFrame>;
  publishTyping(context: OperationContext & AuthenticatedSession, channelId: string): Promise<void>;
}

export interface SocketHub {
  addSocket(socket: WebSocket): void;
}

/** Holds the sockets of this process, and delivers each event of the bus to its audience. */
export function createSocketHub(services: ServerServices, roomHandlers: RoomHandlers): SocketHub {
  const index = createConnectionIndex<SocketConnection>();
  let accessChangeCount = 0;
  // One authentication runs at a time, so that thousands of reconnecting phones leave the pool to the API.
  let authenticationQueue = Promise.resolve();

  function logError(error: unknown): void {
    services.logger.error({ err: error }, 'Socket operation failed');
  }

  async function readCurrentSession(connection: SocketConnection): Promise<AuthenticatedSession> {
    const initialChangeCount = accessChangeCount;
    const session = await authenticateSession(createOperationContext(services), connection.sessionToken);
    // A change that commits during the query may be missing from its result.
    return accessChangeCount === initialChangeCount ? session : readCurrentSession(connection);
  }

  function closeConnection(connection: SocketConnection, code: number): void {
    index.remove(connection);
    connection.close(code);
  }

  async function authenticateConnection(connection: SocketConnection): Promise<void> {
    try {
      const session = connection.isOpen && (await readCurrentSession(connection));
      if (!session || !connection.isOpen) return;
      index.add(connection, session);
      connection.send(encodeFrame({ type: 'ready' }));

      const memberSubscribers = index.listSubscribers(session.workspace.id, { memberIds: [session.member.id] });
      for (const surplus of memberSubscribers.slice(0, -SOCKET_LIMITS.maxSocketsPerMember)) {
        closeConnection(surplus.connection, SOCKET_CLOSE_CODES.limitExceeded);
      }
    } catch (error) {
      if (error instanceof UnauthorizedError) return connection.close(SOCKET_CLOSE_CODES.unauthorized);
      logError(error);
      connection.close(SOCKET_CLOSE_CODES.serverError);
    }
  }

  /** The connection receives nothing until it is authenticated. */
  function enqueueAuthentication(connection: SocketConnection): void {
    index.remove(connection);
    authenticationQueue = authenticationQueue.then(() => authenticateConnection(connection));
  }

  function broadcastFrame(subscribers: Subscriber<SocketConnection>[], frame: ServerFrame): void {
    if (subscribers.length === 0) return;
    const encodedFrame = encodeFrame(frame);
    for (const { connection } of subscribers) connection.send(encodedFrame);
  }

  function listRoomSubscribers({ workspaceId, audience, channelKind }: RoomEvent): Subscriber<SocketConnection>[] {
    return index
      .listSubscribers(workspaceId, audience)
      .filter(({ session }) => belongsToChannelKind(session.member, channelKind));
  }

  async function deliverRoomEvent(event: RoomEvent): Promise<void> {
    if (listRoomSubscribers(event).length === 0) return;
    try {
      const frame = await roomHandlers.createRoomFrame(createOperationContext(services), event);
      // Access can change while the frame's content loads, so the subscribers are listed again.
      broadcastFrame(listRoomSubscribers(event), frame);
    } catch (error) {
      logError(error);
      // A phone refetches when it reconnects, and so receives what this frame held.
      for (const { connection } of listRoomSubscribers(event)) {
        closeConnection(connection, SOCKET_CLOSE_CODES.serverError);
      }
    }
  }

  function handleEvent(event: ServerEvent): void {
    switch (event.type) {
      case 'invalidate':
        return broadcastFrame(index.listSubscribers(event.workspaceId, event.audience), {
          type: 'invalidate',
          queryNames: event.queryNames,
        });
      case 'room':
        return void deliverRoomEvent(event);
      case 'access_changed':
        accessChangeCount += 1;
        return index
          .listSubscribers(event.workspaceId, event.audience)
          .forEach(({ connection }) => enqueueAuthentication(connection));
      case 'events_lost':
        accessChangeCount += 1;
        return index.listConnections().forEach(enqueueAuthentication);
    }
  }

  function handleTyping(connection: SocketConnection, channelId: string): void {
    const session = index.getSession(connection);
    if (!session) return;
    roomHandlers.publishTyping({ ...createOperationContext(services), ...session }, channelId).catch(logError);
  }

  services.eventBus.subscribe(handleEvent);
  const handlers = { onAuthenticate: enqueueAuthentication, onTyping: handleTyping, onClose: index.remove };
  return { addSocket: (socket) => acceptSocket(socket, handlers) };
}
