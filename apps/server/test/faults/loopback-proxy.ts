import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface LoopbackProxy {
  /** `targetUrl`, with the proxy's address. */
  url: string;
  /** Closes every connection, and refuses new ones. */
  disconnect(): Promise<void>;
  /** Keeps the connections open, and forwards nothing. */
  stall(): void;
  /** Ends a disconnection or a stall. */
  restore(): Promise<void>;
}

/** Starts a TCP proxy on loopback for a service that a test must not stop. */
export async function startLoopbackProxy(targetUrl: string, defaultPort = 0): Promise<LoopbackProxy> {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort), noDelay: true };
  const sockets = new Set<Socket>();
  let isStalled = false;

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('data', (chunk) => destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    if (isStalled) source.pause();
  }

  const listener = createServer({ noDelay: true }, (client) => {
    const upstream = connect(target);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const { port } = listener.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.toString(),
    async disconnect() {
      listener.close();
      sockets.forEach((socket) => socket.destroy());
      await once(listener, 'close');
    },
    stall() {
      isStalled = true;
      sockets.forEach((socket) => socket.pause());
    },
    async restore() {
      isStalled = false;
      sockets.forEach((socket) => socket.resume());
      if (!listener.listening) await once(listener.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
