import { expect, type Locator, type Page } from '@playwright/test';
import {
  INSTALLATION_KEY,
  SETTINGS_KEY,
  TOKEN_KEY,
} from 'mobile-app/src/services/storage/storageKeys';

import { API_PORT, getPreviewUrl } from './addresses';
import type { Login } from './api';

/** Opens the app in the browser's colour scheme, signed in if `login` is given. `page.reload()` restarts it. */
export async function openApp(page: Page, login?: Login, apiPort = API_PORT) {
  const storedItems = {
    // Read by `browserFileStorage`. `resumeMediaDownloads` removes it.
    mediaDownloads: 'paused',
    [SETTINGS_KEY]: JSON.stringify({ appearance: 'system' }),
    ...(login && { [INSTALLATION_KEY]: new Date().toISOString(), [TOKEN_KEY]: login.token }),
  };
  await page.addInitScript((items) => {
    if (localStorage.length === 0) {
      Object.assign(localStorage, items);
    }
  }, storedItems);
  await page.goto(getPreviewUrl(apiPort));
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** A list item or card, whose accessible name has more than `text`. */
export function getItem(scope: Page | Locator, text: string) {
  return scope.getByRole('button', { name: text });
}

export function getField(scope: Page | Locator, label: string) {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export function getHeading(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('heading', { name, exact: true });
}

/** Text on the current screen. Covered screens and other tabs stay in the document. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'));
}

export function getSheet(page: Page) {
  return page.getByRole('dialog');
}

/** Presses a corner of the sheet's backdrop, since the panel may cover its centre. */
export async function closeSheet(page: Page, closeLabel: string) {
  await getButton(getSheet(page), closeLabel).click({ position: { x: 4, y: 4 } });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function expectBanner(page: Page, message: string | RegExp) {
  await expect(page.getByRole('alert').filter({ hasText: message }).last()).toBeVisible();
}
