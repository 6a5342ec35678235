import type * as en from '../en';

export const profile: typeof en.profile = {
  sections: {
    licence: 'Ditt körkort',
    preferences: 'Inställningar',
    account: 'Konto',
  },
  category: 'Behörighet',
  school: 'Trafikskola',
  linkPending: 'Väntar',
  language: 'Språk',
  appearance: 'Utseende',
  appearances: {
    dark: 'Mörkt',
    light: 'Ljust',
    system: 'Som telefonen',
  },
  audioSpeed: 'Uppläsningshastighet',
  edit: {
    title: 'Ändra namn och e-post',
    passwordHint: 'Behövs för att byta e-postadress.',
  },
  changePassword: {
    title: 'Byt lösenord',
    notice: 'Du loggas ut på dina andra enheter.',
    done: 'Ditt lösenord har ändrats.',
  },
  signOut: {
    action: 'Logga ut',
    title: 'Logga ut?',
    message:
      'Dina uppgifter och nedladdningar tas bort från den här enheten. Allt kommer tillbaka när du loggar in igen.',
  },
  about: {
    title: 'Om Milstolpe',
    version: 'Version {{version}}',
    content: {
      title: 'Varifrån innehållet kommer',
      text: 'Kursen som följer med Milstolpe är skriven av en språkmodell och modellkontrollerad mot svenska författningar. Ingen trafiklärare har granskat den i levererat skick och ingen myndighet står bakom den. Utgivarens redaktörer kan rätta och ersätta den. Om en fråga verkar fel kan du rapportera den från förklaringen.',
    },
    privacy: {
      title: 'Dina uppgifter',
      text: 'Appen kommunicerar bara med Milstolpes egen server och har varken reklam eller spårning. Din trafikskola ser dina framsteg så länge du är elev där. Andra användare ser bara ditt användarnamn.',
    },
    credits: {
      title: 'Källor och licenser',
      text: 'Författningar: Sveriges riksdag.\nVägmärkenas koder och namn: Transportstyrelsen.\nTypsnitt: Barlow av Jeremy Tribby (SIL Open Font License).\nIkoner och figurer: Ionicons (MIT), Material Design Icons (Apache 2.0), Mapillary (MIT) och Temaki (CC0).',
    },
  },
};
