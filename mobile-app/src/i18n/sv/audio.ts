import type * as en from '../en';

export const audio: typeof en.audio = {
  play: 'Läs upp',
  stop: 'Sluta läsa upp',
  failed: 'Texten kunde inte läsas upp. Försök igen.',
  missingVoice: {
    sv: 'Telefonen saknar en svensk röst. Lägg till en i Inställningar, under Hjälpmedel eller Tillgänglighet.',
    en: 'Telefonen saknar en engelsk röst. Lägg till en i Inställningar, under Hjälpmedel eller Tillgänglighet.',
  },
};
