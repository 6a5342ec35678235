export const profile = {
  sections: {
    licence: 'Your licence',
    preferences: 'Preferences',
    account: 'Account',
  },
  category: 'Licence category',
  school: 'Traffic school',
  linkPending: 'Waiting',
  language: 'Language',
  appearance: 'Appearance',
  appearances: {
    dark: 'Dark',
    light: 'Light',
    system: 'System',
  },
  audioSpeed: 'Audio speed',
  edit: {
    title: 'Edit name and e-mail',
    passwordHint: 'Needed to change your e-mail address.',
  },
  changePassword: {
    title: 'Change password',
    notice: 'You will be signed out on your other devices.',
    done: 'Your password has been changed.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your details and downloads are removed from this device. Everything is back when you sign in again.',
  },
  about: {
    title: 'About Milstolpe',
    version: 'Version {{version}}',
    content: {
      title: 'Where the content comes from',
      text: 'The course that comes with Milstolpe is written by a language model and model-checked against Swedish statutes. No traffic instructor has reviewed it as delivered, and no authority endorses it. The publisher’s editors can correct and replace it. If a question looks wrong, report it from its explanation.',
    },
    privacy: {
      title: 'Your data',
      text: 'The app talks only to Milstolpe’s own server and has no advertising or tracking. Your school sees your progress while you are its student. Other users see only your username.',
    },
    credits: {
      title: 'Credits',
      text: 'Statutes: Sveriges riksdag.\nSign codes and names: Transportstyrelsen.\nTypeface: Barlow by Jeremy Tribby (SIL Open Font License).\nIcons and figures: Ionicons (MIT), Material Design Icons (Apache 2.0), Mapillary (MIT) and Temaki (CC0).',
    },
  },
};
