import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { ServerDependencies } from '../dependencies';
import type { ServerEvent } from './events';
import { createPayloadDecoder, encodePayloads } from './notification-payloads';

export const EVENT_BUS_APPLICATION_NAME = 'car-wash-event-bus';

const NOTIFICATION_CHANNEL = 'server_events';
const RECONNECT_DELAY_MS = 500;
const MIN_SEND_INTERVAL_MS = 25;
const CONNECTION_CHECK_MS = 10_000;

export interface EventBus {
  /** Delivers committed events to the listeners of every server process. It never throws. */
  publish(events: ServerEvent[]): void;
  subscribe(listener: (event: ServerEvent) => void): void;
  close(): Promise<void>;
}

/**
 * Connects the server processes through `LISTEN` and `NOTIFY`, on one connection outside the pool. While that
 * connection is down, an access change could be missed, so events are dropped and `events_lost` follows.
 */
export async function createEventBus({ pool, logger }: ServerDependencies): Promise<EventBus> {
  const senderId = randomUUID();
  const listeners = new Set<(event: ServerEvent) => void>();
  const unsentEvents: ServerEvent[] = [];
  let activeClient: pg.Client | undefined;
  let activeSend: Promise<void> | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function deliverEvents(getEvents: () => ServerEvent[]): void {
    try {
      for (const event of getEvents()) listeners.forEach((listener) => listener(event));
    } catch (error) {
      logger.error({ err: error }, 'Event delivery failed');
    }
  }

  /** Each `NOTIFY` wakes every server process, so the events that follow one within `MIN_SEND_INTERVAL_MS` share the next. */
  async function sendUnsentEvents(client: pg.Client): Promise<void> {
    try {
      while (unsentEvents.length > 0) {
        const payloads = encodePayloads(senderId, unsentEvents.splice(0));
        await client.query('select pg_notify($1, unnest($2::text[]))', [NOTIFICATION_CHANNEL, payloads]);
        await delay(MIN_SEND_INTERVAL_MS);
      }
    } catch (error) {
      handleConnectionLoss(client, error);
    }
    activeSend = undefined;
  }

  function publish(events: ServerEvent[]): void {
    if (!activeClient || events.length === 0) return;
    for (const event of events) unsentEvents.push(event);
    activeSend ??= sendUnsentEvents(activeClient);
    deliverEvents(() => events);
  }

  async function connect(): Promise<void> {
    const client = new pg.Client({
      ...pool.options,
      application_name: EVENT_BUS_APPLICATION_NAME,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECTION_CHECK_MS,
      query_timeout: CONNECTION_CHECK_MS,
    });
    const decodePayload = createPayloadDecoder(senderId);
    client.on('notification', ({ payload = '' }) => deliverEvents(() => decodePayload(payload)));
    client.on('error', (error) => handleConnectionLoss(client, error));
    try {
      await client.connect();
      await client.query(`listen ${NOTIFICATION_CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    if (isClosed) await client.end();
    else activeClient = client;
  }

  function scheduleReconnect(): void {
    if (isClosed) return;
    reconnectTimer = setTimeout(() => {
      connect().then(() => publish([{ type: 'events_lost' }]), scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  function handleConnectionLoss(client: pg.Client, error: unknown): void {
    if (client !== activeClient) return;
    logger.warn({ err: error }, 'The event bus lost its PostgreSQL connection');
    activeClient = undefined;
    unsentEvents.length = 0;
    void client.end();
    scheduleReconnect();
  }

  await connect();
  return {
    publish,
    subscribe: (listener) => listeners.add(listener),
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      listeners.clear();
      await activeSend;
      await activeClient?.end();
      activeClient = undefined;
    },
  };
}
