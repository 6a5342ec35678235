import type { Page } from '@playwright/test';
import { addDaysToDate, getStockholmDate } from 'mobile-app/src/models/time';

import type { Login } from './support/api';
import {
  expectBanner,
  getButton,
  getField,
  getHeading,
  getItem,
  getSheet,
  getText,
  openApp,
  openTab,
} from './support/app';
import { createBookedLesson, createOpenSlot, createSchoolWithStudent } from './support/lessons';
import { interceptNetwork } from './support/network';
import { getNextMondayStart, listOwnSlots, pickDateTime, selectNextMonday } from './support/staff';
import { expect, test } from './support/test';

async function openNextMonday(page: Page, login: Login) {
  await openApp(page, login);
  await openTab(page, 'Schedule');
  await selectNextMonday(page);
}

async function fillSlotEditor(page: Page, time: string) {
  await getButton(page, 'New slot').click();
  await pickDateTime(page, 'Start', time);
  await getField(page, 'Meeting place').fill('The station');
}

/** Summer time starts on the last Sunday of March. */
function getMondayBeforeSummerTime(year: number) {
  const lastOfMarch = `${year}-03-31`;
  return addDaysToDate(lastOfMarch, -new Date(lastOfMarch).getUTCDay() - 6);
}

test('a weekly repeat stays at 09:00 across the change to summer time', async ({ page, api }) => {
  const { instructor } = await api.createSchool();
  const monday = getMondayBeforeSummerTime(new Date().getFullYear() + 1);
  await openNextMonday(page, instructor);

  await fillSlotEditor(page, '09:00');
  await pickDateTime(page, 'Date', monday);
  await getButton(page, 'Increase: Repeat weekly').click();
  await getButton(page, 'Create 2 slots').click();

  await expect(getItem(page, '09:00 Open slot')).toBeVisible();
  expect(await listOwnSlots(api, instructor)).toMatchObject([
    { start: `${monday}T08:00:00Z` },
    { start: `${addDaysToDate(monday, 7)}T07:00:00Z` },
  ]);
});

test('an overlapping slot is refused, naming the conflict', async ({ page, api }) => {
  const { instructor } = await api.createSchool();
  await createOpenSlot(api, instructor, getNextMondayStart());
  await openNextMonday(page, instructor);

  await fillSlotEditor(page, '10:30');
  await getButton(page, 'Create slot').click();

  await expectBanner(page, /Overlaps the slot on Mon .*, 10:00–11:00/);
});

test('a series skips the week that its preview marks as a conflict', async ({ page, api }) => {
  const { instructor } = await api.createSchool();
  await createOpenSlot(api, instructor, getNextMondayStart('10:00', 1));
  await openNextMonday(page, instructor);
  await fillSlotEditor(page, '10:30');
  await page.getByRole('radio', { name: '4 weeks' }).click();
  await expect(getText(page, '10:30 overlaps 10:00–11:00')).toBeVisible();

  await page.getByRole('switch', { name: 'Skip the overlapping slot' }).click();
  await getButton(page, 'Create 3 slots').click();

  await expectBanner(page, '3 slots are open for booking');
});

test('deleting an open slot removes it from the schedule', async ({ page, api }) => {
  const { instructor } = await api.createSchool();
  await createOpenSlot(api, instructor, getNextMondayStart());
  await openNextMonday(page, instructor);

  await getItem(page, '10:00').click();
  await getItem(page, 'Delete slot').click();
  await getButton(getSheet(page), 'Delete slot').click();

  await expect(getHeading(page, 'Nothing scheduled')).toBeVisible();
});

test('an instructor books an open slot for a student', async ({ page, api }) => {
  const { instructor, student } = await createSchoolWithStudent(api);
  const slot = await createOpenSlot(api, instructor, getNextMondayStart());
  await openNextMonday(page, instructor);

  await getItem(page, '10:00').click();
  await getButton(page, 'Book for a student').click();
  await getItem(page, student.displayName).click();
  await getButton(page, 'Book lesson').click();

  await expect(getButton(page, 'Move lesson')).toBeVisible();
  expect(await listOwnSlots(api, student)).toMatchObject([{ id: slot.id }]);
});

test('cancelling a date range clears only its days', async ({ page, api }) => {
  const { instructor } = await createBookedLesson(api, getNextMondayStart());
  const lastStart = getNextMondayStart('10:00', 1);
  await createOpenSlot(api, instructor, lastStart);
  const laterSlot = await createOpenSlot(api, instructor, getNextMondayStart('10:00', 2));
  await openNextMonday(page, instructor);

  await getButton(page, 'Time off').click();
  await pickDateTime(page, 'Last day', getStockholmDate(lastStart));
  await getButton(page, 'Cancel these days').click();
  await getButton(getSheet(page), 'Cancel these days').click();

  await expectBanner(page, '1 lesson cancelled. 1 open slot deleted.');
  expect(await listOwnSlots(api, instructor)).toMatchObject([
    { status: 'cancelled' },
    { id: laterSlot.id, status: 'open' },
  ]);
});

test('an admin hands a lesson to another instructor', async ({ page, api }) => {
  const { admin, student } = await createBookedLesson(api, getNextMondayStart());
  await openNextMonday(page, admin);

  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await getItem(page, student.displayName).click();
  await getButton(page, 'Move lesson').click();
  await page.getByRole('radio', { name: 'Maria' }).click();
  await getButton(page, 'Save').click();

  await expectBanner(page, 'Saved');
  expect(await listOwnSlots(api, student)).toMatchObject([{ instructorId: admin.id }]);
});

test('next week shows offline although Schedule was never opened', async ({ page, api }) => {
  const { instructor, student } = await createBookedLesson(api, getNextMondayStart());
  const setNetworkMode = await interceptNetwork(page);
  await openApp(page, instructor);
  await expect(getButton(page, 'Open student')).toBeVisible();

  await setNetworkMode('offline');
  await openTab(page, 'Schedule');
  await selectNextMonday(page);

  await expect(getItem(page, student.displayName)).toContainText('Booked');
});

test('a long day renders its last slot only after scrolling', async ({ page, api }) => {
  const { instructor } = await api.createSchool();
  const series = {
    durationMin: 15,
    weekCount: 1,
    consecutiveCount: 12,
    place: 'The station',
    category: 'car',
  };
  for (const time of ['07:00', '10:00', '13:00', '16:00']) {
    await api.post(instructor, '/slot-series', { ...series, start: getNextMondayStart(time) });
  }
  await openNextMonday(page, instructor);
  await getItem(page, '07:00').hover();
  await expect(getItem(page, '18:45')).toHaveCount(0);

  await page.mouse.wheel(0, 10_000);

  await expect(getItem(page, '18:45')).toBeVisible();
});
