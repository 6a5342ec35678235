import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme';

/** A position in a sequence, in a filled circle. */
export function NumberBadge({ value, tone }: { value: number; tone: Tone }) {
  const { fill, onFill } = useTheme().colors[tone];
  return (
    <View style={[styles.circle, { backgroundColor: fill }]}>
      <Text variant="bodyStrong" allowFontScaling={false} style={{ color: onFill }}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 26,
    height: 26,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
