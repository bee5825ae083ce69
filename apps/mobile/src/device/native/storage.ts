import { getRandomBytes } from 'expo-crypto';
import * as ExpoSecureStore from 'expo-secure-store';
import { customRandom, urlAlphabet } from 'nanoid';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import type { KeyValueStore, SecureStore } from '../storage';

/** MMKV accepts a key of at most 32 bytes. */
const ENCRYPTION_KEY_LENGTH = 32;
const ENCRYPTION_KEY_NAME = 'encryption-key';
const DATA_STORE_ID = 'data';
const INSTALLATION_ID_KEY = 'installation-id';

// iOS can launch the app while the phone is locked, and the default accessibility would then fail the read.
const KEYCHAIN_OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const generateSecret = customRandom(urlAlphabet, ENCRYPTION_KEY_LENGTH, getRandomBytes);

/** The iOS keychain survives a reinstall and MMKV does not, so this prefix hides an earlier installation's items. */
function getInstallationId(): string {
  const installationStore = createMMKV({ id: 'installation' });
  const installationId = installationStore.getString(INSTALLATION_ID_KEY) ?? generateSecret();
  installationStore.set(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

export function createSecureStore(): SecureStore {
  const prefix = `${getInstallationId()}.`;
  return {
    getItem: (key) => ExpoSecureStore.getItem(prefix + key, KEYCHAIN_OPTIONS),
    setItem: (key, value) => ExpoSecureStore.setItem(prefix + key, value, KEYCHAIN_OPTIONS),
  };
}

export function createKeyValueStore(secureStore: SecureStore): KeyValueStore {
  let encryptionKey = secureStore.getItem(ENCRYPTION_KEY_NAME);
  if (encryptionKey === null) {
    // A transfer to another phone copies the store without its key, so nothing can decrypt it.
    deleteMMKV(DATA_STORE_ID);
    encryptionKey = generateSecret();
    secureStore.setItem(ENCRYPTION_KEY_NAME, encryptionKey);
  }
  return createMMKV({ id: DATA_STORE_ID, encryptionKey, encryptionType: 'AES-256' });
}
