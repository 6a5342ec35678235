import Animated, { LinearTransition } from 'react-native-reanimated';

import { OptionButton } from './OptionButton';
import type { ExerciseRound } from '../../hooks/useExercise';
import type { ExerciseOption } from '../../models/exercises';
import type { OrderStepsExercise } from '../../services/api/generated';
import { motion } from '../../theme';
import { ContentPicture } from '../media/ContentPicture';
import { Column, NumberBadge } from '../ui';

interface OrderStepsBoardProps {
  exercise: OrderStepsExercise;
  round: ExerciseRound;
}

/** Each correct step moves up to its position; the others keep their shuffled order. */
export function OrderStepsBoard({ exercise, round }: OrderStepsBoardProps) {
  const isAnswered = (option: ExerciseOption) => option.answerIndex < round.correctCount;
  const answeredOptions = round.shuffledOptions
    .filter(isAnswered)
    .sort((first, second) => first.answerIndex - second.answerIndex);
  const openOptions = round.shuffledOptions.filter((option) => !isAnswered(option));

  return (
    <Column gap="sm">
      {exercise.imageRef && <ContentPicture path={exercise.imageRef} label="" />}
      {[...answeredOptions, ...openOptions].map((option) => (
        <Animated.View key={option.answerIndex} layout={LinearTransition.duration(motion.normalMs)}>
          <OptionButton
            option={option}
            round={round}
            answerMark={<NumberBadge tone="success" value={option.answerIndex + 1} />}
          />
        </Animated.View>
      ))}
    </Column>
  );
}
