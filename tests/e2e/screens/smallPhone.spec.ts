import { API_URL } from '../support/addresses';
import { getButton, getHeading, getText, openApp, openTab } from '../support/app';
import { interceptNetwork } from '../support/network';
import { openAppOnTests } from '../support/study';
import { expect, test } from '../support/test';

// The screens with the least room for their action: on the smallest phone, under the retry banner.
test.use({ viewport: { width: 320, height: 640 }, locale: 'sv-SE' });

test('Home of a trial student', async ({ page, api, t, checkScreen }) => {
  const setNetworkMode = await interceptNetwork(page);
  await openApp(page, await api.createStudent());
  await expect(getButton(page, t('lessons.prompts.noSchool.action'))).toBeVisible();

  await setNetworkMode('offline');

  await expect(getText(page, t('common.noConnection'))).toBeVisible();
  await checkScreen('small-phone-home');
});

test('Tests before the history is restored', async ({ page, api, t, checkScreen }) => {
  await page.route(`${API_URL}/attempts*`, (route) => route.fulfill({ status: 503 }));
  const setNetworkMode = await interceptNetwork(page);
  await openAppOnTests(page, await api.createStudent({ hasGrant: true }), t);
  await expect(getText(page, t('tests.history.notRestored'))).toBeVisible();

  await setNetworkMode('offline');

  await expect(getText(page, t('common.noConnection'))).toBeVisible();
  await checkScreen('small-phone-tests');
});

test('a forum that fails to load', async ({ page, api, t, checkScreen }) => {
  const setNetworkMode = await interceptNetwork(page);
  await openApp(page, await api.createStudent());
  await openTab(page, t('common.tabs.Community'));

  await setNetworkMode('offline');
  await page.getByRole('radio', { name: t('common.categories.truck') }).click();

  await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
  await checkScreen('small-phone-forum');
});

test("an admin's schedule that fails to load", async ({ page, api, t, checkScreen }) => {
  const setNetworkMode = await interceptNetwork(page);
  await openApp(page, (await api.createSchool()).admin);
  await openTab(page, t('common.tabs.Schedule'));

  await setNetworkMode('offline');
  await getButton(page, t('schedule.week.previous')).click();

  await expect(getText(page, t('common.loadFailed'))).toBeVisible();
  await checkScreen('small-phone-schedule');
});
