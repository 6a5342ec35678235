import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme';

/** The visual state of a choice. The surrounding control carries the role and `aria-checked`. */
export function CheckMark({ isChecked, tone = 'accent' }: { isChecked: boolean; tone?: Tone }) {
  const { colors } = useTheme();
  if (!isChecked) {
    return (
      <View style={[styles.circle, { borderWidth: 1.5, borderColor: colors.border.control }]} />
    );
  }
  return (
    <View style={[styles.circle, { backgroundColor: colors[tone].fill }]}>
      <Icon name="checkmark-sharp" size={16} onFill={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 22,
    height: 22,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
