/** Encrypted storage. A write is durable when the call returns. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

/** The keychain or keystore. Keys match `[\w.-]+`, and values stay under 2,048 bytes. */
export interface SecureStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}
