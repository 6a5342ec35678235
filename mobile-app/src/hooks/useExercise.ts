import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import {
  applyChoice,
  type Choice,
  type ExerciseOption,
  type ExerciseProgress,
  type ExerciseTask,
  listExpectedChoices,
  NO_EXERCISE_PROGRESS,
  shuffleOptions,
} from '../models/exercises';
import { playErrorHaptic, playSelectionHaptic, playSuccessHaptic } from '../services/haptics';

export interface ExerciseRound extends ExerciseProgress {
  expectedChoices: Choice[];
  shuffledOptions: ExerciseOption[];
  isSolved: boolean;
  /** Describes the latest choice, or what to do first. */
  feedback: string;
  submitChoice: (choice: Choice) => void;
  revealAnswer: () => void;
}

export function useExercise(exercise: ExerciseTask): ExerciseRound {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(NO_EXERCISE_PROGRESS);
  const [isRevealed, setIsRevealed] = useState(false);
  const expectedChoices = useMemo(() => listExpectedChoices(exercise), [exercise]);
  const shuffledOptions = useMemo(
    () => shuffleOptions(expectedChoices, Math.random),
    [expectedChoices],
  );
  const total = expectedChoices.length;

  function getFeedback({ correctCount, mistakeCount, wrongChoice }: ExerciseProgress): string {
    if (correctCount >= total) {
      return t(mistakeCount === 0 ? 'exercises.solvedWithoutMistakes' : 'exercises.solved');
    }
    if (wrongChoice !== null) {
      return t(`exercises.kinds.${exercise.kind}.wrong`);
    }
    return correctCount > 0
      ? t('exercises.correctSoFar', { correct: correctCount, total })
      : t(`exercises.kinds.${exercise.kind}.instruction`);
  }

  function submitChoice(choice: Choice): void {
    const nextProgress = applyChoice(progress, expectedChoices, choice);
    if (nextProgress === progress) {
      return;
    }
    if (nextProgress.wrongChoice !== null) {
      playErrorHaptic();
    } else if (nextProgress.correctCount === total) {
      playSuccessHaptic();
    } else {
      playSelectionHaptic();
    }
    AccessibilityInfo.announceForAccessibility(getFeedback(nextProgress));
    setProgress(nextProgress);
  }

  return {
    ...progress,
    expectedChoices,
    shuffledOptions,
    isSolved: progress.correctCount >= total,
    feedback: isRevealed ? t('exercises.revealed') : getFeedback(progress),
    submitChoice,
    revealAnswer() {
      setIsRevealed(true);
      setProgress({ ...progress, correctCount: total, wrongChoice: null });
    },
  };
}
