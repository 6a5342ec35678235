import type * as en from '../en';

export const home: typeof en.home = {
  greeting: 'Hej, {{name}}',
  metrics: { chapters: 'Kapitel', lessons: 'Lektioner', private: 'Privat', booked: 'Bokade' },
  countdown: {
    now: 'Pågår',
    minutes: 'Om {{minutes}} min',
    days: 'Om {{days}} dagar',
  },
  lessonsFailed: 'Dina lektioner gick inte att hämta',
  nextStep: 'Nästa steg: {{title}}',
  ownStep: 'Bocka av det när du är klar',
  checklistHint: 'Alla steg till körkortet',
};
