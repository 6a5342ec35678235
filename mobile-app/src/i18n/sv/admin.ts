import type * as en from '../en';

export const admin: typeof en.admin = {
  schedule: 'Hela schemat',
  scheduleHint: 'Alla trafiklärares lektioner',
  notMember:
    'Trafikskolan är inte längre medlem och kan inte ta emot nya elever eller skapa koder.',
  validUntil: 'Gäller t.o.m. {{date}}',
  revoke: 'Återkalla',
  contact: {
    title: 'Kontaktuppgifter',
    name: 'Trafikskolans namn',
    address: 'Adress',
    town: 'Ort',
    phoneHint: 'Eleverna ringer hit vid sena avbokningar.',
  },
  links: {
    requests: 'Nya elever',
    hint: 'Godkänn förfrågningar',
    pendingCount_one: '{{count}} väntar på svar',
    pendingCount_other: '{{count}} väntar på svar',
    explanation: 'Godkända elever kan boka lektioner och chatta med era trafiklärare.',
    emptyTitle: 'Inga förfrågningar',
    emptyMessage: 'Du får en avisering när en elev väljer er trafikskola.',
    approve: 'Godkänn',
    approved: 'Nu kan {{name}} boka lektioner',
    reject: {
      action: 'Avböj',
      title: 'Avböja förfrågan?',
      message: 'Eleven får en avisering och kan välja en annan trafikskola.',
      done: 'Förfrågan från {{name}} är avböjd',
    },
    end: {
      action: 'Avsluta inskrivningen',
      title: 'Avsluta inskrivningen?',
      message:
        'Eleven får en avisering, kommande lektioner blir lediga och ni ser inte längre elevens uppgifter. Eleven behåller tillgången till kursen.',
      done: '{{name}} är inte längre elev hos er',
    },
  },
  staff: {
    count_one: '{{count}} person · bjud in fler',
    count_other: '{{count}} personer · bjud in fler',
    removal: {
      action: 'Ta bort från trafikskolan',
      title: 'Ta bort trafikläraren?',
      message:
        'Personen loggas ut direkt och förlorar åtkomsten till trafikskolan. Kommande tider ställs in och bokade elever får besked.',
      lessonCount_one:
        '{{count}} bokad lektion ställs in. Flytta den först till en annan trafiklärare om den ska bli av.',
      lessonCount_other:
        '{{count}} bokade lektioner ställs in. Flytta dem först till en annan trafiklärare om de ska bli av.',
      confirm: 'Ta bort',
      done: '{{name}} är borttagen',
    },
  },
  invitations: {
    title: 'Inbjudna',
    invite: 'Bjud in trafiklärare',
    heading: 'Vem ska börja hos er?',
    subtitle: 'Vi mejlar en kod som personen anger under ”Jag har en inbjudan” i appen.',
    role: 'Roll',
    roleHints: {
      instructor: 'Sköter sitt eget schema och ser trafikskolans elever.',
      schoolAdmin: 'Sköter även allas scheman, personal, nya elever och koder.',
    },
    send: 'Skicka inbjudan',
    sent: 'En inbjudan är på väg till {{email}}',
    resend: 'Skicka igen',
    resendMessage:
      '{{email}} har inte tackat ja än. Om du skickar igen slutar den gamla koden gälla.',
    revoke: 'Återkalla inbjudan',
    revokeTitle: 'Återkalla inbjudan?',
    revokeMessage: 'Koden som skickades till {{email}} slutar gälla.',
    revoked: 'Inbjudan är återkallad',
  },
  codes: {
    title: 'Åtkomstkoder',
    hint: 'Dela, återkalla och se vem som löst in',
    search: 'Sök kod, notering eller elev',
    status: 'Status',
    statuses: {
      unused: 'Oanvänd',
      redeemed: 'Inlöst',
      expired: 'Utgången',
      revoked: 'Återkallad',
    },
    empty: {
      title: 'Inga koder än',
      message: 'Skapa en kod till varje elev som köper kursen.',
    },
    noMatch: {
      title: 'Ingen kod hittades',
      message: 'Kontrollera stavningen eller välj Alla.',
    },
    generate: 'Skapa koder',
    codeCount: 'Antal koder',
    lastDay: 'Sista dag med tillgång',
    monthCount: '{{monthCount}} månader',
    buyerNote: 'Notering om köparen (valfritt)',
    buyerNoteHint: 'Bara trafikskolans administratörer ser den.',
    buyerNotePlaceholder: 'Namn, klass eller kvittonummer',
    submit_one: 'Skapa {{count}} kod',
    submit_other: 'Skapa {{count}} koder',
    batch: 'Omgång med koder',
    showBatch: 'Visa hela omgången',
    count_one: '{{count}} kod',
    count_other: '{{count}} koder',
    createdOn: 'Skapad {{date}}',
    redeemedOn: 'Löste in koden {{date}}.',
    share_one: 'Dela koden',
    share_other: 'Dela {{count}} oanvända koder',
    message_one:
      'Din åtkomstkod till Milstolpe från {{school}}:\n\n{{codes}}\n\n{{licence}}, gäller till och med {{date}}. Ange den under Profil i appen.',
    message_other:
      'Åtkomstkoder till Milstolpe från {{school}}:\n\n{{codes}}\n\n{{licence}}, gäller till och med {{date}}. Varje elev anger en kod under Profil i appen.',
    revoke: 'Återkalla koden',
    revokeTitle: 'Återkalla koden?',
    revokeMessage: 'Då kan ingen lösa in den. Det går inte att ångra.',
    revoked: 'Koden är återkallad',
    expired: 'Koden gick ut utan att användas',
  },
};
