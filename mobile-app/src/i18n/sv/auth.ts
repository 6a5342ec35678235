import type * as en from '../en';

export const auth: typeof en.auth = {
  onboardingStep: 'Steg {{stepNumber}} av {{stepCount}}',
  welcome: {
    tagline:
      'Teori, prov och körlektioner. Varje steg till körkortet, tillsammans med din trafikskola.',
    start: 'Börja gratis',
  },
  fields: {
    name: 'För- och efternamn',
    username: 'Användarnamn',
    usernameHint: 'Syns i forumet och i dueller. Inga mellanslag.',
    email: 'E-post',
    password: 'Lösenord',
    currentPassword: 'Nuvarande lösenord',
    newPassword: 'Nytt lösenord',
    passwordHint: 'Minst 8 tecken.',
  },
  signUp: {
    header: 'Nytt konto',
    title: 'Vem är du?',
    subtitle: 'Bara din trafikskola ser ditt namn.',
    submit: 'Skapa konto',
  },
  signIn: {
    title: 'Logga in',
    heading: 'Välkommen tillbaka',
    subtitle: 'För elever, trafiklärare och trafikskolor.',
  },
  forgotPassword: {
    title: 'Glömt lösenordet?',
    heading: 'Få en kod via e-post',
    subtitle: 'Med koden kan du välja ett nytt lösenord.',
    submit: 'Skicka kod',
  },
  resetPassword: {
    title: 'Återställ lösenord',
    heading: 'Kolla din e-post',
    subtitle: 'Om {{email}} har ett konto har vi skickat en sexsiffrig kod dit.',
    code: 'Kod',
    resend: 'Skicka en ny kod',
    resent: 'En ny kod är på väg.',
    submit: 'Spara och logga in',
  },
  categoryPick: {
    title: 'Vad ska du köra?',
    subtitle: 'Du kan ändra det senare i Profil.',
    minimumAge: 'Från {{age}} år',
  },
  schoolPick: {
    header: 'Välj trafikskola',
    title: 'Hitta din skola',
    subtitle: 'Där bokar du lektioner och köper kursen.',
    search: 'Sök på namn eller ort',
    skip: 'Hoppa över',
    current: 'Din skola',
    explanation:
      'När trafikskolan har godkänt dig kan du boka lektioner och chatta med lärarna. De ser din checklista, dina självskattningar, din privata övningskörning och dina provresultat.',
    leaveWarning:
      'Du lämnar {{school}} och dina kommande lektioner där avbokas. Du behåller tillgången till kursen.',
    confirm: 'Skicka förfrågan',
    requested: 'Din förfrågan har skickats till {{school}}.',
    empty: {
      title: 'Ingen skola hittades',
      message: 'Kontrollera stavningen eller sök på en ort nära dig.',
    },
  },
};
