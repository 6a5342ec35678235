import type * as en from '../en';

export const forum: typeof en.forum = {
  title: 'Forum',
  search: 'Sök i forumet',
  category: 'Behörighet',
  deletedUser: 'Raderad användare',
  instructorReplied: 'Svar från lärare',
  photo: 'Foto',
  noReplies: 'Inga svar än',
  replyCount_one: '{{count}} svar',
  replyCount_other: '{{count}} svar',
  empty: {
    title: 'Inga trådar än',
    message: 'Ställ den första frågan. Både elever och trafiklärare kan svara.',
  },
  noMatches: {
    title: 'Inga träffar',
    message: 'Prova andra ord, eller ställ din fråga i en ny tråd.',
  },
  noSelection: {
    title: 'Fråga och svara',
    message: 'Välj en tråd så visas den här.',
  },
  hidden: {
    tag: 'Dold',
    message: 'Flera användare har anmält inlägget. Bara du ser det tills det har granskats.',
  },
  thread: {
    title: 'Tråd',
    firstReply: 'Svaren visas här. De som har skrivit i tråden får en avisering.',
    unavailableTitle: 'Inte tillgänglig',
    unavailableMessage: 'Tråden har tagits bort eller dolts.',
  },
  reply: {
    label: 'Skriv ett svar',
    send: 'Skicka svaret',
  },
  newThread: {
    title: 'Ny tråd',
    subject: 'Rubrik',
    subjectPlaceholder: 'Vad gäller det?',
    body: 'Ditt inlägg',
    length: '{{characterCount}} av {{maxLength}} tecken',
    privacy:
      'Du skriver som {{username}}. Ta inte med riktiga namn, telefonnummer eller registreringsskyltar.',
    submit: 'Publicera',
  },
  actions: {
    open: 'Anmäl eller blockera {{name}}',
    title: 'Anmäl eller blockera',
  },
  report: {
    action: 'Anmäl inlägget',
    hint: 'Skickar det till en moderator',
    message: 'Vad är fel med det? Skribenten får inte veta vem som anmälde.',
    reason: 'Orsak',
    submit: 'Skicka anmälan',
    sent: 'Tack. En moderator kommer att titta på inlägget.',
    reasons: {
      spam: 'Spam eller reklam',
      abuse: 'Kränkningar, hot eller mobbning',
      privacy: 'Någons personuppgifter',
      misleading: 'Farliga råd eller fusk',
      other: 'Något annat',
    },
  },
  delete: {
    action: 'Ta bort ditt inlägg',
    threadTitle: 'Ta bort tråden?',
    threadMessage: 'Svaren tas också bort. Det går inte att ångra.',
    replyTitle: 'Ta bort ditt svar?',
    replyMessage: 'Det går inte att ångra.',
    done: 'Inlägget är borttaget',
  },
};
