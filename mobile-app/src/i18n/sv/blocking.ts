import type * as en from '../en';

export const blocking: typeof en.blocking = {
  title: 'Blockerade användare',
  block: 'Blockera {{name}}',
  hint: 'Döljer inlägg och stoppar utmaningar',
  confirmTitle: 'Blockera användaren?',
  confirmMessage:
    'Du och {{name}} ser inte varandras foruminlägg och kan inte utmana varandra. Ingen avisering skickas. Du kan ångra dig i din profil.',
  confirm: 'Blockera',
  blocked: '{{name}} är blockerad',
  since: 'Sedan {{date}}',
  unblock: 'Avblockera',
  unblockUser: 'Avblockera {{name}}',
  unblocked: '{{name}} är inte längre blockerad',
  explanation: 'Ni ser inte varandras foruminlägg och kan inte utmana varandra.',
  empty: {
    title: 'Ingen är blockerad',
    message: 'Om någon stör dig kan du blockera personen från ett inlägg eller en duell.',
  },
};
