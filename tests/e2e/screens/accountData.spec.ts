import { getButton, getField, getItem, getText, openApp, openTab } from '../support/app';
import { expect, test } from '../support/test';

test('export and deletion screens', async ({ page, api, t, checkScreen }) => {
  await openApp(page, await api.createStudent());
  await openTab(page, t('common.tabs.Profile'));
  await getItem(page, t('accountData.deletion.title')).scrollIntoViewIfNeeded();
  await checkScreen('account-data');

  await getItem(page, t('accountData.deletion.title')).click();
  await checkScreen('account-deletion');

  await getButton(page, t('accountData.deletion.action')).click();
  await getField(page, t('auth.fields.password')).fill('not the password');
  await getButton(page, t('accountData.deletion.confirm')).click();
  await expect(getText(page, t('errors.reasons.wrong_password'))).toBeVisible();
  await checkScreen('account-deletion-sheet');
});
