import { createPrivateSessionDraft, orderUpcomingFirst, roundToHours } from './privateSessions';

test('a draft has the supervisor of the latest private session', () => {
  const privateSessions = [{ supervisorName: 'Eva' }, { supervisorName: 'Per' }];

  expect(createPrivateSessionDraft('2027-01-16', privateSessions).supervisorName).toBe('Eva');
});

test.each([
  [0, 0],
  [10, 0.2],
  [90, 1.5],
  [1260, 21],
])('%i minutes are %f hours', (minuteCount, expectedHours) => {
  expect(roundToHours(minuteCount)).toBe(expectedHours);
});

test('upcoming private sessions are listed from the nearest, before the earlier ones', () => {
  const dates = ['2027-01-12', '2027-01-08', '2027-01-05', '2027-01-02'];

  const ordered = orderUpcomingFirst(
    dates.map((date) => ({ date })),
    '2027-01-08',
  );

  expect(ordered.map(({ date }) => date)).toEqual([
    '2027-01-08',
    '2027-01-12',
    '2027-01-05',
    '2027-01-02',
  ]);
});
