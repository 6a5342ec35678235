import { type RandomSource, shuffleItems } from './shuffle';
import type { ExerciseRead, TapOrderExercise } from '../services/api/generated';

/** The id of a tap area, or the text of a step or of a pair's right side. */
export type Choice = string;

export type TapOrderTask = Pick<TapOrderExercise, 'kind' | 'imageRef' | 'tapAreas' | 'order'>;

/** An exercise, or a game round that is answered like one. */
export type ExerciseTask = ExerciseRead | TapOrderTask;

/** Every kind of exercise is solved by making these choices in order. */
export function listExpectedChoices(exercise: ExerciseTask): Choice[] {
  switch (exercise.kind) {
    case 'tapOrder':
      return exercise.order;
    case 'findHazard':
      return [exercise.target];
    case 'orderSteps':
      return exercise.steps;
    case 'matchPairs':
      return exercise.pairs.map((pair) => pair.right);
  }
}

export interface ExerciseOption {
  choice: Choice;
  /** The option's position among the expected choices. */
  answerIndex: number;
}

/** Never returns the answer's own order, unless there is only one choice. */
export function shuffleOptions(choices: readonly Choice[], random: RandomSource): ExerciseOption[] {
  const options = shuffleItems(
    choices.map((choice, answerIndex) => ({ choice, answerIndex })),
    random,
  );
  const isInOrder = options.every(({ answerIndex }, index) => answerIndex === index);
  return isInOrder ? options.reverse() : options;
}

export interface ExerciseProgress {
  correctCount: number;
  mistakeCount: number;
  /** The latest choice, if it was wrong. */
  wrongChoice: Choice | null;
}

export const NO_EXERCISE_PROGRESS: ExerciseProgress = {
  correctCount: 0,
  mistakeCount: 0,
  wrongChoice: null,
};

/** Returns `progress` itself after the last expected choice, and for a repeat of a correct one. */
export function applyChoice(
  progress: ExerciseProgress,
  expectedChoices: readonly Choice[],
  choice: Choice,
): ExerciseProgress {
  const { correctCount, mistakeCount } = progress;
  if (choice === expectedChoices[correctCount]) {
    return { correctCount: correctCount + 1, mistakeCount, wrongChoice: null };
  }
  const isRepeat = expectedChoices.slice(0, correctCount).includes(choice);
  if (isRepeat || correctCount === expectedChoices.length) {
    return progress;
  }
  return { correctCount, mistakeCount: mistakeCount + 1, wrongChoice: choice };
}
