import type { Locator, Page } from '@playwright/test';
import type { AccessCodePage } from 'mobile-app/src/services/api/generated';

import { fillPasswordResetForm, submitInvitationCode } from './support/account';
import {
  expectBanner,
  getButton,
  getField,
  getHeading,
  getItem,
  getSheet,
  openApp,
  openTab,
} from './support/app';
import { createOpenSlot, createSchoolWithStudent } from './support/lessons';
import { loseNextResponse } from './support/network';
import {
  createAccessCodes,
  getNextMondayStart,
  openSchoolSection,
  readInvitationCode,
  selectNextMonday,
} from './support/staff';
import { expect, test } from './support/test';

/** Presses `button`, loses the response from `pathname`, and presses the button again. */
async function submitTwice(page: Page, pathname: string, button: Locator) {
  await loseNextResponse(page, pathname);
  await button.click();
  await expectBanner(page, 'Check your network');
  await button.click();
}

test('a repeated batch of codes is generated once', async ({ page, api }) => {
  const { admin } = await api.createSchool();
  await openSchoolSection(page, admin, 'Generate codes');

  await submitTwice(page, '/grants', getButton(page, 'Generate 1 code'));

  await expect(getButton(page, 'Share the code')).toBeVisible();
  expect((await api.get<AccessCodePage>(admin, '/grants')).items).toHaveLength(1);
});

test('a repeated redemption unlocks the course', async ({ page, api }) => {
  const { admin, student } = await createSchoolWithStudent(api);
  const [code] = await createAccessCodes(api, admin, 1);
  await openApp(page, student);
  await getItem(page, 'Free trial').click();
  await getField(page, 'Access code').fill(code);

  await submitTwice(page, '/grants/redeem', getButton(page, 'Unlock'));

  await expect(getButton(page, 'Continue')).toBeVisible();
});

test('a repeated new slot does not overlap itself', async ({ page, api }) => {
  await openApp(page, (await api.createSchool()).instructor);
  await openTab(page, 'Schedule');
  await selectNextMonday(page);
  await getButton(page, 'New slot').click();
  await getField(page, 'Meeting place').fill('The station');

  await submitTwice(page, '/slot-series', getButton(page, 'Create slot'));

  await expect(getItem(page, 'Open slot')).toHaveCount(1);
});

test('a repeated deletion of a slot succeeds', async ({ page, api }) => {
  const { instructor } = await api.createSchool();
  const slot = await createOpenSlot(api, instructor, getNextMondayStart());
  await openApp(page, instructor);
  await openTab(page, 'Schedule');
  await selectNextMonday(page);
  await getItem(page, '10:00').click();
  await getItem(page, 'Delete slot').click();

  await submitTwice(page, `/slots/${slot.id}`, getButton(getSheet(page), 'Delete slot'));

  await expect(getHeading(page, 'Nothing scheduled')).toBeVisible();
});

test('a repeated sign-up signs in', async ({ page }) => {
  const username = crypto.randomUUID().slice(0, 8);
  await openApp(page);
  await getButton(page, 'Start for free').click();
  await getField(page, 'Full name').fill('Nora Ahl');
  await getField(page, 'Username').fill(username);
  await getField(page, 'E-mail').fill(`${username}@example.com`);
  await getField(page, 'Password').fill('a long password');

  await submitTwice(page, '/auth/signup', getButton(page, 'Create account'));

  await expect(page.getByRole('radio', { name: 'Moped' })).toBeVisible();
});

test('a repeated password reset signs in', async ({ page, api }) => {
  const student = await api.createStudent({ displayName: 'Nora Ahl' });
  await openApp(page);
  await fillPasswordResetForm(page, api, student.email);

  await submitTwice(page, '/auth/password-reset/confirm', getButton(page, 'Save and sign in'));

  await expect(getHeading(page, 'Hi, Nora')).toBeVisible();
});

test('a repeated password change succeeds', async ({ page, api, t }) => {
  const student = await api.createStudent();
  await openApp(page, student);
  await openTab(page, 'Profile');
  await getItem(page, 'Change password').click();
  await getField(page, 'Current password').fill(student.password);
  await getField(page, 'New password').fill('another password');

  await submitTwice(page, '/auth/password', getButton(page, 'Save'));

  await expectBanner(page, t('profile.changePassword.done'));
});

test('a repeated acceptance of an invitation signs in', async ({ page, api }) => {
  const { admin } = await api.createSchool();
  const { email, password } = await api.createStudent();
  await api.post(admin, '/invitations', { email });
  await openApp(page);
  await submitInvitationCode(page, await readInvitationCode(api, email));
  await getField(page, 'Current password').fill(password);

  await submitTwice(page, '/invitations/accept', getButton(page, 'Accept invitation'));

  await expect(getHeading(page, 'Today')).toBeVisible();
});
