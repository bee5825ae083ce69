import { recordError } from '@react-native-firebase/crashlytics';
import { getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { getSharedFileDirectory } from '../../src/device/native/files';
import { createSystemService } from '../../src/device/native/system';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class MockEntry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    create() {}
    write() {}
  }
  return { File: MockEntry, Directory: MockEntry, Paths: { cache: { uri: 'file:///Caches' } } };
});

const system = createSystemService();

test.each([
  ['es', 'es'],
  ['fr', 'en'],
  [null, 'en'],
])('languageCode=%s selects language=%s', (languageCode, expectedLanguage) => {
  getLocales.mockReturnValue([{ languageCode }]);

  expect(system.getLanguage()).toBe(expectedLanguage);
});

test('shareFile shares from the directory that a sign-out deletes', async () => {
  await system.shareFile({ fileName: 'claim.pdf', mimeType: 'application/pdf', base64: '' });

  expect(shareAsync).toHaveBeenCalledWith(`${getSharedFileDirectory().uri}/claim.pdf`, { mimeType: 'application/pdf' });
});

test('reportError wraps a thrown string, because Crashlytics records only an Error', () => {
  system.reportError('timedout');

  expect(recordError).toHaveBeenCalledWith('crashlytics', new Error('timedout'));
});
