import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as sv from './sv';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = {
  en: { translation: { ...en } },
  sv: { translation: { ...sv } satisfies typeof en },
};

/** Each language is named in itself. */
export const LOCALE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'sv', label: 'Svenska' },
] as const;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export function setLocale(locale: keyof typeof resources): void {
  void i18n.changeLanguage(locale);
}
