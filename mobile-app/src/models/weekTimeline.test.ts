import { buildWeekTimeline } from './weekTimeline';
import { createLesson } from '../../testing/lessons';
import type { SlotRead } from '../services/api/generated';

function getTuesdayColumns(slots: SlotRead[]) {
  return buildWeekTimeline(slots, '2027-01-11')[1]?.columns;
}

test('the axis spans 08:00 to 17:00 by default', () => {
  const slot = createLesson({ start: '2027-01-12T11:30:00Z' });

  expect(getTuesdayColumns([slot])).toEqual([[{ slot, offset: 0.5, length: 1 / 9 }]]);
});

test('a slot that passes midnight ends with the axis', () => {
  const slot = createLesson({ start: '2027-01-12T22:30:00Z' });

  expect(getTuesdayColumns([slot])).toEqual([[{ slot, offset: 31 / 32, length: 1 / 32 }]]);
});

test('an instructor keeps a column on a day without slots', () => {
  const mondaySlot = createLesson({ start: '2027-01-11T08:30:00Z', instructorId: 'instructor-2' });

  const columns = getTuesdayColumns([mondaySlot, createLesson()]);

  expect(columns?.map((blocks) => blocks.length)).toEqual([0, 1]);
});

test('a cancelled lesson has no block', () => {
  expect(getTuesdayColumns([createLesson({ status: 'cancelled' })])).toEqual([]);
});
