import {
  closeSheet,
  getButton,
  getHeading,
  getItem,
  getSheet,
  getText,
  openApp,
  openTab,
} from '../support/app';
import { createBookedLesson, createOpenSlot, createSchoolWithStudent } from '../support/lessons';
import { interceptNetwork } from '../support/network';
import { createPastLesson, getNextMondayStart, selectNextMonday } from '../support/staff';
import { expect, test } from '../support/test';

test('Today and Schedule', async ({ page, api, t, checkScreen }) => {
  await openApp(page, await api.getSeededLogin('instructor'));
  await expect(getButton(page, t('students.showAll'))).toBeAttached();
  await checkScreen('staff-today');

  await getItem(page, t('feedback.pending.title')).click();
  await checkScreen('staff-pending-feedback');

  await getButton(page, t('common.back')).click();
  await openTab(page, t('common.tabs.Schedule'));
  await selectNextMonday(page, t('schedule.week.next'));
  await checkScreen('staff-schedule');
});

test('student screens', async ({ page, api, t, checkScreen }) => {
  const student = await api.getSeededLogin('student');
  await openApp(page, await api.getSeededLogin('instructor'));
  await openTab(page, t('common.tabs.Students'));
  await checkScreen('staff-students');

  await page.getByRole('searchbox').fill(student.displayName);
  await getItem(page, student.displayName).click();
  await checkScreen('staff-student-overview');

  await openTab(page, t('students.tabs.StudentLessons'));
  await checkScreen('staff-student-lessons');

  await openTab(page, t('students.tabs.StudentTests'));
  await expect(getText(page, t('tests.readiness.nextStep'))).toBeVisible();
  await checkScreen('staff-student-tests');

  await openTab(page, t('students.tabs.StudentPrivateDriving'));
  await checkScreen('staff-student-private-driving');

  await openTab(page, t('students.tabs.StudentAssessments'));
  await checkScreen('staff-student-assessments');

  await getButton(page, /^3 · /).click();
  await checkScreen('staff-student-rating');

  await closeSheet(page, t('common.close'));
  await getButton(page, t('lessons.book')).click();
  await checkScreen('staff-student-booking');
});

test('slot screens', async ({ page, api, t, checkScreen }) => {
  const { instructor, student, lesson } = await createBookedLesson(api, getNextMondayStart());
  await api.send(student, 'PUT', `/slots/${lesson.id}/student-request`, {
    studentRequest: 'Fickparkering, tack!',
  });
  await openApp(page, instructor);
  await openTab(page, t('common.tabs.Schedule'));
  await selectNextMonday(page, t('schedule.week.next'));
  await getItem(page, student.displayName).click();
  await checkScreen('staff-slot-booked');

  await getButton(page, t('schedule.actions.move')).click();
  await checkScreen('staff-slot-move');

  await getButton(page, t('common.back')).click();
  await getItem(page, t('schedule.actions.release')).click();
  await checkScreen('staff-slot-release');

  await getButton(getSheet(page), t('schedule.actions.release')).click();
  await expect(getButton(page, t('schedule.actions.assign'))).toBeVisible();
  await checkScreen('staff-slot-open');

  await getButton(page, t('schedule.actions.assign')).click();
  await getItem(page, student.displayName).click();
  await checkScreen('staff-slot-assignment');
});

test('slot editor and date range cancellation', async ({ page, api, t, checkScreen }) => {
  const { instructor } = await createBookedLesson(api, getNextMondayStart());
  await createOpenSlot(api, instructor, getNextMondayStart('11:00', 1));
  await openApp(page, instructor);
  await openTab(page, t('common.tabs.Schedule'));
  await checkScreen('staff-schedule-empty');

  await selectNextMonday(page, t('schedule.week.next'));
  await getButton(page, t('schedule.rangeCancellation.action')).click();
  await checkScreen('staff-range-cancellation');

  await getButton(page, t('schedule.rangeCancellation.submit')).click();
  await checkScreen('staff-range-cancellation-sheet');

  await getButton(page, t('common.notNow')).click();
  await getButton(page, t('common.back')).click();
  await getButton(page, t('schedule.editor.newSlot')).click();
  await checkScreen('staff-slot-editor');

  await getButton(
    page,
    t('common.increase', { label: t('schedule.editor.consecutiveCount') }),
  ).click();
  await page.getByRole('radio', { name: t('schedule.editor.weekCount', { count: 4 }) }).click();
  await expect(page.getByRole('switch')).toBeVisible();
  await getText(page, '11:15 · 12:30').last().scrollIntoViewIfNeeded();
  await checkScreen('staff-slot-editor-conflict');
});

test('feedback screens', async ({ page, api, t, checkScreen }) => {
  const { instructor } = await createPastLesson(api);
  await openApp(page, instructor);
  await getItem(page, t('common.yesterday')).click();
  await checkScreen('staff-slot-ended');

  await getButton(page, t('schedule.actions.writeFeedback')).click();
  await getButton(page, t('feedback.save')).click();
  await checkScreen('staff-feedback-error');

  await getButton(page, t('feedback.sentences.progress')).click();
  await getButton(page, t('feedback.chooseSteps')).click();
  await getSheet(page).getByRole('checkbox').nth(2).click();
  await checkScreen('staff-feedback-steps');

  await getButton(page, t('common.done')).click();
  await page.getByRole('radio', { name: '4:' }).click();
  await checkScreen('staff-feedback');

  await page.getByRole('checkbox').nth(3).click();
  await getButton(page, t('feedback.save')).click();
  await expect(getButton(page, t('schedule.actions.editFeedback'))).toBeVisible();
  await checkScreen('staff-slot-completed');
});

test('empty, loading, error and offline states', async ({ page, api, t, checkScreen }) => {
  const { instructor, student } = await createSchoolWithStudent(api);
  const setNetworkMode = await interceptNetwork(page);
  await openApp(page, instructor);
  await expect(getHeading(page, t('schedule.today.emptyTitle'))).toBeVisible();
  await checkScreen('staff-today-empty');

  await setNetworkMode('failing');
  await openTab(page, t('common.tabs.Students'));
  await checkScreen('staff-students-error');

  await setNetworkMode('online');
  await page.getByRole('searchbox').fill('zzz');
  await expect(getHeading(page, t('students.noMatch.title'))).toBeVisible();
  await checkScreen('staff-students-empty');

  await getButton(page, t('common.clear')).click();
  await getItem(page, student.displayName).click();
  await openTab(page, t('students.tabs.StudentLessons'));
  await checkScreen('staff-student-lessons-empty');

  await getButton(page, t('lessons.book')).click();
  await checkScreen('staff-student-booking-empty');

  await setNetworkMode('slow');
  await getButton(page, t('schedule.today.openSchedule')).click();
  await getButton(page, t('schedule.week.previous')).click();
  await checkScreen('staff-schedule-loading', { isLoading: true });

  await setNetworkMode('offline');
  await getButton(page, t('schedule.week.previous')).click();
  await checkScreen('staff-schedule-offline');
});
