import type { PhotoPicker } from 'mobile-app/src/services/device';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** A file dialog. Set `localStorage.photoAccess = 'denied'` to act as a phone that denies access. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    if (localStorage.getItem('photoAccess') === 'denied') {
      return 'denied';
    }
    const file = await chooseFile();
    return file
      ? { uri: URL.createObjectURL(file), byteSize: file.size, formPart: file }
      : 'cancelled';
  },

  openSettings: async () => localStorage.removeItem('photoAccess'),

  removeCopies: async () => undefined,
};
