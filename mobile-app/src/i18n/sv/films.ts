import type * as en from '../en';

export const films: typeof en.films = {
  title: 'Filmer',
  film: 'Film',
  overline: 'Film · {{seconds}} s',
  summary: '{{seconds}} s · {{chapter}}',
  play: 'Spela filmen',
  pause: 'Pausa filmen',
  replay: 'Spela filmen igen',
  restart: 'Spela från början',
  mute: 'Stäng av rösten',
  unmute: 'Slå på rösten',
  progress: 'Så långt har filmen kommit',
  failed: 'Filmen kunde inte hämtas',
  continue: 'Fortsätt med',
  readChapter: 'Läs om det här i kapitlet',
  transcript: 'Det här sägs i filmen',
  empty: {
    title: 'Inga filmer att visa',
    message: 'Här samlas filmerna från de kapitel som du kan öppna.',
  },
};
