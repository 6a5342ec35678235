import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';

export const contentStyles = StyleSheet.create({
  /** Centres content at a readable width on a tablet. */
  column: { width: '100%', maxWidth: sizes.contentMaxWidth + 2 * spacing.lg, alignSelf: 'center' },
  wideColumn: { maxWidth: sizes.wideContentMaxWidth },
  padded: { padding: spacing.lg, gap: spacing.md },
});
