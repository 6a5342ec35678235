import type { Page } from '@playwright/test';

import type { Api } from './api';
import { getButton, getField, getHeading } from './app';
import { expect } from './test';

/** Starts on Welcome, requests a code for `email`, and fills the form without submitting it. */
export async function fillPasswordResetForm(page: Page, api: Api, email: string) {
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Forgot your password?').click();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send code').click();
  await expect(getHeading(page, 'Check your e-mail')).toBeVisible();
  const [mail] = await api.listMail(email);
  await getField(page, 'Code').fill(mail.body.match(/\b\d{6}\b/)![0]);
  await getField(page, 'New password').fill('another password');
}

export async function submitInvitationCode(page: Page, code: string) {
  await getButton(page, 'I have an invitation').click();
  await getField(page, 'Invitation code').fill(code);
  await getButton(page, 'Continue').click();
}
