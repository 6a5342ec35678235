import type { Page } from '@playwright/test';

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
import {
  createBookedLesson,
  createOpenSlot,
  createSchoolWithStudent,
  getStartInDays,
  getStartInHours,
  moveSlot,
} from './support/lessons';
import { interceptNetwork } from './support/network';
import { expect, test } from './support/test';

async function openBookingSheet(page: Page) {
  await getButton(page, 'Book a lesson').click();
  await getItem(page, '10:00').click();
}

async function openCancellationSheet(page: Page) {
  await getItem(page, 'Next lesson').click();
  await getButton(page, 'Cancel lesson').click();
}

async function confirmLeavingSchool(page: Page) {
  await openTab(page, 'Driving');
  await getButton(page, 'Your school').click();
  await getButton(page, 'Leave school').click();
  await getButton(getSheet(page), 'Leave school').click();
}

test('acceptance 6: a booked slot appears in the student’s calendar', async ({ page, api }) => {
  const { instructor, student } = await createSchoolWithStudent(api);
  await createOpenSlot(api, instructor);
  await openApp(page, student);

  await openBookingSheet(page);
  await getButton(page, 'Book lesson').click();

  await expect(page.getByRole('radio', { name: '1 lesson' })).toBeChecked();
  await expect(getItem(page, '10:00–11:00')).toContainText('Booked');
});

test('acceptance 7: a lesson 20 hours away shows the school’s phone number instead of cancelling', async ({
  page,
  api,
}) => {
  const { school, student } = await createBookedLesson(api, getStartInHours(20));
  await openApp(page, student);

  await openCancellationSheet(page);

  await expect(getHeading(page, 'Too late to cancel here')).toBeVisible();
  await expect(getButton(getSheet(page), `Call ${school.phone}`)).toBeVisible();
});

test('acceptance 8: the second of two students to book a slot is refused', async ({
  page,
  api,
  openOtherDevice,
}) => {
  const { school, instructor, student } = await createSchoolWithStudent(api);
  await createOpenSlot(api, instructor);
  await openApp(page, student);
  const otherPage = await openOtherDevice(await api.createStudent({ schoolId: school.id }));
  await Promise.all([openBookingSheet(page), openBookingSheet(otherPage)]);

  await getButton(page, 'Book lesson').click();
  await expectBanner(page, 'Booked');
  await getButton(otherPage, 'Book lesson').click();

  await expectBanner(otherPage, 'Slot no longer available');
  await expect(getHeading(otherPage, 'No open times')).toBeVisible();
});

test('the instructor filter hides the slots of other instructors', async ({ page, api }) => {
  const { admin, instructor, student } = await createSchoolWithStudent(api);
  await createOpenSlot(api, admin);
  await createOpenSlot(api, instructor);
  await openApp(page, student);
  await getButton(page, 'Book a lesson').click();
  await expect(getItem(page, '10:00')).toHaveCount(2);

  await page.getByRole('radio', { name: instructor.displayName.split(' ')[0] }).click();

  await expect(getItem(page, '10:00')).toHaveText([new RegExp(instructor.displayName)]);
});

test('the switch turns on alerts for freed slots', async ({ page, api }) => {
  const { student } = await createSchoolWithStudent(api);
  await openApp(page, student);
  await getButton(page, 'Book a lesson').click();

  await page.getByRole('switch', { name: 'Tell me when a lesson opens up' }).click();

  await expect.poll(() => api.get(student, '/me')).toMatchObject({ openSlotAlertsEnabled: true });
});

test('a lesson can be cancelled in time although the phone’s clock is ahead', async ({
  page,
  api,
}) => {
  const { student } = await createBookedLesson(api, getStartInHours(26));
  await page.clock.setSystemTime(getStartInHours(6));
  await openApp(page, student);
  await openCancellationSheet(page);

  await getButton(getSheet(page), 'Cancel lesson').click();

  await expect(getText(page, 'No lessons booked – book one')).toBeVisible();
});

test('a deadline that passes during the confirmation refuses the cancellation', async ({
  page,
  api,
}) => {
  const { lesson, school, student } = await createBookedLesson(api);
  await openApp(page, student);
  await openCancellationSheet(page);
  await moveSlot(api, lesson.id, getStartInHours(23));

  await getButton(getSheet(page), 'Cancel lesson').click();

  await expect(getButton(getSheet(page), `Call ${school.phone}`)).toBeVisible();
});

test('a student request written offline is kept until it can be saved', async ({ page, api }) => {
  const { instructor, lesson, student } = await createBookedLesson(api);
  const setNetworkMode = await interceptNetwork(page);
  await openApp(page, student);
  await getItem(page, 'Next lesson').click();
  await getButton(page, 'Add a wish').click();
  await setNetworkMode('offline');
  await getField(page, 'Your wish').fill('Parallel parking');
  await getButton(page, 'Save').click();
  await expectBanner(page, 'Check your network');

  await setNetworkMode('online');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => api.get(instructor, `/slots/${lesson.id}`))
    .toMatchObject({ studentRequest: 'Parallel parking' });
});

test('the calendar event has the lesson’s start', async ({ page, api }) => {
  const start = getStartInDays(3);
  const { student } = await createBookedLesson(api, start);
  await openApp(page, student);
  await getItem(page, 'Next lesson').click();
  const loggedEvent = page.waitForEvent('console', (log) =>
    log.text().startsWith('Calendar event'),
  );

  await getButton(page, 'Add to calendar').click();

  expect((await loggedEvent).text()).toContain(`"startDate":"${start.toISOString()}"`);
});

test('leaving the school reopens the student’s future lesson', async ({ page, api }) => {
  const { instructor, lesson, student } = await createBookedLesson(api);
  await openApp(page, student);

  await confirmLeavingSchool(page);

  await expect(getHeading(page, 'Choose your traffic school')).toBeVisible();
  expect(await api.get(instructor, `/slots/${lesson.id}`)).toMatchObject({ status: 'open' });
});

test('leaving the school is refused within 24 hours of a lesson', async ({ page, api }) => {
  const { student } = await createBookedLesson(api, getStartInHours(20));
  await openApp(page, student);

  await confirmLeavingSchool(page);

  await expect(getHeading(page, 'Call the school first')).toBeVisible();
});

test('screens that were never opened show from the cache after a cold start offline', async ({
  page,
  api,
}) => {
  const { instructor, lesson, school, student } = await createBookedLesson(api);
  await moveSlot(api, lesson.id, getStartInDays(-1));
  await api.send(instructor, 'PUT', `/slots/${lesson.id}/feedback`, { text: 'Calm and precise.' });
  const setNetworkMode = await interceptNetwork(page);
  await openApp(page, student);
  await page.waitForFunction(
    (texts) => texts.every((text) => Object.values(localStorage).join().includes(text)),
    ['Calm and precise.', 'progressPercent', school.email],
  );

  await setNetworkMode('offline');
  await page.reload();

  await openTab(page, 'Driving');
  await page.getByRole('radio', { name: 'List' }).click();
  await getItem(page, 'Read the feedback').click();
  await expect(getText(page, 'Calm and precise.')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Checklist');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await getButton(page, 'Your school').click();
  await expect(getItem(page, `${school.phone} Phone`)).toBeVisible();
});
