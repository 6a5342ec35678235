import type { Page } from '@playwright/test';
import { getStockholmDate } from 'mobile-app/src/models/time';
import type { ChecklistPage, SelfAssessmentPage } from 'mobile-app/src/services/api/generated';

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
} from './support/lessons';
import { interceptNetwork } from './support/network';
import {
  createPastLesson,
  getNextMondayStart,
  listOwnSlots,
  pickDateTime,
  selectNextMonday,
} from './support/staff';
import { expect, test } from './support/test';

async function openFeedbackForm(page: Page) {
  await getItem(page, 'Yesterday').click();
  await getButton(page, 'Write feedback').click();
}

async function confirmSlotAction(page: Page, label: string) {
  await getItem(page, label).click();
  await getButton(getSheet(page), label).click();
  await expect(getSheet(page)).toBeHidden();
}

async function openStudent(page: Page, name: string) {
  await openTab(page, 'Students');
  await getItem(page, name).click();
}

test('acceptance 6: the instructor sees a slot as booked when a student books it', async ({
  page,
  api,
  openOtherDevice,
}) => {
  const { instructor, student } = await createSchoolWithStudent(api);
  await createOpenSlot(api, instructor, getNextMondayStart());
  await openApp(page, instructor);
  await openTab(page, 'Schedule');
  await selectNextMonday(page);
  await expect(getItem(page, '10:00')).toContainText('Open slot');
  const studentPage = await openOtherDevice(student);

  await getButton(studentPage, 'Book a lesson').click();
  await getItem(studentPage, '10:00').click();
  await getButton(studentPage, 'Book lesson').click();

  await expect(getItem(page, `10:00 ${student.displayName}`)).toContainText('Booked');
});

test('acceptance 9: feedback with two focus steps completes the lesson and reaches the student', async ({
  page,
  api,
  openOtherDevice,
}) => {
  const { instructor, student } = await createPastLesson(api);
  await openApp(page, instructor);

  await openFeedbackForm(page);
  await getField(page, 'How did it go?').fill('Smooth braking.');
  await page.getByRole('checkbox', { name: 'Changing gear' }).click();
  await page.getByRole('checkbox', { name: 'Motorways' }).click();
  await getButton(page, 'Save feedback').click();

  await expect(getText(page, /^Done$/)).toBeVisible();
  const studentPage = await openOtherDevice(student);
  await getItem(studentPage, 'Notifications').click();
  await getItem(studentPage, 'New feedback').click();
  for (const text of ['Completed', 'Smooth braking.', 'Changing gear', 'Motorways']) {
    await expect(getText(studentPage, text)).toBeVisible();
  }
});

test('a rating in the feedback form becomes the instructor’s assessment', async ({ page, api }) => {
  const { instructor, student } = await createPastLesson(api);
  await openApp(page, instructor);

  await openFeedbackForm(page);
  await getButton(page, 'Choose steps to rate').click();
  await getSheet(page).getByRole('checkbox', { name: 'Changing gear' }).click();
  await getButton(page, 'Done').click();
  await page.getByRole('radio', { name: '4:' }).click();
  await getButton(page, 'Save feedback').click();

  await expectBanner(page, 'The feedback is saved');
  const { items } = await api.get<SelfAssessmentPage>(student, '/self-assessments?locale=en');
  expect(items).toContainEqual(
    expect.objectContaining({ title: 'Changing gear', instructorRating: 4 }),
  );
});

test('feedback written offline is kept until it can be saved', async ({ page, api }) => {
  const { instructor } = await createPastLesson(api);
  const setNetworkMode = await interceptNetwork(page);
  await openApp(page, instructor);
  await openFeedbackForm(page);
  await setNetworkMode('offline');
  await getButton(page, 'Good progress today.').click();
  await getButton(page, 'Save feedback').click();
  await expectBanner(page, 'Check your network');

  await setNetworkMode('online');
  await getButton(page, 'Save feedback').click();

  await expect(getButton(page, 'Edit feedback')).toBeVisible();
  await expect(getText(page, 'Good progress today.')).toBeVisible();
});

test('a booking notifies the instructor, and the inbox opens the lesson', async ({ page, api }) => {
  const { instructor, student } = await createSchoolWithStudent(api);
  const slot = await createOpenSlot(api, instructor);
  await openApp(page, instructor);
  await expect(getHeading(page, 'No lessons today')).toBeVisible();

  await api.post(student, `/slots/${slot.id}/book`);
  await getButton(page, 'Notifications (1)').click();
  await getItem(page, 'Lesson booked').click();

  await expect(getText(page, '10:00–11:00')).toBeVisible();
  await expect(getItem(page, student.displayName)).toBeVisible();
});

