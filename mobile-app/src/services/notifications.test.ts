import { describeNotification, markDelivered, pollNotifications } from './notifications';
import { mockApi } from '../../testing/fakeApi';
import { createFakeDeviceServices } from '../../testing/fakeDeviceServices';

const cancellation = {
  id: 'notification-1',
  kind: 'lesson_cancelled',
  subjectId: 'slot-1',
  actorName: 'Jonas Berg',
  startsAt: '2027-01-12T08:30:00Z',
  readAt: null,
  createdAt: '2027-01-08T10:00:00Z',
};

test('a notification names its actor and the Swedish time', () => {
  expect(describeNotification(cancellation).body).toBe(
    'Jonas Berg cancelled the lesson on Tue 12 Jan 09:30.',
  );
});

test('translation syntax in a name is shown as typed', () => {
  const actorName = '{{start}} $t(common.back) <b>';

  expect(describeNotification({ ...cancellation, actorName }).body).toBe(
    `${actorName} cancelled the lesson on Tue 12 Jan 09:30.`,
  );
});

test('an unknown kind gets a general text', () => {
  expect(describeNotification({ ...cancellation, kind: 'unknown' }).title).toBe(
    'News in Milstolpe',
  );
});

test('polling twice shows an unread notification once', async () => {
  const deviceServices = createFakeDeviceServices();
  mockApi(() => ({ data: { items: [cancellation] } }));

  await pollNotifications(deviceServices, 'user-1');
  await pollNotifications(deviceServices, 'user-1');

  expect(deviceServices.localNotifications.show).toHaveBeenCalledTimes(1);
});

test('polling skips a notification that has been read', async () => {
  const deviceServices = createFakeDeviceServices();
  mockApi(() => ({ data: { items: [{ ...cancellation, readAt: '2027-01-08T11:00:00Z' }] } }));

  await pollNotifications(deviceServices, 'user-1');

  expect(deviceServices.localNotifications.show).not.toHaveBeenCalled();
});

test('an outdated inbox does not make polling repeat a notification', async () => {
  const deviceServices = createFakeDeviceServices();
  mockApi(() => ({ data: { items: [cancellation] } }));
  await pollNotifications(deviceServices, 'user-1');

  await markDelivered(deviceServices, 'user-1', { createdAt: '2027-01-07T10:00:00Z' });
  await pollNotifications(deviceServices, 'user-1');

  expect(deviceServices.localNotifications.show).toHaveBeenCalledTimes(1);
});
