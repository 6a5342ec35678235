import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoLocalNotifications } from './expoLocalNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({
    status: 'undetermined',
    granted: false,
    canAskAgain: true,
  })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const subject = { kind: 'lesson_booked', subjectId: 'slot-1' } as const;
const reminder = {
  id: 'reminder-1',
  title: 'Lesson',
  body: 'In one hour',
  subject,
  date: new Date('2027-01-12T07:30:00Z'),
};

test('a channel is created on Android only', async () => {
  await expoLocalNotifications.requestPermission('Lessons');

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('permission is not requested after a final refusal', async () => {
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValueOnce({ granted: false, canAskAgain: false });

  await expoLocalNotifications.requestPermission('Lessons');

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a reminder is scheduled for its date with its subject', async () => {
  await expoLocalNotifications.replaceScheduled([reminder]);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-1',
    content: { title: 'Lesson', body: 'In one hour', sound: true, data: { subject } },
    trigger: { type: 'date', date: reminder.date, channelId: 'default' },
  });
});

test('the tap that launched the app is reported', () => {
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce({ notification: { request: { content: { data: { subject } } } } });
  const handleTap = jest.fn();

  expoLocalNotifications.subscribeToTaps(handleTap);

  expect(handleTap).toHaveBeenCalledWith(subject);
});
