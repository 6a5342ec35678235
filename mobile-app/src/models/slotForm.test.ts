import { buildSlotFormValues, buildSlotSeries, suggestSlot } from './slotForm';
import { createLesson } from '../../testing/lessons';

const OPTIONS = {
  date: '2027-01-12',
  instructorId: 'instructor-1',
  slots: [],
  defaultPlace: 'Storgatan 14',
  now: new Date('2027-01-08T13:20:00Z'),
};

test('an empty day suggests 08:00 at the default place', () => {
  expect(suggestSlot(OPTIONS)).toMatchObject({
    date: '2027-01-12',
    time: '08:00',
    place: 'Storgatan 14',
  });
});

test('the suggestion starts one break after the last slot of the day', () => {
  expect(suggestSlot({ ...OPTIONS, slots: [createLesson()] }).time).toBe('10:45');
});

test('the suggestion copies the latest slot of another day', () => {
  const expectedFields = { durationMin: 80, place: 'The station', category: 'truck' } as const;
  const slots = [createLesson(expectedFields)];

  expect(suggestSlot({ ...OPTIONS, date: '2027-01-13', slots })).toMatchObject(expectedFields);
});

test.each([{ status: 'cancelled' }, { instructorId: 'instructor-2' }] as const)(
  'the suggestion ignores a slot with %o',
  (overrides) => {
    expect(suggestSlot({ ...OPTIONS, slots: [createLesson(overrides)] }).time).toBe('08:00');
  },
);

test('a past date suggests the next full hour', () => {
  expect(suggestSlot({ ...OPTIONS, date: '2027-01-04' })).toMatchObject({
    date: '2027-01-08',
    time: '15:00',
  });
});

test.each([
  ['2027-03-22', '2027-03-22T08:00:00.000Z'],
  ['2027-03-29', '2027-03-29T07:00:00.000Z'],
])('09:00 on %s is sent as %s', (date, expectedStart) => {
  const values = { ...buildSlotFormValues(createLesson()), date, time: '09:00' };

  expect(buildSlotSeries(values).start).toBe(expectedStart);
});