test('releasing a lesson 20 hours away reopens it and records who did it', async ({
  page,
  api,
}) => {
  const { instructor } = await createBookedLesson(api, getStartInHours(20));
  await openApp(page, instructor);

  await getItem(page, 'Next ·').click();
  await confirmSlotAction(page, 'Release booking');

  await expect(getHeading(page, 'Open slot')).toBeVisible();
  await expect(getText(page, `Cancelled by ${instructor.displayName}`)).toBeVisible();
});

test('a no-show no longer counts as feedback to write', async ({ page, api }) => {
  const { instructor } = await createPastLesson(api);
  await openApp(page, instructor);

  await getItem(page, 'Yesterday').click();
  await confirmSlotAction(page, 'Mark as no-show');
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Feedback to write 0')).toBeVisible();
});

test('a lesson moved to 00:30 keeps the date that was picked', async ({ page, api }) => {
  const { instructor, student } = await createBookedLesson(api);
  const expectedStart = getStartInDays(5, '00:30');
  await openApp(page, instructor);

  await getItem(page, 'Next ·').click();
  await getButton(page, 'Move lesson').click();
  await pickDateTime(page, 'Date', getStockholmDate(expectedStart));
  await pickDateTime(page, 'Start', '00:30');
  await getButton(page, 'Save').click();

  await expect(getText(page, '00:30–01:30')).toBeVisible();
  const lessons = await listOwnSlots(api, student);
  expect(lessons.map(({ start }) => new Date(start))).toEqual([expectedStart]);
});

test('Today shows the next lesson and the student’s request after a cold start offline', async ({
  page,
  api,
}) => {
  const { instructor, student, lesson } = await createBookedLesson(api);
  await api.send(student, 'PUT', `/slots/${lesson.id}/student-request`, {
    studentRequest: 'Parallel parking',
  });
  const setNetworkMode = await interceptNetwork(page);
  await openApp(page, instructor);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Parallel parking'));

  await setNetworkMode('offline');
  await page.reload();

  await expect(getItem(page, 'Next ·')).toContainText('Parallel parking');
});

test('an instructor books a lesson from Student detail', async ({ page, api }) => {
  const { instructor, student } = await createSchoolWithStudent(api);
  const slot = await createOpenSlot(api, instructor);
  await openApp(page, instructor);

  await openStudent(page, student.displayName);
  await getButton(page, 'Book a lesson').click();
  await getItem(page, '10:00').click();
  await getButton(page, 'Book lesson').click();

  await expectBanner(page, `Booked for ${student.displayName}`);
  expect(await listOwnSlots(api, student)).toMatchObject([{ id: slot.id }]);
});

test('an instructor signs off a checklist step', async ({ page, api }) => {
  const { instructor, student } = await createSchoolWithStudent(api);
  await openApp(page, instructor);

  await openStudent(page, student.displayName);
  await page.getByRole('checkbox').first().click();

  await expect(getText(page, /^1 of \d+ steps$/)).toBeVisible();
  const { items } = await api.get<ChecklistPage>(student, '/checklist');
  expect(items.filter(({ done }) => done)).toMatchObject([{ doneByName: instructor.displayName }]);
});

test('the student search ignores diacritics', async ({ page, api }) => {
  const { school, instructor, student } = await createSchoolWithStudent(api);
  await api.createStudent({ schoolId: school.id, displayName: 'Örjan Åberg' });
  await openApp(page, instructor);
  await openTab(page, 'Students');
  await expect(getItem(page, student.displayName)).toBeVisible();

  await page.getByRole('searchbox').fill('aberg');

  await expect(getItem(page, student.displayName)).toBeHidden();
  await expect(getItem(page, 'Örjan Åberg')).toBeVisible();
});

test('Student detail opens the chat with the student', async ({ page, api }) => {
  const { instructor, student } = await createSchoolWithStudent(api);
  await openApp(page, instructor);

  await openStudent(page, student.displayName);
  await getButton(page, 'Message the student').click();

  await expect(page.getByRole('textbox')).toBeVisible();
  await expect(getHeading(page, student.displayName)).toBeVisible();
});

test('a tablet switches between students beside the list', async ({ page, api }) => {
  const { school, instructor, student } = await createSchoolWithStudent(api);
  await api.createStudent({ schoolId: school.id, displayName: 'Noah Ek', category: 'moped' });
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp(page, instructor);
  await openStudent(page, 'Noah Ek');
  await getItem(page, student.displayName).click();
  await openTab(page, 'Private');

  await getItem(page, 'Noah Ek').click();

  await expect(getText(page, 'Moped · Licence AM')).toBeVisible();
});
