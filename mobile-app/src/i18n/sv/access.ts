import type * as en from '../en';

export const access: typeof en.access = {
  trial: 'Gratis provversion',
  expired: 'Din åtkomstkod har gått ut',
  trialMessage: 'Lås upp hela kursen med en kod från din trafikskola.',
  validUntil: 'Full tillgång till och med {{date}}',
  unlockTitle: 'Lås upp via din trafikskola',
  unlockMessage: 'Din trafikskola ger dig en kod som öppnar alla kapitel och slutprovet.',
  enterCode: 'Ange åtkomstkod',
  chooseSchool: 'Välj trafikskola',
  contactSchool: 'Kontakta din trafikskola',
  benefits: {
    chapters: 'Alla kapitel, filmer och övningar',
    questions: 'Alla frågor, med förklaringar',
    tests: 'Slutprov och egna prov',
  },
  redeem: {
    title: 'Full tillgång',
    heading: 'Lås upp hela kursen',
    subtitle: 'Koden köper du hos din trafikskola.',
    code: 'Åtkomstkod',
    codeHint: '10 bokstäver och siffror. Mellanslag och bindestreck spelar ingen roll.',
    submit: 'Lås upp',
    unknownCode: 'Vi hittar inte koden. Kontrollera varje tecken.',
    otherCategory: 'Koden gäller {{category}}. Byt behörighet i Profil och ange den igen.',
    successTitle: 'Allt är upplåst',
    successMessage: 'Du har hela kursen till och med {{date}}. Lycka till!',
  },
};
