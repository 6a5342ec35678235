import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import type { Api } from './api';
import { getButton, getField } from './app';

interface Credentials {
  email: string;
  password: string;
}

export function getEditorCredentials(api: Api) {
  return api.get<Credentials>(null, '/fixtures/editor-credentials');
}

export async function openBackOffice(page: Page, editor: Credentials, serverUrl = API_URL) {
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto(`${serverUrl}/back-office`);
  await fillFields(page, { 'E-mail': editor.email, Password: editor.password });
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Sign out')).toBeVisible();
}

export async function followLink(page: Page, name: string) {
  await page.getByRole('link', { name, exact: true }).first().click();
  await page.waitForLoadState();
}

export async function fillFields(page: Page, valueByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valueByLabel)) {
    await getField(page, label).fill(value);
  }
}

/** Five seconds of silence as an MP3 file: 192 frames of 128 kbit/s at 44.1 kHz. */
export function createRecording() {
  const frame = Buffer.alloc(417);
  frame.writeUInt32BE(0xfffb90c0);
  const buffer = Buffer.concat(Array(192).fill(frame));
  return { name: 'question.mp3', mimeType: 'audio/mpeg', buffer };
}
