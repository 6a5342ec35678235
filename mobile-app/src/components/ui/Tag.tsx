import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing, type Tone } from '../../theme';

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[tone].tint }]}>
      <Text variant="tag" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
});
