import type { NotificationSubject } from '../../models/notifications';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  subject: NotificationSubject;
}

export interface ScheduledNotification extends LocalNotification {
  date: Date;
}

export interface LocalNotifications {
  /** Shows the system's prompt unless the user has answered it. Android lists `channelName` in its settings. */
  requestPermission: (channelName: string) => Promise<void>;
  show: (notification: LocalNotification) => Promise<void>;
  replaceScheduled: (notifications: ScheduledNotification[]) => Promise<void>;
  /** Removes both scheduled and delivered notifications. */
  clear: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that removes the listener. */
  subscribeToTaps: (listener: (subject: NotificationSubject) => void) => () => void;
}
