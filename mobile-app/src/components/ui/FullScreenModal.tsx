import type { PropsWithChildren } from 'react';
import { Modal, type ModalProps } from 'react-native';

import { BannerHost } from './BannerHost';

interface FullScreenModalProps extends Pick<ModalProps, 'animationType'> {
  /** Read by screen readers. */
  label: string;
  onClose: () => void;
}

/** A transparent modal that extends under the system bars. */
export function FullScreenModal({
  label,
  animationType,
  onClose,
  children,
}: PropsWithChildren<FullScreenModalProps>) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      // The default on iOS is portrait only, which rotates a landscape screen.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      <BannerHost />
    </Modal>
  );
}
