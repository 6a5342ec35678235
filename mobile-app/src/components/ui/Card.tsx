import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing, type Tone } from '../../theme';

interface CardProps {
  /** Tints the card, for the one thing on a screen that matters most. */
  tone?: Tone;
  isPadded?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  tone,
  isPadded = true,
  onPress,
  style,
  children,
}: PropsWithChildren<CardProps>) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    {
      backgroundColor: tone ? colors[tone].tint : colors.background.card,
      borderColor: tone ? colors[tone].stroke : colors.border.divider,
    },
    style,
  ];

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return <View style={cardStyle}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});
