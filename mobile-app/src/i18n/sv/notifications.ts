import type * as en from '../en';

export const notifications: typeof en.notifications = {
  title: 'Aviseringar',
  channelName: 'Lektioner, meddelanden och dueller',
  unread: 'Ny',
  markAllRead: 'Markera alla som lästa',
  unknownActor: 'Någon',
  empty: {
    title: 'Inget nytt',
    message: 'Bokningar, omdömen och andra nyheter visas här.',
  },
  unknownKind: {
    title: 'Nytt i Milstolpe',
    body: 'Uppdatera appen för att se det.',
  },
  kinds: {
    link_requested: {
      title: 'Ny elevförfrågan',
      body: '{{name}} vill bli elev hos er.',
    },
    link_approved: {
      title: 'Du är godkänd',
      body: '{{school}} har godkänt dig. Nu kan du boka lektioner.',
    },
    link_rejected: {
      title: 'Förfrågan avböjd',
      body: '{{school}} avböjde din förfrågan. Du kan välja en annan trafikskola.',
    },
    link_ended: {
      title: 'Inte längre elev',
      body: 'Du är inte längre elev hos {{school}}.',
    },
    chat_message: {
      title: 'Nytt meddelande',
      body: '{{name}} har skickat ett meddelande.',
    },
    lesson_booked: {
      title: 'Lektion bokad',
      body: '{{name}} bokade en lektion {{start}}.',
    },
    lesson_cancelled: {
      title: 'Lektion avbokad',
      body: '{{name}} avbokade lektionen {{start}}.',
    },
    lesson_moved: {
      title: 'Lektion flyttad',
      body: 'Lektionen {{previousStart}} är flyttad till {{start}}.',
    },
    lesson_feedback: {
      title: 'Nytt omdöme',
      body: '{{name}} har skrivit om din lektion {{start}}.',
    },
    slot_opened: {
      title: 'En lektion blev ledig',
      body: 'Nu kan du boka {{start}}.',
    },
  },
};
