import { addDaysToDate, getStockholmDate, getStockholmInstant } from 'mobile-app/src/models/time';
import type { SlotRead } from 'mobile-app/src/services/api/generated';

import type { Api, Login } from './api';

const HOUR_MS = 3_600_000;

/** The instant of `time` in Sweden, `dayCount` days from today. */
export function getStartInDays(dayCount: number, time = '10:00') {
  return getStockholmInstant(addDaysToDate(getStockholmDate(new Date()), dayCount), time);
}

export function getStartInHours(hourCount: number) {
  return new Date(Date.now() + hourCount * HOUR_MS);
}

/** A new school with its staff, and a student with an active link to it. */
export async function createSchoolWithStudent(api: Api) {
  const fixtures = await api.createSchool();
  return { ...fixtures, student: await api.createStudent({ schoolId: fixtures.school.id }) };
}

export function createOpenSlot(api: Api, instructor: Login, start = getStartInDays(3)) {
  const slot = { start, durationMin: 60, place: 'Storgatan 14', category: 'car' };
  return api.post<SlotRead>(instructor, '/slots', slot);
}

/** As `createSchoolWithStudent`, with one booked lesson. */
export async function createBookedLesson(api: Api, start?: Date) {
  const fixtures = await createSchoolWithStudent(api);
  const slot = await createOpenSlot(api, fixtures.instructor, start);
  const lesson = await api.post<SlotRead>(fixtures.student, `/slots/${slot.id}/book`);
  return { ...fixtures, lesson };
}

/** Moves a slot to any start, also into the past, and notifies nobody. */
export function moveSlot(api: Api, slotId: string, start: Date) {
  return api.post(null, `/fixtures/slots/${slotId}/move`, { start });
}
