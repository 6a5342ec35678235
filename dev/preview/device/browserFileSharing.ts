import type { FileSharing } from 'mobile-app/src/services/device';

/** Downloads the file. */
export const browserFileSharing: FileSharing = {
  async shareJsonFile(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },

  removeCopies: async () => undefined,
};
