import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { contentStyles } from './contentStyles';
import { useRefreshControl } from './useRefreshControl';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../theme';

/** Room between the keyboard and the focused input, for the footer and the field's error. */
const KEYBOARD_OFFSET = 140;

interface ScrollContentProps {
  ref?: Ref<ScrollView>;
  onRefresh?: () => Promise<unknown>;
  /** For a layout of two columns on a tablet. */
  isWide?: boolean;
}

/** The scrolling body of a screen, with gutters and a gap between its children. */
export function ScrollContent({
  ref,
  onRefresh,
  isWide,
  children,
}: PropsWithChildren<ScrollContentProps>) {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + spacing.lg;

  return (
    <ScrollView
      ref={ref}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[
        contentStyles.column,
        isWide && contentStyles.wideColumn,
        contentStyles.padded,
        styles.content,
        { paddingBottom },
      ]}
    >
      {children}
    </ScrollView>
  );
}

/** The scrolling body of a form above a `Footer`. Keeps the focused field above the keyboard. */
export function FormContent({ children }: PropsWithChildren) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[contentStyles.column, contentStyles.padded, styles.formContent]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1 },
  formContent: { gap: spacing.xl },
});
