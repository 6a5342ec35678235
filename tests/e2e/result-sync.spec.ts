import { API_URL } from './support/addresses';
import { getButton, getField, getItem, getText } from './support/app';
import { interceptNetwork } from './support/network';
import {
  answerQuestions,
  createAttempt,
  getBundle,
  listAttempts,
  openAppOnTests,
  openTestsTab,
} from './support/study';
import { expect, test } from './support/test';

test('acceptance 10: a Quick test taken offline is saved and reaches the server on reconnect', async ({
  page,
  api,
  t,
}) => {
  const student = await api.createStudent();
  const setNetworkMode = await interceptNetwork(page);
  await openAppOnTests(page, student, t);
  await setNetworkMode('offline');

  await getItem(page, 'Quick test').click();
  await answerQuestions(page, t, 10);
  await expect(getText(page, 'Saved on your phone.')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'History').click();
  await expect(getItem(page, 'Not sent yet')).toBeVisible();
  expect(await listAttempts(api, student)).toEqual([]);
  await setNetworkMode('online');

  await expect(getItem(page, 'Not sent yet')).toBeHidden();
  expect(await listAttempts(api, student)).toMatchObject([{ type: 'quick' }]);
});

test('a test finished offline is stored once despite a restart and a lost response', async ({
  page,
  api,
  t,
}) => {
  const student = await api.createStudent();
  const setNetworkMode = await interceptNetwork(page);
  await openAppOnTests(page, student, t);
  await getItem(page, 'Quick test').click();
  await answerQuestions(page, t, 5);
  await setNetworkMode('offline');
  await answerQuestions(page, t, 5);
  await expect(getText(page, 'Saved on your phone.')).toBeVisible();
  await page.reload();
  await openTestsTab(page, t);
  await getButton(page, 'History').click();
  await expect(getItem(page, 'Not sent yet')).toBeVisible();

  let submissionCount = 0;
  await page.route(`${API_URL}/attempts`, async (route) => {
    const response = await route.fetch();
    submissionCount += 1;
    await (submissionCount === 1 ? route.abort('connectionreset') : route.fulfill({ response }));
  });
  await setNetworkMode('online');

  await expect(getItem(page, 'Not sent yet')).toBeHidden({ timeout: 30_000 });
  expect(submissionCount).toBe(2);
  expect(await listAttempts(api, student)).toMatchObject([{ answers: Array(10).fill(0) }]);
});

test('a result that met a 401 is sent after the next sign-in', async ({ page, api, t }) => {
  const student = await api.createStudent();
  const setNetworkMode = await interceptNetwork(page);
  await openAppOnTests(page, student, t);
  await setNetworkMode('offline');
  await getItem(page, 'Quick test').click();
  await answerQuestions(page, t, 10);
  await expect(getText(page, 'Saved on your phone.')).toBeVisible();
  await api.post(student, '/auth/signout');

  await setNetworkMode('online');
  await getField(page, 'E-mail').fill(student.email);
  await getField(page, 'Password').fill(student.password);
  const submission = page.waitForResponse(`${API_URL}/attempts`);
  await getButton(page, 'Sign in').click();

  expect(await (await submission).json()).toMatchObject({ type: 'quick', userId: student.id });
});

test('a new phone shows the restored history offline, with explanations', async ({
  page,
  api,
  t,
}) => {
  const student = await api.createStudent();
  const questions = (await getBundle(api, student)).questions.slice(0, 10);
  await createAttempt(api, student, { type: 'quick', questions, wrongCount: 1 });
  const setNetworkMode = await interceptNetwork(page);
  await openAppOnTests(page, student, t);
  await expect(getItem(page, '1 due')).toBeVisible();

  await setNetworkMode('offline');
  await page.reload();
  await openTestsTab(page, t);
  await getButton(page, 'History').click();
  await getItem(page, '9/10').click();

  await expect(getText(page, questions[0].explanation)).toBeVisible();
});

test('a history of 1,000 attempts stays virtualised below an open result', async ({
  page,
  api,
  t,
}) => {
  const student = await api.createStudent();
  const questions = (await getBundle(api, student)).questions.slice(0, 10);
  const attempt = await createAttempt(api, student, { type: 'quick', questions, wrongCount: 1 });
  const items = Array.from({ length: 1000 }, () => ({ ...attempt, id: crypto.randomUUID() }));
  await page.route(`${API_URL}/attempts?*`, (route) =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await openAppOnTests(page, student, t);
  await getButton(page, 'History').click();

  await getItem(page, '9/10').first().click();
  await expect(getText(page, questions[0].explanation)).toBeVisible();
  await getButton(page, 'Back').click();

  expect(await page.getByText('9/10').count()).toBeLessThan(100);
});
