import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useIsNarrowPhone } from '../../hooks/useIsNarrowPhone';
import { playSelectionHaptic } from '../../services/haptics';
import { radii, spacing } from '../../theme';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, role = 'radio' }: ChipProps) {
  const { colors } = useTheme();
  const paddingHorizontal = useIsNarrowPhone() ? spacing.sm : spacing.md;
  const selectedStyle = { backgroundColor: colors.accent.tint, borderColor: colors.accent.stroke };

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[
        styles.chip,
        { paddingHorizontal },
        isSelected ? selectedStyle : { borderColor: colors.border.control },
      ]}
    >
      {role === 'checkbox' && isSelected && <Icon name="checkmark" size={16} color="accent" />}
      <Text variant="chip" color={isSelected ? 'accent' : 'secondary'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    borderRadius: radii.chip,
    borderWidth: 1,
  },
});
