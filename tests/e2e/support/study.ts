import { expect, type Page } from '@playwright/test';
import type { i18n } from 'mobile-app/src/i18n';
import type {
  AttemptPage,
  AttemptRead,
  AttemptType,
  ContentBundle,
  QuestionRead,
} from 'mobile-app/src/services/api/generated';

import type { Api, Login } from './api';
import { getButton, getItem, getSheet, openApp, openTab } from './app';

type Translate = typeof i18n.t;

export function getBundle(api: Api, student: Login, language = 'en') {
  return api.get<ContentBundle>(student, `/content/bundle?locale=${language}`);
}

export async function listAttempts(api: Api, student: Login) {
  return (await api.get<AttemptPage>(student, '/attempts')).items;
}

interface AttemptOptions {
  type: AttemptType;
  questions: QuestionRead[];
  /** The first questions are answered wrongly. */
  wrongCount: number;
  timeLimitMin?: number;
}

export function createAttempt(api: Api, student: Login, options: AttemptOptions) {
  const { questions, wrongCount, ...fields } = options;
  return api.post<AttemptRead>(student, '/attempts', {
    ...fields,
    id: crypto.randomUUID(),
    category: 'car',
    questionIds: questions.map(({ id }) => id),
    answers: questions.map(({ correctIndex, options: { length } }, index) =>
      index < wrongCount ? (correctIndex + 1) % length : correctIndex,
    ),
    startedAt: new Date(Date.now() - questions.length * 35_000).toISOString(),
    finishedAt: new Date().toISOString(),
  });
}

/** Resolves when the course has been loaded. */
export async function openTestsTab(page: Page, t: Translate) {
  await openTab(page, t('common.tabs.Tests'));
  await expect(getItem(page, t('tests.custom.subtitle'))).toBeVisible();
}

export async function openAppOnTests(page: Page, student: Login, t: Translate) {
  await openApp(page, student);
  await openTestsTab(page, t);
}

export async function startFinalTest(page: Page, t: Translate) {
  await getButton(page, t('tests.start')).click();
  await getButton(getSheet(page), t('tests.final.start')).click();
  await expect(page.getByRole('radio').first()).toBeVisible();
}

/** Returns undefined when only the picture tells the shown question apart from another. */
export async function findShownQuestion(page: Page, questions: QuestionRead[]) {
  const shownText = await page.getByRole('radiogroup').locator('..').textContent();
  const matches = questions.filter(
    ({ text, options }) =>
      shownText.includes(text) &&
      shownText.endsWith(options.map((option, index) => `${index + 1}${option}`).join('')),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/** Chooses the first option of `count` questions, and presses Next or Hand in after each. */
export async function answerQuestions(page: Page, t: Translate, count: number) {
  for (let index = 0; index < count; index++) {
    await page.getByRole('radio').first().click();
    await getButton(page, t('tests.running.next'))
      .or(getButton(page, t('tests.running.submit')))
      .click();
  }
}
