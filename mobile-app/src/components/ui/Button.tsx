import Ionicons from '@expo/vector-icons/Ionicons';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from '../../context/ThemeContext';
import { type Colors, radii, sizes, spacing } from '../../theme';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger' | 'dangerText';

interface ButtonColors {
  background: string;
  border: string;
  label: string;
}

function getButtonColors(colors: Colors): Record<ButtonVariant, ButtonColors> {
  const { accent, border, danger, text } = colors;
  return {
    primary: { background: accent.fill, border: border.primaryButton, label: accent.onFill },
    secondary: { background: 'transparent', border: border.control, label: text.primary },
    text: { background: 'transparent', border: 'transparent', label: accent.text },
    danger: { background: danger.fill, border: danger.fill, label: danger.onFill },
    dangerText: { background: 'transparent', border: 'transparent', label: danger.text },
  };
}

interface ButtonProps {
  label: string;
  /** Read by screen readers instead of `label`. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  isPending?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isPending = false,
  isDisabled = false,
  fill = false,
}: ButtonProps) {
  const buttonColors = getButtonColors(useTheme().colors)[variant];

  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={isPending}
      disabled={isPending || isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: buttonColors.background, borderColor: buttonColors.border },
        size === 'large' && styles.large,
        isDisabled && styles.disabled,
        fill && styles.fill,
      ]}
    >
      {isPending && <ActivityIndicator aria-hidden color={buttonColors.label} />}
      {icon && !isPending && (
        <Ionicons aria-hidden name={icon} size={19} color={buttonColors.label} />
      )}
      <Text variant="button" align="center" style={{ color: buttonColors.label }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  large: { minHeight: sizes.button },
  disabled: { opacity: 0.45 },
  fill: { flex: 1 },
});
