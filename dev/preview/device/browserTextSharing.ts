import { showBanner } from 'mobile-app/src/services/banners';
import type { TextSharing } from 'mobile-app/src/services/device';

/** Shows the text as a banner, since a desktop browser has no share sheet. */
export const browserTextSharing: TextSharing = {
  shareText: async (message) => showBanner('info', message),
};
