import type { KeyValueStore } from '../device/storage';

export interface JsonStore<Value> {
  get(key: string): Value | undefined;
  set(key: string, value: Value): void;
  remove(key: string): void;
  getKeys(): string[];
  getValues(): Value[];
  clear(): void;
}

/** Returns the part of `store` whose keys start with `prefix`, with values as JSON. */
export function createJsonStore<Value>(store: KeyValueStore, prefix: string): JsonStore<Value> {
  const getKeys = (): string[] =>
    store
      .getAllKeys()
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  const remove = (key: string): void => store.remove(prefix + key);

  function get(key: string): Value | undefined {
    const text = store.getString(prefix + key);
    return text === undefined ? undefined : (JSON.parse(text) as Value);
  }

  return {
    get,
    set: (key, value) => store.set(prefix + key, JSON.stringify(value)),
    remove,
    getKeys,
    getValues: () => getKeys().map((key) => get(key) as Value),
    clear: () => getKeys().forEach(remove),
  };
}
