import { SOCKET_PATH } from '@car-wash/domain';
import websocket from '@fastify/websocket';
import { SOCKET_LIMITS } from '../../realtime/socket-connection';
import { createSocketHub } from '../../realtime/socket-hub';
import { createRoomFrame, publishTyping } from '../chat/room-events';
import type { ServerFeature } from '../feature';

export const realtimeFeature: ServerFeature = {
  routes: [],

  async registerHttpRoutes(app, services) {
    const hub = createSocketHub(services, { createRoomFrame, publishTyping });
    await app.register(websocket, {
      options: { maxPayload: SOCKET_LIMITS.maxFrameBytes },
      // The errors are protocol violations of the client, for which `ws` closes the socket with the matching code.
      errorHandler: (error, _socket, request) => request.log.debug({ err: error }, 'Socket failed'),
      // A suspended phone never answers a closing handshake, which would delay the shutdown by 30 s.
      preClose(done) {
        app.websocketServer.clients.forEach((socket) => socket.terminate());
        app.websocketServer.close(() => done());
      },
    });
    app.get(SOCKET_PATH, { websocket: true }, (socket) => hub.addSocket(socket));
  },
};
