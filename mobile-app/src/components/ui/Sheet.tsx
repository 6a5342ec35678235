import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FullScreenModal } from './FullScreenModal';
import { Heading } from './Heading';
import { useTheme } from '../../context/ThemeContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import { motion, radii, sizes, spacing } from '../../theme';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  titleVariant?: 'title' | 'display';
  overline?: string;
  /** Actions that stay in view while long content scrolls. */
  footer?: ReactNode;
}

/** A bottom sheet on a phone and a centred dialog on a tablet. */
export function Sheet({
  isOpen,
  onClose,
  title,
  titleVariant,
  overline,
  footer,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();

  if (!isOpen) {
    return null;
  }
  return (
    <FullScreenModal label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.overlay,
          isTablet && styles.dialogOverlay,
          { backgroundColor: colors.background.scrim },
        ]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <Animated.View
          entering={(isTablet ? FadeIn : SlideInDown).duration(motion.normalMs)}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {
              backgroundColor: colors.background.card,
              borderColor: colors.border.divider,
              marginTop: insets.top + sizes.touchTarget,
            },
            isTablet ? styles.dialogPanel : { paddingBottom: insets.bottom },
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={false}
            contentContainerStyle={styles.content}
          >
            <Heading overline={overline} title={title} variant={titleVariant} />
            {children}
          </ScrollView>
          {footer ? (
            <View style={[styles.footer, { borderColor: colors.border.divider }]}>{footer}</View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  dialogOverlay: { justifyContent: 'center' },
  backdrop: { outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.overlayMaxWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  dialogPanel: {
    marginBottom: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  content: { padding: spacing.lg, paddingTop: spacing.xxl, gap: spacing.md },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.xs,
    borderTopWidth: 1,
  },
});
