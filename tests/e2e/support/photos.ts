import type { FileChooser, Locator, Page } from '@playwright/test';

const PHOTO_FILE = 'mobile-app/assets/icon.png';

export async function attachPhoto(
  attachButton: Locator,
  file: Parameters<FileChooser['setFiles']>[0] = PHOTO_FILE,
) {
  const fileChooser = attachButton.page().waitForEvent('filechooser');
  await attachButton.click();
  await (await fileChooser).setFiles(file);
}

export function attachCorruptPhoto(attachButton: Locator) {
  const buffer = Buffer.from('This is not a photo.');
  return attachPhoto(attachButton, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function denyPhotoAccess(page: Page) {
  await page.evaluate(() => localStorage.setItem('photoAccess', 'denied'));
}
