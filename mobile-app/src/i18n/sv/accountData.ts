import type * as en from '../en';

export const accountData: typeof en.accountData = {
  title: 'Dina uppgifter',
  export: {
    title: 'Exportera mina uppgifter',
    description: 'En JSON-fil att spara eller dela',
    pending: 'Hämtar dina uppgifter',
  },
  deletion: {
    title: 'Radera konto',
    warning: 'Ett raderat konto går inte att återställa.',
    keepCopy: 'Spara en kopia först',
    action: 'Radera mitt konto',
    confirmTitle: 'Radera ditt konto?',
    confirmMessage: 'Ange ditt lösenord för att radera {{email}}.',
    confirm: 'Radera permanent',
    dismiss: 'Behåll mitt konto',
    done: 'Ditt konto är raderat.',
  },
  consequences: {
    progress: {
      title: 'Dina framsteg raderas',
      detail: 'Resultat, checklista, omdömen och privat övningskörning. Pågående dueller avslutas.',
    },
    bookings: {
      title: 'Bokade lektioner avbokas',
      detail: 'Din trafiklärare får besked. Ring skolan om du har en lektion inom 24 timmar.',
    },
    access: {
      title: 'Tillgången till kursen upphör',
      detail: 'En använd åtkomstkod fungerar inte på ett nytt konto.',
    },
    schedule: {
      title: 'Ditt schema töms',
      detail: 'Bokade elever får besked. De behåller omdömena som du har skrivit.',
    },
    school: {
      title: 'Trafikskolan finns kvar',
      detail: 'Är du skolans enda administratör bör du först bjuda in en till.',
    },
    messages: {
      title: 'Chattar och foton raderas',
      detail: 'Konversationerna försvinner även för dem du har skrivit med.',
    },
    forum: {
      title: 'Foruminlägg blir anonyma',
      detail: 'Texten finns kvar, utan ditt användarnamn och dina foton.',
    },
  },
};
