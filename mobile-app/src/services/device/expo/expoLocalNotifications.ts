import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, LocalNotifications } from '..';
import type { NotificationSubject } from '../../../models/notifications';

const CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function scheduleNotification(
  { id, title, body, subject }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { subject } },
    trigger,
  });
}

export const expoLocalNotifications: LocalNotifications = {
  async requestPermission(channelName) {
    // Android 13 shows the permission prompt only after a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) {
      await Notifications.requestPermissionsAsync();
    }
  },

  show: (notification) =>
    scheduleNotification(
      notification,
      Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    ),

  async replaceScheduled(notifications) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Promise.all(
      notifications.map((notification) =>
        scheduleNotification(notification, {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: notification.date,
          channelId: CHANNEL_ID,
        }),
      ),
    );
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data?.subject as NotificationSubject);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
