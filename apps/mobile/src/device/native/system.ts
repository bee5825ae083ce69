import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import * as Clipboard from 'expo-clipboard';
import { getRandomBytes, randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import type { SystemService } from '../services';
import { getSharedFileDirectory } from './files';

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function createSystemService(): SystemService {
  // Creating the instance installs the handler for uncaught JavaScript errors.
  const crashlytics = getCrashlytics();
  return {
    getLanguage: () => (getLocales()[0].languageCode === 'es' ? 'es' : 'en'),
    getUptimeMilliseconds: () => performance.now(),
    generateUuid: randomUUID,
    getRandomBytes,
    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
    copyText: async (text) => void (await Clipboard.setStringAsync(text)),
    readCopiedText: () => Clipboard.getStringAsync(),
    async shareFile({ fileName, mimeType, base64 }) {
      const directory = getSharedFileDirectory();
      directory.create({ idempotent: true });
      const file = new File(directory, fileName);
      file.write(base64, { encoding: 'base64' });
      await shareAsync(file.uri, { mimeType });
    },
    playHaptic: (kind) => void HAPTICS[kind](),
    reportError: (error) => recordError(crashlytics, error instanceof Error ? error : new Error(String(error))),
  };
}
