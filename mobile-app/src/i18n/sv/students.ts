import type * as en from '../en';

export const students: typeof en.students = {
  search: 'Sök elev',
  filter: 'Visa',
  filters: {
    all: 'Alla',
    own: 'Mina elever',
    withoutBooking: 'Utan bokning',
  },
  showAll: 'Alla elever',
  open: 'Visa eleven',
  message: 'Skriv till eleven',
  noBooking: 'Ingen lektion bokad',
  noCategory: 'Ingen behörighet vald',
  noCategoryMessage: 'Framstegen visas när eleven har valt behörighet.',
  fullAccess: 'Full tillgång',
  trial: 'Provversion',
  checklist: 'Checklista',
  enrolment: 'Inskrivning',
  instructorRating: 'Trafiklärarens bedömning',
  assessmentHint:
    'Tryck på ett körmoment för att bedöma det. Eleven ser din bedömning bredvid sin egen.',
  selectTitle: 'Välj en elev',
  selectMessage: 'Här visas checklista, lektioner och resultat.',
  leftTitle: 'Inte längre er elev',
  leftMessage: 'Eleven har lämnat trafikskolan, så uppgifterna visas inte.',
  tabs: {
    StudentOverview: 'Översikt',
    StudentLessons: 'Lektioner',
    StudentAssessments: 'Moment',
    StudentTests: 'Prov',
    StudentPrivateDriving: 'Privat',
  },
  empty: {
    title: 'Inga elever än',
    message:
      'Elever väljer trafikskolan i appen och visas här när en administratör har godkänt dem.',
  },
  noMatch: {
    title: 'Ingen elev hittades',
    message: 'Kontrollera stavningen eller välj Alla.',
  },
  noLessons: {
    title: 'Inga lektioner än',
    message: 'Boka den första här nedanför.',
  },
  noPrivateDriving: {
    title: 'Ingen privat övningskörning',
    message: 'Här visas körpass som eleven planerar med sin handledare.',
  },
};
