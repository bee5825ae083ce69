import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushService } from '../../src/device/native/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const PAYLOAD = { refType: 'task', refId: 'task-1', title: 'New task' };
const RESPONSE = { notification: { request: { content: { data: PAYLOAD } } } };
let push, lastResponse;

beforeEach(() => {
  jest.clearAllMocks();
  lastResponse = null;
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
  push = createPushService();
});

test('shows a push that arrives in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('has created the channel, on Android only, when it requests permission', async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    return { granted: true, canAskAgain: true };
  });

  await push.requestPermission();

  expect(channelIds).toEqual(Platform.OS === 'android' ? ['default'] : []);
});

test('getToken resolves to the Expo token', async () => {
  Notifications.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: 'ExponentPushToken[a]' });

  expect(await push.getToken()).toBe('ExponentPushToken[a]');
});

test('getToken resolves to null after a network error', async () => {
  Notifications.getExpoPushTokenAsync.mockRejectedValue({ code: 'ERR_NOTIFICATIONS_NETWORK_ERROR' });

  expect(await push.getToken()).toBeNull();
});

test('getToken rejects for a build without a projectId', async () => {
  Notifications.getExpoPushTokenAsync.mockRejectedValue({ code: 'ERR_NOTIFICATIONS_NO_EXPERIENCE_ID' });

  await expect(push.getToken()).rejects.toMatchObject({ code: 'ERR_NOTIFICATIONS_NO_EXPERIENCE_ID' });
});

test('delivers a cold-start tap to the first subscription only', () => {
  lastResponse = RESPONSE;
  const listener = jest.fn();

  push.subscribeToTaps(listener)();
  push.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[PAYLOAD]]);
});

test('does not deliver a live tap to a later subscription again', () => {
  const listener = jest.fn();
  const unsubscribe = push.subscribeToTaps(listener);
  lastResponse = RESPONSE;
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);
  unsubscribe();

  push.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[PAYLOAD]]);
});

test('dismissAll discards a tap that is not yet delivered', async () => {
  lastResponse = RESPONSE;
  const listener = jest.fn();

  await push.dismissAll();
  push.subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});
