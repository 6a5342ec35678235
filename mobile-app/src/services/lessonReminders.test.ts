import { refreshLessonReminders, scheduleLessonReminders } from './lessonReminders';
import { mockApi } from '../../testing/fakeApi';
import { createFakeDeviceServices } from '../../testing/fakeDeviceServices';
import { createLesson } from '../../testing/lessons';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') }));

afterEach(() => jest.useRealTimers());

async function getScheduledNotifications(lesson) {
  const deviceServices = createFakeDeviceServices();
  await scheduleLessonReminders(deviceServices, [lesson]);
  return deviceServices.localNotifications.replaceScheduled.mock.lastCall[0];
}

test('the reminders name the cancellation deadline and the place', async () => {
  expect(await getScheduledNotifications(createLesson())).toMatchObject([
    {
      title: 'Your lesson is on Tue 12 Jan 09:30',
      body: 'Cannot make it? Cancel by Mon 11 Jan 09:30.',
    },
    { title: 'Driving lesson at 09:30', body: 'Jonas Berg · Storgatan 14' },
  ]);
});

test('a reminder has its lesson as the subject', async () => {
  const [notification] = await getScheduledNotifications(createLesson({ id: 'slot-7' }));

  expect(notification.subject).toEqual({ kind: 'lesson_booked', subjectId: 'slot-7' });
});

test('a refresh removes the reminders once no lesson is booked', async () => {
  const deviceServices = createFakeDeviceServices();
  mockApi(() => ({ data: { items: [], nextCursor: null } }));

  await refreshLessonReminders(deviceServices);

  expect(deviceServices.localNotifications.replaceScheduled).toHaveBeenCalledWith([]);
});

test('a refresh without a connection keeps the reminders', async () => {
  const deviceServices = createFakeDeviceServices();
  mockApi(() => 'connectionError');

  await expect(refreshLessonReminders(deviceServices)).rejects.toThrow('Network Error');

  expect(deviceServices.localNotifications.replaceScheduled).not.toHaveBeenCalled();
});
