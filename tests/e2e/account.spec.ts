import type { Page } from '@playwright/test';

import { fillPasswordResetForm } from './support/account';
import { API_URL } from './support/addresses';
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
import { expect, test } from './support/test';

async function submitSignUp(page: Page, email = `${crypto.randomUUID()}@example.com`) {
  await getButton(page, 'Start for free').click();
  await getField(page, 'Full name').fill('Nora Ahl');
  await getField(page, 'Username').fill(`nora_${crypto.randomUUID().slice(0, 8)}`);
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill('a long password');
  await getButton(page, 'Create account').click();
}

async function submitSignIn(page: Page, email: string, password: string) {
  await getButton(page, 'Sign in').click();
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

test('acceptance 1: a new moped student without a school sees 0 % and the trial banner', async ({
  page,
}) => {
  await openApp(page);

  await submitSignUp(page);
  await page.getByRole('radio', { name: 'Moped' }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Skip for now').click();

  await expect(getText(page, 'Moped · Licence AM')).toBeVisible();
  await expect(getText(page, /^0\s%$/)).toBeVisible();
  await expect(getItem(page, 'Free trial')).toBeVisible();
});

test('choosing a school creates a pending link', async ({ page, api }) => {
  const { school } = await api.createSchool();
  await openApp(page, await api.createStudent());
  await openTab(page, 'Profile');

  await getItem(page, 'Choose a school').click();
  await page.getByRole('searchbox').fill(school.name);
  await getItem(page, school.name).click();
  await getButton(page, 'Ask to join').click();

  await expect(getItem(page, `Traffic school ${school.name}`)).toContainText('Waiting');
});

test('sign-up shows a taken e-mail address beside its field', async ({ page, api }) => {
  const student = await api.createStudent();
  await openApp(page);

  await submitSignUp(page, student.email);

  await expect(getText(page, 'There is already an account')).toBeVisible();
  await expect(getField(page, 'E-mail')).toBeFocused();
});

test('sign-in ignores the case of the e-mail address and spaces around it', async ({
  page,
  api,
}) => {
  const student = await api.createStudent({ displayName: 'Nora Ahl' });
  await openApp(page);

  await submitSignIn(page, ` ${student.email.toUpperCase()} `, student.password);

  await expect(getHeading(page, 'Hi, Nora')).toBeVisible();
});

test('sign-in with a wrong password explains the refusal', async ({ page, api }) => {
  const student = await api.createStudent();
  await openApp(page);

  await submitSignIn(page, student.email, 'not the password');

  await expect(getText(page, 'Wrong e-mail address or password.')).toBeVisible();
});

test('an e-mailed code resets the password and signs in', async ({ page, api }) => {
  const student = await api.createStudent({ displayName: 'Nora Ahl' });
  await openApp(page);

  await fillPasswordResetForm(page, api, student.email);
  await getButton(page, 'Save and sign in').click();

  await expect(getHeading(page, 'Hi, Nora')).toBeVisible();
});

test('changing the password returns other devices to Sign-in', async ({
  page,
  api,
  openOtherDevice,
}) => {
  const student = await api.createStudent({ displayName: 'Nora Ahl' });
  const otherPage = await openOtherDevice();
  await submitSignIn(otherPage, student.email, student.password);
  await expect(getHeading(otherPage, 'Hi, Nora')).toBeVisible();
  await openApp(page, student);
  await openTab(page, 'Profile');

  await getItem(page, 'Change password').click();
  await getField(page, 'Current password').fill(student.password);
  await getField(page, 'New password').fill('another password');
  await getButton(page, 'Save').click();

  await expect(getText(otherPage, 'You have been signed out.')).toBeVisible();
});

test('sign-out revokes the token', async ({ page, api, request }) => {
  const student = await api.createStudent();
  await openApp(page, student);
  await openTab(page, 'Profile');

  await getItem(page, 'Sign out').click();
  await getButton(getSheet(page), 'Sign out').click();

  await expect(getButton(page, 'Start for free')).toBeVisible();
  const headers = { Authorization: `Bearer ${student.token}` };
  await expect
    .poll(async () => (await request.get(`${API_URL}/me`, { headers })).status())
    .toBe(401);
});

test('an edited name shows in Profile', async ({ page, api }) => {
  await openApp(page, await api.createStudent());
  await openTab(page, 'Profile');

  await getButton(page, 'Edit name and e-mail').click();
  await getField(page, 'Full name').fill('Åsa <b>Öberg</b>');
  await getButton(page, 'Save').click();

  await expectBanner(page, 'Saved');
  await expect(getText(page, 'Åsa <b>Öberg</b>')).toBeVisible();
});

test('leaving a form with unsaved input asks first', async ({ page, api }) => {
  await openApp(page, await api.createStudent());
  await openTab(page, 'Profile');
  await getButton(page, 'Edit name and e-mail').click();
  await getField(page, 'Full name').fill('Unsaved Name');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Full name')).toHaveValue('Unsaved Name');
});

test('the chosen language survives a restart', async ({ page }) => {
  await openApp(page);

  await page.getByRole('radio', { name: 'Svenska' }).click();
  await page.reload();

  await expect(getButton(page, 'Börja gratis')).toBeVisible();
});
