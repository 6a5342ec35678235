import { StyleSheet, View } from 'react-native';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'active' | 'primary' | 'plain';
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  const variantStyles = {
    outlined: { backgroundColor: colors.background.card, borderColor: colors.border.divider },
    active: { backgroundColor: colors.accent.tint, borderColor: colors.accent.stroke },
    primary: { backgroundColor: colors.accent.fill, borderWidth: 0, borderRadius: 22 },
    plain: { borderWidth: 0 },
  };

  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label} (${badgeCount})` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], isDisabled && styles.disabled]}
    >
      <Icon
        name={icon}
        color={variant === 'active' ? 'accent' : 'primary'}
        onFill={variant === 'primary' ? 'accent' : undefined}
      />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  badge: { position: 'absolute', top: -7, right: -7 },
  disabled: { opacity: 0.45 },
});
