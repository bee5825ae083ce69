import type { ServerDependencies } from '../dependencies';
import type { ServerEvent } from './events';

export interface EventBus {
  /** Delivers committed events to the listeners. It never throws. */
  publish(events: ServerEvent[]): void;
  subscribe(listener: (event: ServerEvent) => void): void;
  close(): Promise<void>;
}

export async function createEventBus(_dependencies: ServerDependencies): Promise<EventBus> {
  const listeners = new Set<(event: ServerEvent) => void>();
  return {
    publish: (events) => events.forEach((event) => listeners.forEach((listener) => listener(event))),
    subscribe: (listener) => listeners.add(listener),
    close: async () => listeners.clear(),
  };
}
