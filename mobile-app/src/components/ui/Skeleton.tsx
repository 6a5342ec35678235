import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { contentStyles } from './contentStyles';
import { Column, Row } from './Layout';
import { ListCard } from './ListCard';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';

const PULSE_MS = 800;

export function SkeletonBlock({ width, height }: { width?: DimensionValue; height: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: radii.control, backgroundColor: colors.progress.track }}
    />
  );
}

export function SkeletonList({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <SkeletonBlock width={40} height={40} />
          <Column fill gap="sm">
            <SkeletonBlock width="65%" height={14} />
            <SkeletonBlock width="40%" height={10} />
          </Column>
        </Row>
      ))}
    </ListCard>
  );
}

/** The loading state of one list on a screen whose other content already shows. */
export function SectionSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <SkeletonList rowCount={rowCount} />
    </View>
  );
}

/** A screen's loading state: pulsing blocks in the shape of its content. */
export function Skeleton({ isWide, children }: PropsWithChildren<{ isWide?: boolean }>) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[
        contentStyles.column,
        isWide && contentStyles.wideColumn,
        contentStyles.padded,
        styles.screen,
        pulseStyle,
      ]}
    >
      {children ?? <SkeletonList />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  row: { paddingVertical: spacing.md },
});
