import type { KeyValueStore } from '../device/storage';
import { createJsonStore } from './json-store';

const DRAFT_SCHEMA_VERSION = 1;

/** Unsubmitted input of one member. It survives a restart and a sign-out. */
export interface Drafts {
  get<Value>(draftKey: string): Value | undefined;
  set(draftKey: string, value: unknown): void;
  remove(draftKey: string): void;
  getKeys(): string[];
}

export function createDrafts(keyValueStore: KeyValueStore, memberId: string): Drafts {
  const store = createJsonStore<{ schemaVersion: number; value: unknown }>(keyValueStore, `draft:${memberId}:`);
  return {
    get: <Value>(draftKey: string) => store.get(draftKey)?.value as Value | undefined,
    set: (draftKey, value) => store.set(draftKey, { schemaVersion: DRAFT_SCHEMA_VERSION, value }),
    remove: store.remove,
    getKeys: store.getKeys,
  };
}
