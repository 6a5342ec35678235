import { AccessibilityInfo } from 'react-native';

import { createEmitter } from './createEmitter';

export interface Banner {
  tone: 'success' | 'info' | 'danger';
  message: string;
}

const banners = createEmitter<Banner>();

export const subscribeToBanners = banners.subscribe;

/** Shows a short message at the top of the screen and announces it to screen readers. */
export function showBanner(tone: Banner['tone'], message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  banners.emit({ tone, message });
}
