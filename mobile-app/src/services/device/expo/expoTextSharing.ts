import { Share } from 'react-native';

import type { TextSharing } from '..';

export const expoTextSharing: TextSharing = {
  async shareText(message) {
    await Share.share({ message });
  },
};
