import { getButton, getItem, getSheet, getText, openApp, openTab } from '../support/app';
import { createBookedLesson, createSchoolWithStudent, getStartInHours } from '../support/lessons';
import { interceptNetwork } from '../support/network';
import { expect, test } from '../support/test';

test('lessons of a student in training', async ({ page, api, t, checkScreen }) => {
  await openApp(page, await api.getSeededLogin('student'));
  await expect(getItem(page, t('lessons.detail.nextLesson'))).toBeVisible();
  await checkScreen('home');

  await openTab(page, t('common.tabs.Driving'));
  await checkScreen('lessons-month');

  await getButton(page, t('lessons.book')).click();
  await expect(getItem(page, ' min · ').first()).toBeVisible();
  await checkScreen('lesson-booking');

  await page
    .getByRole('radio', { name: /, \d+ / })
    .nth(3)
    .click();
  await getItem(page, ' min · ').first().click();
  await checkScreen('lesson-booking-sheet');

  await getButton(page, t('common.notNow')).click();
  await getButton(page, t('common.back')).click();
  await page.getByRole('radio', { name: t('lessons.calendar.list') }).click();
  await checkScreen('lessons-list');

  await getItem(page, t('lessons.readFeedback')).first().click();
  await checkScreen('lesson-feedback');
});

test('records of a student in training', async ({ page, api, t, checkScreen }) => {
  await openApp(page, await api.getSeededLogin('student'));
  await getItem(page, '%').click();
  await checkScreen('checklist');

  await openTab(page, t('driving.tabs.Skills'));
  await expect(getButton(page, /^1 · /)).toBeInViewport({ ratio: 1 });
  await checkScreen('skills');

  await getButton(page, /^3 · /).click();
  await checkScreen('self-assessment');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('driving.school.title')).click();
  await checkScreen('school-info');

  await getButton(page, t('common.back')).click();
  await openTab(page, t('driving.tabs.PrivateDriving'));
  await expect(getButton(page, t('training.private.plan'))).toBeInViewport({ ratio: 1 });
  await checkScreen('private-driving');

  await getItem(page, t('training.private.planned')).first().click();
  await checkScreen('private-session');

  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  await checkScreen('private-session-steps');

  await getButton(page, t('training.private.deletion.action')).click();
  await checkScreen('private-session-deletion');
});

test('a booked lesson that the school cancels', async ({ page, api, t, checkScreen }) => {
  const { instructor, lesson, student } = await createBookedLesson(api);
  await api.send(student, 'PUT', `/slots/${lesson.id}/student-request`, {
    studentRequest: 'Parallel parking and the big roundabout by the station.',
  });
  await openApp(page, student);
  await getItem(page, t('lessons.detail.nextLesson')).click();
  await checkScreen('lesson-detail');

  await getButton(page, t('lessons.request.edit')).click();
  await checkScreen('lesson-student-request');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('lessons.cancellation.action')).click();
  await checkScreen('lesson-cancellation');

  await getButton(page, t('lessons.cancellation.dismiss')).click();
  await api.post(instructor, `/slots/${lesson.id}/cancel`);
  await expect(getButton(page, t('lessons.book'))).toBeVisible();
  await checkScreen('lesson-cancelled');
});

test('a late cancellation that the school releases', async ({ page, api, t, checkScreen }) => {
  const { instructor, lesson, student } = await createBookedLesson(api, getStartInHours(20));
  await openApp(page, student);
  await getItem(page, t('lessons.detail.nextLesson')).click();
  await getButton(page, t('lessons.cancellation.action')).click();
  await checkScreen('lesson-cancellation-refused');

  await api.post(instructor, `/slots/${lesson.id}/release`);
  await expect(getText(page, t('lessons.detail.releasedMessage'))).toBeVisible();
  await checkScreen('lesson-released');
});

test('a student without lessons', async ({ page, api, t, checkScreen }) => {
  await openApp(page, (await createSchoolWithStudent(api)).student);
  await openTab(page, t('common.tabs.Driving'));
  await checkScreen('lessons-empty');

  await getButton(page, t('lessons.book')).click();
  await checkScreen('lesson-booking-empty');

  await getButton(page, t('common.back')).click();
  await openTab(page, t('driving.tabs.PrivateDriving'));
  await expect(getButton(page, t('training.private.plan'))).toBeInViewport({ ratio: 1 });
  await checkScreen('private-driving-empty');

  await getButton(page, t('driving.school.title')).click();
  await getButton(page, t('driving.school.leave.action')).click();
  await expect(getSheet(page)).toBeVisible();
  await checkScreen('school-leave');
});

test('a moped student with a pending link', async ({ page, api, t, checkScreen }) => {
  const { school } = await api.createSchool();
  const student = await api.createStudent({ category: 'moped' });
  await api.post(student, '/school-links', { schoolId: school.id });
  await openApp(page, student);
  await expect(getText(page, t('lessons.prompts.pending.title'))).toBeVisible();
  await checkScreen('home-moped');

  await openTab(page, t('common.tabs.Driving'));
  await checkScreen('lessons-pending-link');

  await openTab(page, t('driving.tabs.PrivateDriving'));
  await expect(getText(page, t('training.private.mopedMessage'))).toBeInViewport({ ratio: 1 });
  await checkScreen('private-driving-moped');
});

for (const category of ['truck', 'motorcycle'] as const) {
  test(`Home of a ${category} student without a school`, async ({ page, api, t, checkScreen }) => {
    await openApp(page, await api.createStudent({ category }));
    await expect(getText(page, t('lessons.prompts.noSchool.title'))).toBeVisible();
    await checkScreen(`home-${category}`);
  });
}

test('booking while loading and offline', async ({ page, api, t, checkScreen }) => {
  const { instructor, student } = await createBookedLesson(api);
  const setNetworkMode = await interceptNetwork(page);
  await openApp(page, student);
  await openTab(page, t('common.tabs.Driving'));
  await expect(getButton(page, t('lessons.book'))).toBeVisible();
  await setNetworkMode('slow');
  await getButton(page, t('lessons.book')).click();
  await checkScreen('lesson-booking-loading', { isLoading: true });

  await setNetworkMode('offline');
  await page.getByRole('radio', { name: instructor.displayName.split(' ')[0] }).click();
  await checkScreen('lesson-booking-offline');
});

test('Home when its data fails to load', async ({ page, api, t, checkScreen }) => {
  await page.route(/\/(slots|checklist|private-sessions)\?/, (route) =>
    route.fulfill({ status: 503 }),
  );
  await openApp(page, await api.createStudent());
  await expect(getItem(page, t('home.lessonsFailed'))).toBeVisible();
  await checkScreen('home-error');
});
