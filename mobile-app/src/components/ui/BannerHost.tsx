import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from './Icon';
import { useTheme } from '../../context/ThemeContext';
import { type Banner, subscribeToBanners } from '../../services/banners';
import { radii, sizes, spacing, typography } from '../../theme';

const PRESENTATION_BY_TONE: Record<Banner['tone'], { icon: IconName; durationMs: number }> = {
  success: { icon: 'checkmark-circle', durationMs: 2500 },
  info: { icon: 'information-circle', durationMs: 4000 },
  danger: { icon: 'alert-circle', durationMs: 6000 },
};

/** Shows the messages of `showBanner`. A modal covers the root's host, so each modal has its own. */
export function BannerHost() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const flashMessage = useRef<FlashMessage>(null);
  const { width } = useWindowDimensions();
  const sideMargin = Math.max(spacing.md, (width - sizes.overlayMaxWidth) / 2);

  useEffect(
    () =>
      subscribeToBanners(({ tone, message }) => {
        const { icon, durationMs } = PRESENTATION_BY_TONE[tone];
        flashMessage.current?.showMessage({
          message,
          duration: durationMs,
          backgroundColor: colors[tone].fill,
          color: colors[tone].onFill,
          icon: () => <Icon name={icon} onFill={tone} />,
        });
      }),
    [colors],
  );

  return (
    <FlashMessage
      ref={flashMessage}
      canRegisterAsDefault={false}
      floating
      position="top"
      statusBarHeight={insets.top}
      style={[styles.banner, { marginLeft: sideMargin, marginRight: sideMargin }]}
      titleStyle={styles.message}
      titleProps={{ role: 'alert' }}
    />
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.sm, borderRadius: radii.card },
  message: { ...typography.bodyStrong, paddingRight: spacing.section },
});
