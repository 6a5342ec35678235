import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ShakingView } from './ShakingView';
import { useTheme } from '../../context/ThemeContext';
import type { ExerciseRound } from '../../hooks/useExercise';
import type { ExerciseOption } from '../../models/exercises';
import { radii, spacing } from '../../theme';
import { ReaderText } from '../theory/ReaderText';
import { CheckMark, Column, Icon, Touchable } from '../ui';

interface OptionButtonProps {
  option: ExerciseOption;
  round: ExerciseRound;
  /** Replaces the empty circle once the option is answered. */
  answerMark: ReactNode;
  /** Appears above the option's text once it is answered. */
  answerTitle?: string | null;
}

export function OptionButton({ option, round, answerMark, answerTitle }: OptionButtonProps) {
  const { colors } = useTheme();
  const isAnswered = option.answerIndex < round.correctCount;
  const isWrong = option.choice === round.wrongChoice;
  const openMark = isWrong ? (
    <Icon name="close-circle" size={26} color="danger" />
  ) : (
    <CheckMark isChecked={false} />
  );

  return (
    <ShakingView shakeCount={isWrong ? round.mistakeCount : 0}>
      <Touchable
        disabled={isAnswered}
        onPress={() => round.submitChoice(option.choice)}
        style={[
          styles.option,
          { borderColor: colors.border.control },
          isWrong && { borderColor: colors.danger.stroke, backgroundColor: colors.danger.tint },
          isAnswered && {
            borderColor: colors.success.stroke,
            backgroundColor: colors.success.tint,
          },
        ]}
      >
        <Column align="center" style={styles.mark}>
          {isAnswered ? answerMark : openMark}
        </Column>
        <Column fill>
          {isAnswered && answerTitle ? (
            <ReaderText variant="bodyStrong">{answerTitle}</ReaderText>
          ) : null}
          <ReaderText variant="body">{option.choice}</ReaderText>
        </Column>
      </Touchable>
    </ShakingView>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  mark: { minWidth: 26 },
});
