import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';

const MAX_SHOWN_COUNT = 99;

/** An unread count. Renders nothing for 0. */
export function CountBadge({ count }: { count: number }) {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors.accent.fill }]}>
      <Text variant="tag" maxFontSizeMultiplier={1.2} style={{ color: colors.accent.onFill }}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    borderRadius: 10,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
