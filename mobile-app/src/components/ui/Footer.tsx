import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { contentStyles } from './contentStyles';
import { Column } from './Layout';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../theme';

interface FooterProps {
  /** False lets the keyboard cover an action that is unrelated to the focused field. */
  avoidsKeyboard?: boolean;
}

/** Keeps a screen's primary action in reach: below the body and above the keyboard. */
export function Footer({ avoidsKeyboard = true, children }: PropsWithChildren<FooterProps>) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();

  return (
    <KeyboardStickyView
      enabled={avoidsKeyboard}
      offset={{ opened: bottomInset }}
      style={[
        styles.footer,
        {
          backgroundColor: colors.background.card,
          borderColor: colors.border.divider,
          paddingBottom: bottomInset,
        },
      ]}
    >
      <Column gap="sm" style={[contentStyles.column, styles.content]}>
        {children}
      </Column>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
