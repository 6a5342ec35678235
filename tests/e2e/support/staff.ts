import type { Page } from '@playwright/test';
import { getStockholmDate } from 'mobile-app/src/models/time';
import type { AccessCodePage, SlotPage } from 'mobile-app/src/services/api/generated';

import type { Api, Login } from './api';
import { getButton, getItem, getSheet, openApp, openTab } from './app';
import { createBookedLesson, getStartInDays, moveSlot } from './lessons';

/** As `createBookedLesson`, with the lesson yesterday at 10:00. */
export async function createPastLesson(api: Api) {
  const fixtures = await createBookedLesson(api);
  await moveSlot(api, fixtures.lesson.id, getStartInDays(-1));
  return fixtures;
}

/** A new school, and a student with a pending link to it. */
export async function createLinkRequest(api: Api) {
  const fixtures = await api.createSchool();
  const student = await api.createStudent();
  await api.post(student, '/school-links', { schoolId: fixtures.school.id });
  return { ...fixtures, student };
}

export async function createAccessCodes(api: Api, admin: Login, codeCount: number) {
  const validUntil = getStockholmDate(getStartInDays(30));
  const batch = { category: 'car', validUntil, codeCount, buyerNote: 'Class 9B' };
  const { items } = await api.post<AccessCodePage>(admin, '/grants', batch);
  return items.map(({ code }) => code);
}

export function createEmailAddress() {
  return `${crypto.randomUUID().slice(0, 8)}@example.com`;
}

/** The code in the latest e-mail to `email`. */
export async function readInvitationCode(api: Api, email: string) {
  const messages = await api.listMail(email);
  return String(messages.at(-1)?.body.match(/^[A-Z0-9]{8,}$/m));
}

export async function listOwnSlots(api: Api, login: Login) {
  return (await api.get<SlotPage>(login, '/slots')).items;
}

/** Sets the `DateTimeField` with `label` to a date (`YYYY-MM-DD`) or a time (`HH:mm`). */
export async function pickDateTime(page: Page, label: string, value: string) {
  await getItem(page, `${label}:`).click();
  await getSheet(page).locator('input').fill(value);
  await getButton(getSheet(page), /^(Done|Klar|Klart)$/).click();
}

/** Selects next week's Monday in the open Schedule tab. */
export async function selectNextMonday(page: Page, nextWeekLabel = 'Next week') {
  await getButton(page, nextWeekLabel).click();
  await page.getByRole('radio', { name: /^(Monday|måndag)/ }).click();
}

export function getNextMondayStart(time = '10:00', weekOffset = 0) {
  const weekday = new Date(getStockholmDate(new Date())).getUTCDay() || 7;
  return getStartInDays(8 - weekday + 7 * weekOffset, time);
}

export async function openSchoolSection(page: Page, admin: Login, name: string) {
  await openApp(page, admin);
  await openTab(page, 'School');
  await getItem(page, name).click();
}
