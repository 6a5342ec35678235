import { openURL } from 'expo-linking';

import { i18n } from '../i18n';
import { showBanner } from './banners';

/** A tablet can lack a phone app, and any device a mail app. */
async function openContactLink(url: string, failureMessage: string): Promise<void> {
  try {
    await openURL(url);
  } catch {
    showBanner('danger', failureMessage);
  }
}

export function openPhoneCall(phone: string): Promise<void> {
  // The trunk prefix in "+46 (0)90" is not dialled after a country code.
  const digits = phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
  return openContactLink(`tel:${digits}`, i18n.t('driving.school.callFailed', { phone }));
}

export function openEmail(email: string): Promise<void> {
  const address = email.split('@').map(encodeURIComponent).join('@');
  return openContactLink(`mailto:${address}`, i18n.t('driving.school.mailFailed', { email }));
}
