import type * as en from '../en';

export const chat: typeof en.chat = {
  title: 'Meddelanden',
  tab: 'Chattar',
  message: 'Meddelande',
  writeMessage: 'Skriv ett meddelande',
  send: 'Skicka',
  sending: 'Skickar',
  notSent: 'Inte skickat',
  sendAgain: 'Skicka igen',
  sentAt: 'Skickat {{time}}',
  receivedAt: 'Från {{name}} {{time}}',
  throttled: 'Du har skickat mycket på kort tid. Vänta en stund och försök igen.',
  photo: 'Foto',
  ownPreview: 'Du: {{text}}',
  unreadCount_one: '{{count}} oläst meddelande',
  unreadCount_other: '{{count}} olästa meddelanden',
  showOlder: 'Äldre meddelanden',
  findStudent: 'Sök elev',
  readOnly: {
    tag: 'Avslutad',
    message: 'Ni hör inte längre till samma trafikskola, så konversationen går bara att läsa.',
  },
  noMessages: {
    title: 'Säg hej',
    message: 'Bara du och {{name}} kan se meddelanden och foton som ni skickar här.',
  },
  noConversations: {
    title: 'Inga meddelanden än',
    message: 'Frågor från dina elever visas här. Sök efter en elev för att skriva först.',
  },
  noStudents: {
    title: 'Ingen elev hittades',
    message: 'Kontrollera stavningen. Du kan skriva till elever som skolan har godkänt.',
  },
  noInstructors: {
    title: 'Fråga din trafiklärare',
    noSchool: 'Välj en trafikskola, så kan du skicka frågor och foton till trafiklärarna där.',
    pending: 'Du kan skriva till trafiklärarna så snart {{school}} har godkänt dig.',
    active: '{{school}} har inga trafiklärare i appen än. Ring skolan så länge.',
    chooseSchool: 'Välj trafikskola',
  },
  noSelection: {
    title: 'Välj en konversation',
    message: 'Välj ett namn i listan för att läsa och skriva meddelanden.',
  },
  unavailable: {
    title: 'Inte tillgänglig',
    message: 'Personen har lämnat trafikskolan eller raderat sitt konto.',
  },
};
