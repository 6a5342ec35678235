import {
  closeSheet,
  getButton,
  getField,
  getHeading,
  getItem,
  getText,
  openApp,
  openTab,
} from '../support/app';
import { interceptNetwork } from '../support/network';
import { expect, test } from '../support/test';

test('sign-in screens', async ({ page, t, checkScreen }) => {
  await openApp(page);
  await expect(getHeading(page, 'Milstolpe')).toBeVisible();
  await checkScreen('welcome');

  await getButton(page, t('auth.signIn.title')).click();
  await getField(page, t('auth.fields.email')).fill(
    `${crypto.randomUUID().slice(0, 8)}@example.com`,
  );
  await checkScreen('sign-in');

  await getButton(page, t('auth.forgotPassword.title')).click();
  await checkScreen('forgot-password');

  await getButton(page, t('auth.forgotPassword.submit')).click();
  await expect(getHeading(page, t('auth.resetPassword.heading'))).toBeVisible();
  await checkScreen('reset-password');
});

test('onboarding screens', async ({ page, t, checkScreen }) => {
  const username = `alva_${crypto.randomUUID().slice(0, 6)}`;
  await openApp(page);
  await getButton(page, t('auth.welcome.start')).click();
  await getField(page, t('auth.fields.name')).fill('Alva Lindqvist');
  await getField(page, t('auth.fields.username')).fill(username);
  await getButton(page, t('auth.signUp.submit')).click();
  await checkScreen('sign-up-errors');

  await getField(page, t('auth.fields.email')).fill(`${username}@example.com`);
  await getField(page, t('auth.fields.password')).fill('a long password');
  await getButton(page, t('auth.signUp.submit')).click();
  await expect(getHeading(page, t('auth.categoryPick.title'))).toBeVisible();
  await checkScreen('category-pick');

  await getButton(page, t('common.continue')).click();
  await expect(getHeading(page, t('auth.schoolPick.title'))).toBeVisible();
  await checkScreen('school-pick');

  await page.getByRole('searchbox').fill('zzz');
  await expect(getHeading(page, t('auth.schoolPick.empty.title'))).toBeVisible();
  await checkScreen('school-pick-empty');

  await page.getByRole('searchbox').fill('norrsken');
  await getItem(page, 'Norrsken Trafikskola').first().click();
  await checkScreen('school-request');
});

test('profile screens', async ({ page, api, t, checkScreen }) => {
  await openApp(page, await api.getSeededLogin('student'));
  await openTab(page, t('common.tabs.Profile'));
  await checkScreen('profile');

  await getItem(page, t('profile.appearance')).click();
  await checkScreen('profile-appearance');
  await closeSheet(page, t('common.close'));

  for (const [name, label] of [
    ['edit-account', t('profile.edit.title')],
    ['redeem-code', t('access.enterCode')],
    ['change-password', t('profile.changePassword.title')],
    ['about', t('profile.about.title')],
  ] as const) {
    await getItem(page, label).click();
    await checkScreen(name);
    await getButton(page, t('common.back')).click();
  }
});

test('an inbox with notifications', async ({ page, api, t, checkScreen }) => {
  await openApp(page, await api.getSeededLogin('student'));
  await getItem(page, t('notifications.title')).click();
  await expect(getHeading(page, t('notifications.title'))).toBeVisible();
  await checkScreen('inbox');
});

test('loading, error and offline states', async ({ page, api, t, checkScreen }) => {
  const setNetworkMode = await interceptNetwork(page);
  await openApp(page, await api.createStudent());
  await getButton(page, t('notifications.title')).click();
  await checkScreen('inbox-empty');
  await getButton(page, t('common.back')).click();
  await openTab(page, t('common.tabs.Profile'));

  await setNetworkMode('failing');
  await getItem(page, t('access.chooseSchool')).click();
  await checkScreen('school-pick-error');

  await setNetworkMode('offline');
  await getButton(page, t('common.retry')).last().click();
  await expect(getText(page, t('common.needsConnection'))).toBeVisible();
  await checkScreen('school-pick-offline');

  await setNetworkMode('slow');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await checkScreen('school-pick-loading', { isLoading: true });
});
