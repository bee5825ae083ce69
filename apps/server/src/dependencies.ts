import type { SystemClock } from '@car-wash/domain';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { ServerConfig } from './config';
import type { Database } from './database/connection';
import type { Mailer } from './mail/mailer';
import type { FileStore } from './media/file-store';
import type { PushSender } from './push/push-sender';
import type { EventBus } from './realtime/event-bus';

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  config: ServerConfig;
  pool: Pool;
  mailer: Mailer;
  pushSender: PushSender;
  fileStore: FileStore;
  systemClock: SystemClock;
  logger: Logger;
}

/** The dependencies, with the objects that `createServer` builds from them. */
export interface ServerServices extends ServerDependencies {
  database: Database;
  eventBus: EventBus;
}
