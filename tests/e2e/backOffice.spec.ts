import type { Page } from '@playwright/test';

import { getButton, getItem, getText, openApp } from './support/app';
import {
  createRecording,
  fillFields,
  followLink,
  getEditorCredentials,
  openBackOffice,
} from './support/backOffice';
import { ProductionServer } from './support/productionServer';
import { createAttempt, getBundle, openTestsTab } from './support/study';
import { expect, test } from './support/test';

const server = new ProductionServer();

/** Production sends no CORS headers, because only the browser preview needs them. */
async function allowCrossOriginRequests(page: Page, serverUrl: string) {
  await page.route(`${serverUrl}/**`, async (route) => {
    const response = await route.fetch();
    const headers = { ...response.headers(), 'access-control-allow-origin': '*' };
    await route.fulfill({ response, headers });
  });
}

test.afterEach(async ({ page }) => {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await server.stop();
});

test('on an empty production server, an editor creates a school whose admin signs in', async ({
  page,
  t,
}) => {
  const password = crypto.randomUUID();
  const editor = { email: 'eva@example.com', password };
  await server.createEnvironment();
  await server.runCommand('migrate');
  await server.runCommand('create-editor', editor.email, '--name=Eva Ek', `--password=${password}`);
  await server.start();

  await openBackOffice(page, editor, server.url);
  await followLink(page, 'Schools');
  await followLink(page, 'New school');
  await fillFields(page, {
    Name: 'Älvdalens Körskola',
    Address: 'Dalgatan 1',
    Town: 'Älvdalen',
    Phone: '08-465 004 12',
    'E-mail': 'info@example.com',
  });
  await getButton(page, 'Save').click();
  await followLink(page, 'Älvdalens Körskola');
  await fillFields(page, { 'Admin’s e-mail': 'karin@example.com' });
  await getButton(page, 'Send invitation').click();
  const mail = await server.receiveMail();
  expect(mail.recipients).toEqual(['karin@example.com']);

  await allowCrossOriginRequests(page, server.url);
  await openApp(page, undefined, server.port);
  await getButton(page, t('invitation.link')).click();
  await fillFields(page, { [t('invitation.code')]: mail.body.match(/^[0-9A-Z]{10}/m)![0] });
  await getButton(page, 'Continue').click();
  await fillFields(page, { 'Full name': 'Karin Holm', Username: 'karin', Password: password });
  await getButton(page, t('invitation.accept')).click();

  await page.getByRole('tab', { name: 'School' }).click();
  await expect(getText(page, 'Älvdalens Körskola').first()).toBeVisible();
});

test('a corrected question and its recording reach the app', async ({
  page,
  api,
  openOtherDevice,
  t,
}) => {
  const student = await api.createStudent({ hasGrant: true });
  const { questions } = await getBundle(api, student);
  const question = questions.findLast(({ isFree }) => !isFree)!;
  await createAttempt(api, student, { type: 'retry', questions: [question], wrongCount: 1 });
  const phone = await openOtherDevice(student);
  await openTestsTab(phone, t);
  // Other tests share the course, and still recognise a question whose text only grows.
  const correctedText = `${question.text} Choose one answer.`;

  await openBackOffice(page, await getEditorCredentials(api));
  await page.goto(new URL(`questions/edit?pk=${question.id}`, page.url()).href);
  await fillFields(page, { 'Question (English)': correctedText });
  await page.getByLabel('Upload Recording (English)').setInputFiles(createRecording());
  await expect(page.locator('audio')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByText('was changed successfully')).toBeVisible();

  const bundleResponse = phone.waitForResponse(/\/content\/bundle/);
  await phone.reload();
  await (await bundleResponse).finished();
  await openTestsTab(phone, t);
  await getButton(phone, 'History').click();
  await getItem(phone, '0/1').click();
  await getButton(phone, /^Retry/).click();
  await expect(phone.getByRole('radio').first()).toBeVisible();
  await expect(getText(phone, correctedText)).toBeVisible();
  const audioResponse = phone.waitForResponse(/\.mp3$/);
  await getButton(phone, t('audio.play')).click();
  expect((await audioResponse).status()).toBe(200);
  await expect(getButton(phone, t('audio.stop'))).toBeVisible();
});
