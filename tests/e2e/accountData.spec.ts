import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { getUnsentDataKey } from 'mobile-app/src/services/storage/storageKeys';

import {
  expectBanner,
  getButton,
  getField,
  getItem,
  getText,
  openApp,
  openTab,
} from './support/app';
import { createChatPartners, createMessages } from './support/chat';
import { loseNextResponse } from './support/network';
import { expect, test } from './support/test';

async function submitDeletion(page: Page, password: string) {
  await openTab(page, 'Profile');
  await getItem(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Delete permanently').click();
}

test('the export is a JSON file with the messages', async ({ page, api }) => {
  const { student, instructor } = await createChatPartners(api);
  await createMessages(api, student, instructor, ['Hej då!']);
  await openApp(page, student);
  await openTab(page, 'Profile');
  const download = page.waitForEvent('download');

  await getItem(page, 'Export my data').click();

  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    account: { email: student.email },
    records: { sentMessages: [{ text: 'Hej då!' }] },
  });
});

test('a wrong password keeps the account', async ({ page, api }) => {
  const student = await api.createStudent();
  await openApp(page, student);

  await submitDeletion(page, 'not the password');

  await expect(getText(page, 'Wrong password.')).toBeVisible();
  expect(await api.get(student, '/me')).toMatchObject({ id: student.id });
});

test('deletion leaves nothing about the student on the device', async ({ page, api }) => {
  const student = await api.createStudent();
  await openApp(page, student);
  const keptOnSignOutKey = getUnsentDataKey(student.id, 'example.v1');
  await page.evaluate((key) => localStorage.setItem(key, '{}'), keptOnSignOutKey);

  await submitDeletion(page, student.password);

  await expectBanner(page, 'Your account has been deleted.');
  const storedData = JSON.stringify(await page.context().storageState({ indexedDB: true }));
  const identifiers = [student.id, student.email, student.token];
  expect(identifiers.filter((identifier) => storedData.includes(identifier))).toEqual([]);
});

test('a deletion whose response is lost signs the student out', async ({ page, api }) => {
  const student = await api.createStudent();
  await openApp(page, student);
  await loseNextResponse(page, '/me');

  await submitDeletion(page, student.password);

  await expect(getText(page, 'You have been signed out.')).toBeVisible();
});

test('a deleted instructor can no longer sign in', async ({ page, api }) => {
  const { instructor } = await api.createSchool();
  const { email, password } = instructor;
  await openApp(page, instructor);

  await submitDeletion(page, password);

  await expect(getButton(page, 'Start for free')).toBeVisible();
  await expect(api.post(null, '/auth/signin', { email, password })).rejects.toThrow('401');
});
