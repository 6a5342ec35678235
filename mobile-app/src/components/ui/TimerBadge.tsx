import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme';

interface TimerBadgeProps {
  time: string;
  /** Read by screen readers. */
  label: string;
  isRunningOut?: boolean;
}

export function TimerBadge({ time, label, isRunningOut = false }: TimerBadgeProps) {
  const tone = isRunningOut ? 'danger' : 'accent';
  const { tint, stroke } = useTheme().colors[tone];

  return (
    <Row
      accessible
      role="timer"
      aria-label={label}
      style={[styles.badge, { backgroundColor: tint, borderColor: stroke }]}
    >
      <Icon name={isRunningOut ? 'alarm' : 'stopwatch-outline'} size={18} color={tone} />
      <Text variant="smallNumber" color={tone}>
        {time}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
