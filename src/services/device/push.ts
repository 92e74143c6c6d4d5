import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PermissionState, PushAdapter } from './Device';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android 13 reports "denied" before the first request, with `canAskAgain` set. */
function toPermissionState(response: Notifications.NotificationPermissionsStatus): PermissionState {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export const push: PushAdapter = {
  getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),

  requestPermission: async () =>
    (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied',

  async createChannels(channels) {
    if (Platform.OS !== 'android') return;
    for (const { id, name } of channels) {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(id, { name, importance });
    }
  },

  async getToken() {
    if (isRunningInExpoGo()) return null;
    return (await Notifications.getDevicePushTokenAsync()).data;
  },

  async unregister() {
    if (!isRunningInExpoGo()) await Notifications.unregisterForNotificationsAsync();
  },

  dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

  subscribeToArrivals(listener) {
    const subscription = Notifications.addNotificationReceivedListener(listener);
    return () => subscription.remove();
  },

  subscribeToTaps(listener) {
    const handleResponse = ({ notification }: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data);
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
