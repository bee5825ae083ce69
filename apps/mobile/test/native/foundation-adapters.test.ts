import NetInfo from '@react-native-community/netinfo';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { appState } from '../../src/device/native/app-state';
import { biometricsService } from '../../src/device/native/biometrics';
import { locationService } from '../../src/device/native/location';
import { observeIsOnline } from '../../src/device/native/network';
import { createKeyValueStore, createSecureStore } from '../../src/device/native/storage';

jest.mock('expo-location');
jest.mock('expo-local-authentication');
jest.mock('expo-crypto', () => ({ getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)) }));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(), deleteMMKV: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return { getItem: (key) => keychain.get(key) ?? null, setItem: (key, value) => keychain.set(key, value) };
});

describe('location', () => {
  function arrangeLocation({ permission = {}, isEnabled = true, mocked = false }) {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...permission });
    Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 30, longitude: -97 }, mocked });
  }

  test('reads a position with high accuracy', async () => {
    arrangeLocation({});

    expect(await locationService.getCurrentPosition()).toEqual({ lat: 30, lng: -97 });
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: Location.Accuracy.High });
  });

  test.each([
    ['a refused permission', { permission: { granted: false } }],
    ['reduced accuracy on iOS', { permission: { ios: { accuracy: 'reduced' } } }],
    ['coarse accuracy on Android', { permission: { android: { accuracy: 'coarse' } } }],
    ['location services that are off', { isEnabled: false }],
    ['a mocked position', { mocked: true }],
  ])('returns null for %s', async (_name, state) => {
    arrangeLocation(state);

    expect(await locationService.getCurrentPosition()).toBeNull();
  });

  test.each([
    [true, 'askable'],
    [false, 'blocked'],
  ])('a missing permission with canAskAgain=%s is %s', async (canAskAgain, expectedStatus) => {
    arrangeLocation({ permission: { granted: false, canAskAgain } });

    expect(await locationService.getPermission()).toBe(expectedStatus);
  });
});

describe('biometrics', () => {
  test('are unavailable when nothing is enrolled', async () => {
    LocalAuthentication.hasHardwareAsync.mockResolvedValue(true);
    LocalAuthentication.isEnrolledAsync.mockResolvedValue(false);

    expect(await biometricsService.isAvailable()).toBe(false);
  });

  test.each(['lockout', 'user_cancel'])('%s does not authenticate', async (error) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await biometricsService.authenticate({ message: 'Unlock', cancelLabel: 'Use PIN' })).toBe(false);
  });
});

describe('app state', () => {
  test.each([
    ['inactive', 'inactive'],
    ['background', 'background'],
    ['unknown', 'active'],
  ])('currentState=%s is %s', (currentState, expectedState) => {
    AppState.currentState = currentState;

    expect(appState.getValue()).toBe(expectedState);
  });
});

describe('network', () => {
  test('refreshes when the app returns to the foreground', () => {
    observeIsOnline('https://wash.example.com');

    AppState.currentState = 'active';
    AppState.addEventListener.mock.lastCall[1]('active');

    expect(NetInfo.refresh).toHaveBeenCalled();
  });

  test('probes the health endpoint of the server', () => {
    observeIsOnline('https://wash.example.com');

    expect(NetInfo.configure).toHaveBeenLastCalledWith(
      expect.objectContaining({ reachabilityUrl: 'https://wash.example.com/health' }),
    );
  });

  test.each([
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('%j is online: %s', (state, expectedIsOnline) => {
    const isOnline = observeIsOnline('https://wash.example.com');

    NetInfo.addEventListener.mock.lastCall[0](state);

    expect(isOnline.getValue()).toBe(expectedIsOnline);
  });
});

describe('storage', () => {
  function installApp() {
    const values = new Map();
    createMMKV.mockReturnValue({ getString: (key) => values.get(key), set: (key, value) => values.set(key, value) });
  }

  test('a secure item survives a restart', () => {
    installApp();
    createSecureStore().setItem('session', 'token');

    expect(createSecureStore().getItem('session')).toBe('token');
  });

  test('a keychain item of an earlier installation is not visible', () => {
    installApp();
    createSecureStore().setItem('session', 'token');

    installApp();

    expect(createSecureStore().getItem('session')).toBeNull();
  });

  test('the store is deleted when its key is missing, as after a transfer to another phone', () => {
    installApp();
    deleteMMKV.mockClear();

    createKeyValueStore({ getItem: () => null, setItem: () => {} });

    expect(deleteMMKV).toHaveBeenCalledWith('data');
  });

  test('the store survives a restart', () => {
    installApp();
    createKeyValueStore(createSecureStore());
    deleteMMKV.mockClear();

    createKeyValueStore(createSecureStore());

    expect(deleteMMKV).not.toHaveBeenCalled();
  });

  test('MMKV is opened with the same 32-byte key at every start', () => {
    installApp();
    createKeyValueStore(createSecureStore());
    const [firstOptions] = createMMKV.mock.lastCall;

    createKeyValueStore(createSecureStore());

    expect(firstOptions).toMatchObject({
      encryptionType: 'AES-256',
      encryptionKey: expect.stringMatching(/^[\w-]{32}$/),
    });
    expect(createMMKV).toHaveBeenLastCalledWith(firstOptions);
  });
});
