import type * as en from '../en';

export const invitation: typeof en.invitation = {
  link: 'Jag har en inbjudan',
  title: 'Inbjudan',
  heading: 'Börja på din trafikskola',
  subtitle:
    'För trafiklärare och administratörer. Ange koden som trafikskolan har mejlat till dig.',
  code: 'Inbjudningskod',
  codeHint: 'Elever behöver ingen inbjudan.',
  newAccount: 'Skapa ditt konto för {{email}}.',
  existingAccount:
    'Ditt konto {{email}} blir ett personalkonto. Är du elev på en trafikskola lämnar du den.',
  nameHint: 'Eleverna ser det när de bokar.',
  usernameHint: 'Visas i forumet. Inga mellanslag.',
  accept: 'Tacka ja',
};
