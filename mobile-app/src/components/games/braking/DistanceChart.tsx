import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { useTheme } from '../../../context/ThemeContext';
import { useBrakingTexts } from '../../../hooks/useBrakingTexts';
import type { Stop } from '../../../models/stoppingDistance';
import { radii, spacing, type TextColor } from '../../../theme';
import { Column, Row, Text } from '../../ui';

/** The hazard's position along the bar. The rest shows an overshoot. */
const HAZARD_PERCENT = 78;

const FIGURES = [
  { name: 'reactionDistance', color: 'info' },
  { name: 'brakingDistance', color: 'danger' },
  { name: 'stoppingDistance', color: 'primary' },
] as const satisfies { name: keyof Stop; color: TextColor }[];

interface DistanceChartProps {
  hazardDistance: number;
  /** Null while the stop is unknown. */
  stop: Stop | null;
  /** Metres since the hazard appeared. */
  distance: DerivedValue<number>;
  /** Draws all of `stop` instead of following `distance`. */
  showsWholeStop: boolean;
}

/** The reaction and braking distances, to scale with the distance to the hazard. */
export function DistanceChart({
  hazardDistance,
  stop,
  distance,
  showsWholeStop,
}: DistanceChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useBrakingTexts();
  const percentPerMetre = HAZARD_PERCENT / hazardDistance;
  const reactionPercent = stop ? stop.reactionDistance * percentPerMetre : 100;
  const totalPercent = useDerivedValue(() => {
    const shownDistance = stop && showsWholeStop ? stop.stoppingDistance : distance.get();
    return Math.min(100, shownDistance * percentPerMetre);
  });
  const totalStyle = useAnimatedStyle(() => ({ width: `${totalPercent.get()}%` }));
  const reactionStyle = useAnimatedStyle(() => ({
    width: `${Math.min(reactionPercent, totalPercent.get())}%`,
  }));

  return (
    <Column gap="sm" style={styles.chart}>
      <Column gap="xs">
        <Text variant="caption" align="right" style={styles.hazardLabel}>
          {t('games.braking.hazardAt', { distance: hazardDistance })}
        </Text>
        <View style={[styles.track, { backgroundColor: colors.progress.track }]}>
          <Animated.View
            style={[styles.bar, { backgroundColor: colors.danger.fill }, totalStyle]}
          />
          <Animated.View
            style={[styles.bar, { backgroundColor: colors.info.fill }, reactionStyle]}
          />
        </View>
        <View style={[styles.hazardLine, { backgroundColor: colors.text.primary }]} />
      </Column>
      <Row wrap justify="space-between">
        {FIGURES.map(({ name, color }) => (
          <Column key={name} accessible>
            <Text variant="tag" color={color}>
              {t(`games.braking.${name}`)}
            </Text>
            <Text variant="smallNumber" color={color}>
              {stop ? formatDistance(stop[name]) : '–'}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { padding: spacing.md },
  track: { height: 14, borderRadius: radii.tag, overflow: 'hidden' },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  hazardLabel: { width: `${HAZARD_PERCENT}%`, paddingRight: spacing.sm },
  hazardLine: { position: 'absolute', top: 2, bottom: -3, left: `${HAZARD_PERCENT}%`, width: 2 },
});
