import { API_URL } from '../support/addresses';
import { getButton, getItem, openTab } from '../support/app';
import {
  expectDownloadStatus,
  listStoredFiles,
  resumeMediaDownloads,
  serveSmallCourse,
  setAvailableBytes,
} from '../support/downloads';
import { interceptNetwork } from '../support/network';
import { expect } from '../support/test';
import { test } from '../support/theory';

test('a download that is interrupted', async ({ page, theory, t, checkScreen }) => {
  async function checkStatus(status: string, screenName: string) {
    await expectDownloadStatus(page, t, status);
    await checkScreen(screenName);
  }
  const setNetworkMode = await interceptNetwork(page);
  await theory.openAsNewStudent();
  await openTab(page, t('common.tabs.Profile'));
  await getItem(page, t('theory.downloads')).click();
  await checkStatus('downloading', 'downloads-running');

  await resumeMediaDownloads(page);
  await expect.poll(async () => (await listStoredFiles(page)).length).toBeGreaterThan(40);
  await setNetworkMode('offline');
  await checkStatus('offline', 'downloads-offline');

  await setNetworkMode('failing');
  await checkStatus('updateFailed', 'downloads-update-failed');

  await page.route(`${API_URL}/media/**`, (route) => route.fulfill({ status: 503 }));
  await setNetworkMode('online');
  await getButton(page, t('common.retry')).click();
  await checkStatus('downloadFailed', 'downloads-failed');

  await setAvailableBytes(page, 4_000_000);
  await getButton(page, t('common.retry')).click();
  await checkStatus('storageFull', 'downloads-storage-full');
});

test('a complete download and its films', async ({ page, theory, t, checkScreen }) => {
  const { title } = (await serveSmallCourse(page, theory.course)).films[0];
  await theory.openAsNewStudent();
  await resumeMediaDownloads(page);
  await getButton(page, t('theory.downloads')).click();
  await expectDownloadStatus(page, t, 'complete');
  await checkScreen('downloads-complete');

  const removeButton = getButton(page, t('downloads.films.actions.stored', { title }));
  await getButton(page, t('downloads.films.actions.remote', { title })).click();
  await expect(removeButton).toBeVisible();
  await removeButton.evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await checkScreen('downloads-films');

  await removeButton.click();
  await checkScreen('downloads-film-removal');
});

test('downloads before the course has arrived', async ({ page, theory, t, checkScreen }) => {
  const bundleRoute = new Promise((resolve) => page.route(`${API_URL}/content/bundle?*`, resolve));
  await theory.openAsNewStudent();
  await getButton(page, t('theory.downloads')).click();
  await checkScreen('downloads-loading', { isLoading: true });

  await (await bundleRoute).fulfill({ status: 503 });
  await checkScreen('downloads-error');
});
