import {
  expectBanner,
  getButton,
  getField,
  getHeading,
  getItem,
  getSheet,
  getText,
  openApp,
} from './support/app';
import {
  answerQuestions,
  createAttempt,
  findShownQuestion,
  getBundle,
  listAttempts,
  openAppOnTests,
  startFinalTest,
} from './support/study';
import { expect, test } from './support/test';

test('acceptance 4: a Final test with 52 correct answers is passed when the time runs out', async ({
  page,
  api,
  t,
}) => {
  const student = await api.createStudent({ hasGrant: true });
  const { questions } = await getBundle(api, student);
  await page.clock.install();
  await openAppOnTests(page, student, t);
  await startFinalTest(page, t);
  let correctCount = 0;
  while (correctCount < 52) {
    const question = await findShownQuestion(page, questions);
    if (question) {
      await page.getByRole('radio').nth(question.correctIndex).click();
      correctCount += 1;
    }
    await getButton(page, 'Next').click();
  }

  await page.clock.fastForward('50:00');

  await expect(getHeading(page, 'Passed')).toBeVisible();
  await expect(getText(page, '52/70')).toBeVisible();
  await expect
    .poll(() => listAttempts(api, student))
    .toMatchObject([{ type: 'final', score: 52, passed: true }]);
});

test('acceptance 5: retrying 3 wrong answers gives an attempt with exactly those questions', async ({
  page,
  api,
  t,
}) => {
  const student = await api.createStudent();
  const questions = (await getBundle(api, student)).questions.slice(0, 10);
  const { questionIds } = await createAttempt(api, student, {
    type: 'quick',
    questions,
    wrongCount: 3,
  });
  await openAppOnTests(page, student, t);
  await getButton(page, 'History').click();
  await getItem(page, '7/10').click();

  await getButton(page, 'Retry 3 wrong answers').click();
  await answerQuestions(page, t, 3);

  await expect
    .poll(() => listAttempts(api, student))
    .toMatchObject([{ type: 'retry', questionIds: questionIds.slice(0, 3) }, { type: 'quick' }]);
});

test('after a restart a Final test resumes with its answer and the time that is left', async ({
  page,
  api,
  t,
}) => {
  await page.clock.install();
  await openAppOnTests(page, await api.createStudent({ hasGrant: true }), t);
  await startFinalTest(page, t);
  await getButton(page, 'Next').click();
  await page.getByRole('radio').nth(1).click();

  await page.clock.fastForward('20:00');
  await page.reload();

  await expect(getHeading(page, 'Question 2 of 70')).toBeVisible();
  await expect(page.getByRole('radio').nth(1)).toBeChecked();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Time left: 29:\d\d$/);
});

test('a Final test that became overdue while the app was closed is handed in at start', async ({
  page,
  context,
  api,
  t,
}) => {
  const student = await api.createStudent({ hasGrant: true });
  await page.clock.install();
  await openAppOnTests(page, student, t);
  await startFinalTest(page, t);
  await page.close();

  await context.clock.fastForward('02:00:00');
  const reopenedPage = await context.newPage();
  await openApp(reopenedPage);

  await expect(getHeading(reopenedPage, 'Not passed')).toBeVisible();
  await expect(getText(reopenedPage, '50 min 00 s')).toBeVisible();
});

test('a Final test with extra time has 75 minutes and is marked in the history', async ({
  page,
  api,
  t,
}) => {
  await page.clock.install();
  await openAppOnTests(page, await api.createStudent({ hasGrant: true }), t);

  await getButton(page, 'Start').click();
  await page.getByRole('switch', { name: 'Extra time' }).click();
  await getButton(page, 'Start the clock').click();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Time left: 7[45]:/);
  await page.clock.fastForward('01:15:00');
  await expect(getHeading(page, 'Not passed')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'History').click();

  await expect(getItem(page, '0/70')).toContainText('Extra time');
});

test('the overview leads back to a flagged question', async ({ page, api, t }) => {
  await openAppOnTests(page, await api.createStudent(), t);
  await getItem(page, 'Quick test').click();
  await getButton(page, 'Flag this question').click();
  await answerQuestions(page, t, 2);

  await getButton(page, 'Overview').click();
  await getButton(page, 'Question 1, Answered, Flagged').click();

  await expect(getHeading(page, 'Question 1 of 10')).toBeVisible();
});

test('a discarded test cannot be continued', async ({ page, api, t }) => {
  await openAppOnTests(page, await api.createStudent(), t);
  await getItem(page, 'Quick test').click();

  await getButton(page, 'Close').click();
  await getButton(getSheet(page), 'Discard the test').click();

  await expect(getHeading(page, 'Tests')).toBeVisible();
  await expect(getButton(page, 'Continue the test')).toBeHidden();
});

test('a review begins with the due question and explains the answer at once', async ({
  page,
  api,
  t,
}) => {
  const student = await api.createStudent();
  const questions = (await getBundle(api, student)).questions.slice(0, 10);
  await createAttempt(api, student, { type: 'quick', questions, wrongCount: 1 });
  await openAppOnTests(page, student, t);

  await getItem(page, '1 due').click();
  await page.getByRole('radio').nth(questions[0].correctIndex).click();

  await expect(getText(page, questions[0].explanation)).toBeVisible();
});

test('three Final tests at the official level lead a ready student to the checklist', async ({
  page,
  api,
  t,
}) => {
  const student = await api.createStudent({ hasGrant: true });
  const questions = (await getBundle(api, student)).questions.slice(0, 70);
  for (const wrongCount of [14, 14, 14]) {
    await createAttempt(api, student, { type: 'final', questions, wrongCount });
  }
  await openAppOnTests(page, student, t);

  await getItem(page, 'At least 56 in the last 3 Final tests.').click();
  await getButton(page, 'Open the checklist').click();

  await expect(page.getByRole('tab', { name: 'Checklist', selected: true })).toBeVisible();
});

test('a student reports a question from its explanation', async ({ page, api, t }) => {
  await openAppOnTests(page, await api.createStudent(), t);
  await getItem(page, 'Review').click();
  await page.getByRole('radio').first().click();

  await getButton(page, 'Report this question').click();
  await getField(page, 'What is wrong?').fill('Two of the answers are correct.');
  await getButton(page, 'Send report').click();

  await expectBanner(page, 'Your report has been sent.');
  await expect(getHeading(page, 'Question 1 of 10')).toBeVisible();
});
