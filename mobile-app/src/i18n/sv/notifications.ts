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
      title: 'Förfrågan godkänd',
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
      title: 'En tid har blivit ledig',
      body: 'Nu kan du boka {{start}}.',
    },
    forum_reply: {
      title: 'Nytt svar',
      body: '{{name}} har svarat i en tråd där du har skrivit.',
    },
    post_hidden: {
      title: 'Ditt inlägg är dolt',
      body: 'Flera användare har anmält det. En moderator kommer att granska det.',
    },
    post_restored: {
      title: 'Ditt inlägg syns igen',
      body: 'En moderator har granskat och återställt det.',
    },
    post_removed: {
      title: 'Ditt inlägg är borttaget',
      body: 'En moderator bedömde att det inte hör hemma i forumet.',
    },
    forum_suspended: {
      title: 'Avstängd från forumet',
      body: 'Du kan läsa forumet men inte skriva i det.',
    },
    forum_reinstated: {
      title: 'Välkommen tillbaka till forumet',
      body: 'Du kan skriva inlägg igen.',
    },
    battle_invitation: {
      title: 'Du är utmanad',
      body: '{{name}} vill möta dig i en duell. Du har 24 timmar på dig.',
    },
    battle_accepted: {
      title: 'Duellen är igång',
      body: '{{name}} antog din utmaning.',
    },
    battle_declined: {
      title: 'Utmaningen avböjd',
      body: '{{name}} tackade nej till din utmaning.',
    },
    battle_finished: {
      title: 'Duellen är avgjord',
      body: 'Se hur det gick mot {{name}}.',
    },
    battle_expired: {
      title: 'Inget resultat',
      body: 'Duellen mot {{name}} slutade utan resultat.',
    },
  },
};
