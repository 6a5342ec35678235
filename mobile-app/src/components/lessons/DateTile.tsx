import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, spacing, type Tone } from '../../theme';
import { Text } from '../ui';

/** `date` is `YYYY-MM-DD`. */
export function DateTile({ date, tone }: { date: string; tone: Tone }) {
  const { colors } = useTheme();
  const { formatDate } = useFormatters();

  return (
    <View style={[styles.tile, { backgroundColor: colors[tone].tint }]}>
      <Text variant="tag" color={tone} maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'month')}
      </Text>
      <Text variant="smallNumber">{formatDate(date, 'day')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    minHeight: 54,
    padding: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
