import type { LocalNotifications } from 'mobile-app/src/services/device';

/** Logs notifications to the browser's console. */
export const browserLocalNotifications: LocalNotifications = {
  requestPermission: async () => undefined,

  show: async ({ title, body }) => console.info(`Notification: ${title}: ${body}`),

  async replaceScheduled(notifications) {
    for (const { date, title, body } of notifications) {
      console.info(`Notification scheduled for ${date.toISOString()}: ${title}: ${body}`);
    }
  },

  clear: async () => undefined,

  subscribeToTaps: () => () => undefined,
};
