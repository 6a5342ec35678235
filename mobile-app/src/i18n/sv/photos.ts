import type * as en from '../en';

export const photos: typeof en.photos = {
  attach: 'Bifoga ett foto',
  attached: 'Foto bifogat',
  uploading: 'Laddar upp fotot',
  remove: 'Ta bort fotot',
  from: 'Foto från {{name}}',
  openHint: 'Öppnar fotot i helskärm',
  pickFailed: 'Fotot kunde inte öppnas. Välj ett annat.',
  accessDenied: {
    title: 'Tillåt åtkomst till foton',
    message:
      'Milstolpe har inte åtkomst till dina foton. Ge appen åtkomst i Inställningar om du vill bifoga ett foto. Du kan fortfarande skicka text.',
    openSettings: 'Öppna Inställningar',
  },
};
