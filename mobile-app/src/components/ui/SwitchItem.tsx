import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListItem } from './ListItem';
import { useTheme } from '../../context/ThemeContext';
import { playSelectionHaptic } from '../../services/haptics';

interface SwitchItemProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A list item that is a switch as a whole, so that the touch target is the full row. */
export function SwitchItem({ isOn, onChange, isDisabled, ...itemProps }: SwitchItemProps) {
  const { colors } = useTheme();
  const { fill, onFill } = isOn ? colors.accent : colors.neutral;

  function handlePress(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <ListItem
      {...itemProps}
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={handlePress}
      trailing={
        <View style={[styles.track, { backgroundColor: fill }, isOn && styles.trackOn]}>
          <View style={[styles.thumb, { backgroundColor: onFill }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 4, borderRadius: 14 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
