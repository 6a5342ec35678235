import type { Route } from '@playwright/test';

import { API_URL } from '../support/addresses';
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
import { interceptNetwork } from '../support/network';
import {
  answerQuestions,
  createAttempt,
  findShownQuestion,
  getBundle,
  openAppOnTests,
} from '../support/study';
import { expect, test } from '../support/test';

test('tests on the trial', async ({ page, api, t, checkScreen }) => {
  await page.route(`${API_URL}/attempts`, (route) =>
    route.fulfill({ status: 409, json: { reason: 'attempt_id_taken', message: 'id is taken' } }),
  );
  const setNetworkMode = await interceptNetwork(page);
  await openAppOnTests(page, await api.createStudent(), t);
  await checkScreen('tests-trial');

  await getButton(page, t('tests.unlock')).click();
  await expect(getHeading(getSheet(page), t('access.unlockTitle'))).toBeVisible();
  await checkScreen('tests-unlock');

  await closeSheet(page, t('common.close'));
  await getButton(page, t('tests.history.title')).click();
  await expect(getHeading(page, t('tests.history.emptyTitle'))).toBeVisible();
  await checkScreen('tests-history-empty');

  await getButton(page, t('tests.readiness.actions.takeQuickTest')).click();
  await answerQuestions(page, t, 2);
  await getButton(page, t('tests.overview.title')).click();
  await getButton(getSheet(page), t('tests.running.submit')).click();
  await expect(getSheet(page)).toContainText(t('tests.overview.unansweredWarning', { count: 8 }));
  await checkScreen('tests-unanswered');

  await setNetworkMode('offline');
  await getButton(page, t('tests.overview.confirm')).click();
  await expect(getText(page, t('tests.result.pending'))).toBeVisible();
  await checkScreen('tests-result-offline');

  await getButton(page, t('common.close')).click();
  await checkScreen('tests-history-offline');

  await setNetworkMode('online');
  await getItem(page, t('tests.history.rejected')).click();
  await expect(getText(page, t('tests.result.rejected'))).toBeVisible();
  await checkScreen('tests-result-rejected');
});

test('readiness, history and results', async ({ page, api, t, checkScreen, viewport }) => {
  const student = await api.createStudent({ hasGrant: true });
  const questions = (await getBundle(api, student)).questions
    .sort((first, second) => first.id.localeCompare(second.id))
    .slice(0, 70);
  for (const wrongCount of [29, 24, 25, 19, 16, 12]) {
    const timeLimitMin = wrongCount === 19 ? 75 : 50;
    await createAttempt(api, student, { type: 'final', questions, wrongCount, timeLimitMin });
  }
  await openAppOnTests(page, student, t);
  await expect(getItem(page, t('tests.review.due', { count: 12 }))).toBeVisible();
  await checkScreen('tests');

  // A tablet shows the readiness beside the tests.
  if (viewport.width < 768) {
    await getItem(page, t('tests.readiness.heading')).click();
    await checkScreen('tests-readiness');
    await getButton(page, t('common.back')).click();
  }

  await getButton(page, t('tests.history.title')).click();
  await checkScreen('tests-history');

  await getItem(page, '58/70').click();
  await checkScreen('tests-result');

  await getItem(page, t('tests.question.number', { number: 1 }))
    .first()
    .click();
  await getButton(page, t('tests.report.open')).scrollIntoViewIfNeeded();
  await checkScreen('tests-result-answer');

  await getButton(page, t('tests.report.open')).click();
  await getButton(page, t('tests.report.submit')).click();
  await checkScreen('tests-report');
});

test('a Final test', async ({ page, api, t, checkScreen, locale }) => {
  const student = await api.createStudent({ hasGrant: true });
  const { questions } = await getBundle(api, student, new Intl.Locale(locale).language);
  await openAppOnTests(page, student, t);
  await getButton(page, t('tests.start')).click();
  await checkScreen('tests-final-rules');

  await getButton(page, t('tests.final.start')).click();
  await answerQuestions(page, t, 2);
  while (!(await findShownQuestion(page, questions))?.imageRef) {
    await answerQuestions(page, t, 1);
  }
  await page.getByRole('radio').nth(1).click();
  await getButton(page, t('tests.running.flag')).click();
  await checkScreen('tests-question');

  await getButton(page, t('tests.overview.title')).click();
  await checkScreen('tests-overview');

  await getButton(page, t('tests.overview.dismiss')).click();
  await getButton(page, t('common.close')).click();
  await checkScreen('tests-leave');

  await getButton(page, t('tests.leave.keep')).click();
  await expect(getButton(page, t('tests.unfinished.resume'))).toBeVisible();
  await checkScreen('tests-unfinished');

  await getItem(page, t('tests.types.review')).click();
  await checkScreen('tests-unfinished-prompt');

  await getButton(page, t('tests.unfinished.discard')).click();
  await page.getByRole('radio').first().click();
  await expect(getButton(page, t('tests.report.open'))).toBeVisible();
  await checkScreen('tests-review');
});

test('a Custom test', async ({ page, api, t, checkScreen }) => {
  await openAppOnTests(page, await api.createStudent({ hasGrant: true }), t);
  await getItem(page, t('tests.types.custom')).click();
  await expect(getButton(page, t('tests.start'))).toBeDisabled();
  await checkScreen('tests-custom-empty');

  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await getButton(page, t('common.decrease', { label: t('tests.custom.length') })).click();
  await checkScreen('tests-custom');

  await getButton(page, t('tests.start')).click();
  await expect(
    getHeading(page, t('tests.question.position', { number: 1, questionCount: 15 })),
  ).toBeVisible();
});

test('tests before the course is downloaded', async ({ page, api, t, checkScreen }) => {
  const bundleRoute = new Promise<Route>((resolve) =>
    page.route(`${API_URL}/content/bundle*`, resolve),
  );
  await openApp(page, await api.createStudent());
  await openTab(page, t('common.tabs.Tests'));
  await checkScreen('tests-loading', { isLoading: true });

  await (await bundleRoute).abort();
  await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
  await checkScreen('tests-error');
});
