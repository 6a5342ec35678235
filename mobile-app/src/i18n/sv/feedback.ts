import type * as en from '../en';

export const feedback: typeof en.feedback = {
  text: 'Hur gick det?',
  textPlaceholder: 'Skriv till eleven eller tryck på en mening nedan.',
  emptyError: 'Skriv några ord, bedöm ett körmoment eller välj ett fokus.',
  ratings: 'Bedöm det ni övade på',
  currentRating: 'Nu {{rating}}',
  chooseSteps: 'Välj körmoment',
  practisedSteps: 'Vad övade ni på?',
  nextPlan: 'Plan för nästa lektion',
  nextPlanPlaceholder: 'Till exempel stadstrafik i rusningstid',
  save: 'Spara omdömet',
  saved: 'Omdömet är sparat',
  sentences: {
    progress: 'Fina framsteg i dag.',
    calm: 'Lugn och säker körning.',
    observation: 'Lyft blicken och titta längre fram.',
    mirrors: 'Kom ihåg speglarna och döda vinkeln.',
    speed: 'Anpassa farten tidigare.',
    practice: 'Det här övar vi på igen.',
  },
  pending: {
    title: 'Omdömen att skriva',
    emptyTitle: 'Alla omdömen är skrivna',
    emptyMessage: 'Lektioner visas här när de är slut.',
  },
};
