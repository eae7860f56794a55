import * as Notifications from 'expo-notifications';
import type { LocalNotifications } from '../notifications';

const CHANNEL_ID = 'alerts';

/** Without a handler, a notification that fires while the app is open is not shown. */
export function showNotificationsInForeground(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export const expoNotifications: LocalNotifications = {
  async requestPermission(channelName) {
    // Android shows its permission dialog only after a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
  },

  async schedule({ id, title, body, delaySeconds }) {
    const delay = delaySeconds > 0 && {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: delaySeconds,
    };
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL_ID, ...delay },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  onTap(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
