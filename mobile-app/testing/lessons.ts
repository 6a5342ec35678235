import { addHours } from 'date-fns/addHours';

import type { SlotRead } from '../src/services/api/generated';

/** A booked lesson of one hour, by default on Tuesday 12 January 2027 at 09:30 in Sweden. */
export function createLesson(overrides: Partial<SlotRead> = {}): SlotRead {
  const start = overrides.start ?? '2027-01-12T08:30:00Z';

  return {
    id: `slot-${start}`,
    schoolId: 'school-1',
    instructorId: 'instructor-1',
    instructorName: 'Jonas Berg',
    category: 'car',
    start,
    end: addHours(start, 1).toISOString(),
    durationMin: 60,
    cancellableUntil: addHours(start, -24).toISOString(),
    place: 'Storgatan 14',
    status: 'booked',
    studentId: 'student-1',
    studentName: 'Alva Lindqvist',
    studentRequest: '',
    isNoShow: false,
    hasFeedback: false,
    lessonNumber: 1,
    plannedFocusStepIds: [],
    ...overrides,
  };
}
