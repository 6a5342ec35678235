import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { useSpringValue } from '../../hooks/useSpringValue';
import { getOfficialLevelPercent, TREND_LENGTH } from '../../models/readiness';
import type { AttemptLimits } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { Row, Text } from '../ui';

const CHART_HEIGHT = 124;
const LEVEL_LABEL_WIDTH = 44;
const LEVEL_ROW_HEIGHT = 24;

function getBarHeight(score: number, limits: AttemptLimits): number {
  return (score / limits.finalQuestionCount) * CHART_HEIGHT;
}

/** One bar per Final test, oldest first, against a line at the official level. */
export function TrendChart({ scores, limits }: { scores: number[]; limits: AttemptLimits }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const levelHeight = getBarHeight(limits.finalOfficialLevelScore, limits);
  const label =
    scores.length > 0
      ? t('tests.readiness.trend', { scores: scores.join(', ') })
      : t('tests.readiness.noTrend');

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Row gap="xs" style={[styles.level, { bottom: levelHeight - LEVEL_ROW_HEIGHT / 2 }]}>
        <View style={styles.levelLine}>
          <Svg width="100%" height={2}>
            <Line
              x1="0"
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.info.stroke}
              strokeWidth={1.5}
              strokeDasharray={[4, 4]}
            />
          </Svg>
        </View>
        <Text variant="chip" color="info" maxFontSizeMultiplier={1.2}>
          {t('common.percent', { percent: getOfficialLevelPercent(limits) })}
        </Text>
      </Row>
      {scores.length === 0 && (
        <Text
          variant="heading"
          color="tertiary"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.emptyLabel}
        >
          {label}
        </Text>
      )}
      {scores.map((score, index) => (
        <ScoreBar key={index} score={score} limits={limits} />
      ))}
      {Array.from({ length: TREND_LENGTH - scores.length }, (_, index) => (
        <View
          key={index}
          style={[styles.bar, styles.emptyBar, { borderColor: colors.border.control }]}
        />
      ))}
    </View>
  );
}

function ScoreBar({ score, limits }: { score: number; limits: AttemptLimits }) {
  const { colors } = useTheme();
  const height = useSpringValue(getBarHeight(score, limits));
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  const passedColors = score >= limits.finalOfficialLevelScore ? colors.success : colors.accent;
  const { fill, onFill } =
    score >= limits.finalPassScore
      ? passedColors
      : { fill: colors.progress.track, onFill: colors.text.secondary };

  return (
    <Animated.View style={[styles.bar, { backgroundColor: fill }, heightStyle]}>
      <Text variant="button" maxFontSizeMultiplier={1.2} style={{ color: onFill }}>
        {score}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  chart: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingRight: LEVEL_LABEL_WIDTH,
  },
  level: { position: 'absolute', left: 0, right: 0, height: LEVEL_ROW_HEIGHT },
  levelLine: { flex: 1 },
  bar: {
    flex: 1,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
    borderRadius: radii.tag,
  },
  emptyLabel: { position: 'absolute', left: 0, right: LEVEL_LABEL_WIDTH, bottom: 52 },
  emptyBar: { borderWidth: 1, borderStyle: 'dashed', opacity: 0.6 },
});
