import type * as en from '../en';

export const driving: typeof en.driving = {
  tabs: {
    Lessons: 'Lektioner',
    Skills: 'Moment',
    PrivateDriving: 'Privat',
    Checklist: 'Checklista',
  },
  school: {
    title: 'Din trafikskola',
    phone: 'Telefon',
    call: 'Ring {{phone}}',
    callFailed: 'Det går inte att ringa från den här enheten. Numret är {{phone}}.',
    mailFailed: 'Det går inte att mejla från den här enheten. Adressen är {{email}}.',
    openingHours: 'Öppettider',
    instructors: 'Trafiklärare',
    enrolment: 'Din inskrivning',
    change: 'Byt trafikskola',
    leave: {
      action: 'Lämna trafikskolan',
      title: 'Lämna trafikskolan?',
      message:
        'Dina kommande lektioner avbokas och trafikskolan ser inte längre hur det går för dig. Du behåller tillgången till kursen.',
      done: 'Du har lämnat {{school}}',
      refusedTitle: 'Ring trafikskolan först',
      refusedMessage:
        'Du har en lektion om mindre än 24 timmar. Avboka den genom att ringa {{phone}}. Sedan kan du lämna trafikskolan.',
    },
    withdraw: {
      action: 'Dra tillbaka förfrågan',
      title: 'Dra tillbaka förfrågan?',
      message: 'Du kan när som helst skicka en ny förfrågan hit eller till en annan trafikskola.',
      done: 'Din förfrågan till {{school}} är tillbakadragen',
    },
  },
};
