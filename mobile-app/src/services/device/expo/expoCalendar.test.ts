import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { expoCalendar } from './expoCalendar';

jest.mock('expo-calendar/legacy', () => ({
  CalendarDialogResultActions: { saved: 'saved' },
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const event = {
  title: 'Driving lesson',
  location: 'Storgatan 14',
  notes: '',
  startDate: new Date('2027-01-12T08:30:00Z'),
  endDate: new Date('2027-01-12T09:30:00Z'),
};

function setPlatform(name, version) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  createEventInCalendarAsync.mockReset().mockResolvedValue({ action: 'saved' });
  requestCalendarPermissionsAsync.mockReset().mockResolvedValue({ granted: false });
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', '17.0'],
  ['android', 34],
])('%s %s opens the event editor without calendar access', async (name, version) => {
  setPlatform(name, version);

  await expoCalendar.addEvent(event);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  expect(createEventInCalendarAsync).toHaveBeenCalledWith(event);
});

test('iOS 16 reports denied calendar access instead of opening the editor', async () => {
  setPlatform('ios', '16.7');

  expect(await expoCalendar.addEvent(event)).toBe('denied');
  expect(createEventInCalendarAsync).not.toHaveBeenCalled();
});

test.each([
  ['saved', 'saved'],
  ['canceled', 'closed'],
  ['done', 'closed'],
])('the editor action %s is reported as %s', async (action, expectedResult) => {
  setPlatform('ios', '18.1');
  createEventInCalendarAsync.mockResolvedValue({ action });

  expect(await expoCalendar.addEvent(event)).toBe(expectedResult);
});
