import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { push } from './push';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-notifications', () => {
  let lastResponse = { notification: { request: { content: { data: { notificationId: '1' } } } } };
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    requestPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
    unregisterForNotificationsAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
  };
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expectedState) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await push.getPermission()).toBe(expectedState);
});

test.each([
  [false, 'device-token'],
  [true, null],
])('when isRunningInExpoGo is %s, the token is %s', async (isExpoGo, expectedToken) => {
  isRunningInExpoGo.mockReturnValue(isExpoGo);

  expect(await push.getToken()).toBe(expectedToken);
});

test('a refused request is denied, although Android can ask again', async () => {
  expect(await push.requestPermission()).toBe('denied');
});

test('unregistering invalidates the device token', async () => {
  isRunningInExpoGo.mockReturnValue(false);

  await push.unregister();

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

test('dismissing delivered pushes empties the notification tray', async () => {
  await push.dismissDelivered();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('channels are created on Android only', async () => {
  await push.createChannels([{ id: 'news', name: 'News' }]);

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('the push that launched the app is reported once', () => {
  const listener = jest.fn();

  push.subscribeToTaps(listener);
  push.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ notificationId: '1' }]]);
});

test('a push that is tapped while the app runs is reported', () => {
  const listener = jest.fn();
  push.subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: { request: { content: { data: { notificationId: '2' } } } } });

  expect(listener).toHaveBeenLastCalledWith({ notificationId: '2' });
});
