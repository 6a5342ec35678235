import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { ShakingView } from './ShakingView';
import { useTheme } from '../../context/ThemeContext';
import type { ExerciseRound } from '../../hooks/useExercise';
import { useRoadUserName } from '../../hooks/useRoadUserName';
import { getThird, PICTURE_ASPECT_RATIO } from '../../models/pictures';
import type { TapArea } from '../../services/api/generated';
import { motion } from '../../theme';
import { CheckMark, Column, Icon, NumberBadge } from '../ui';

/** For example "Car A, top left". */
function useTapAreaLabel({ kind, label, x, y }: TapArea): string {
  const { t } = useTranslation();
  const name = useRoadUserName({ kind, label });
  return `${name}, ${t(`exercises.positions.${getThird(y)}.${getThird(x)}`)}`;
}

interface TapAreaMarkerProps {
  area: TapArea;
  round: ExerciseRound;
  pictureWidth: number;
  /** Outlines the area before it is chosen. */
  isOutlined: boolean;
}

/** Shows the state of a tap area, and is the control that a screen reader activates. */
export function TapAreaMarker({ area, round, pictureWidth, isOutlined }: TapAreaMarkerProps) {
  const { colors } = useTheme();
  const label = useTapAreaLabel(area);
  const radius = area.radius * pictureWidth;
  const answerIndex = round.expectedChoices.indexOf(area.id);
  const isAnswered = answerIndex >= 0 && answerIndex < round.correctCount;
  const isWrong = area.id === round.wrongChoice;
  const answerMark =
    round.expectedChoices.length > 1 ? (
      <NumberBadge tone="success" value={answerIndex + 1} />
    ) : (
      <CheckMark isChecked tone="success" />
    );

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isAnswered || round.isSolved}
      onPress={() => round.submitChoice(area.id)}
      style={{
        position: 'absolute',
        left: area.x * pictureWidth - radius,
        top: (area.y * pictureWidth) / PICTURE_ASPECT_RATIO - radius,
        width: 2 * radius,
        height: 2 * radius,
      }}
    >
      <ShakingView
        shakeCount={isWrong ? round.mistakeCount : 0}
        style={[
          { flex: 1, borderRadius: radius },
          (isOutlined || isWrong || isAnswered) && [
            styles.outline,
            { outlineColor: colors.background.sign },
          ],
          isWrong && { borderWidth: 3, borderColor: colors.danger.fill },
          isAnswered && { borderWidth: 3, borderColor: colors.success.fill },
        ]}
      />
      {isAnswered && (
        <Animated.View entering={ZoomIn.duration(motion.normalMs)} style={styles.badge}>
          {answerMark}
        </Animated.View>
      )}
      {isWrong && (
        <Column
          align="center"
          justify="center"
          style={[styles.badge, styles.wrongBadge, { backgroundColor: colors.danger.fill }]}
        >
          <Icon name="close-sharp" size={16} onFill="danger" />
        </Column>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  outline: { outlineStyle: 'solid', outlineWidth: 2 },
  badge: { position: 'absolute', top: -6, right: -6 },
  wrongBadge: { width: 22, height: 22, borderRadius: 11 },
});
