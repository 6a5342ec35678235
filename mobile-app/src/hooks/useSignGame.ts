import { useState } from 'react';

import { useStopwatch, useTimeout } from './gameTimers';
import { getItemAt } from '../models/arrays';
import type { GameLevel } from '../models/games';
import {
  advanceQuestion,
  answerQuestion,
  createSignGame,
  type SignGameState,
  type SignQuestion,
  subtractTime,
} from '../models/signGame';
import type { SignRead } from '../services/api/generated';
import { playErrorHaptic, playSelectionHaptic } from '../services/haptics';

const CORRECT_ANSWER_DISPLAY_MS = 450;

interface SignGameControls {
  /** Its `remainingMs` is updated when the clock stops. */
  state: SignGameState;
  question: SignQuestion;
  /** True while the clock runs: the picture has loaded and the question has no answer. */
  isAnswerable: boolean;
  markPictureLoaded: () => void;
  submitAnswer: (name: string) => void;
  showNextQuestion: () => void;
}

export function useSignGame(
  signs: readonly SignRead[],
  level: GameLevel,
  isPaused: boolean,
): SignGameControls {
  const [state, setState] = useState(() => createSignGame(signs, level, Math.random));
  const [loadedSignId, setLoadedSignId] = useState<string>();
  const question = getItemAt(state.questions, state.questionIndex);
  const { sign } = question;
  const isAnswerable =
    !isPaused && loadedSignId === sign.id && state.chosenName === null && state.remainingMs > 0;
  const showNextQuestion = (): void => setState(advanceQuestion);
  const spendTime = (elapsedMs: number): void =>
    setState((current) => subtractTime(current, elapsedMs));

  useStopwatch(spendTime, isAnswerable);
  useTimeout(() => spendTime(state.remainingMs), isAnswerable ? state.remainingMs : null);
  useTimeout(showNextQuestion, state.chosenName === sign.name ? CORRECT_ANSWER_DISPLAY_MS : null);

  return {
    state,
    question,
    isAnswerable,
    showNextQuestion,
    markPictureLoaded: () => setLoadedSignId(sign.id),
    submitAnswer(name) {
      if (name === sign.name) {
        playSelectionHaptic();
      } else {
        playErrorHaptic();
      }
      setState((current) => answerQuestion(current, name));
    },
  };
}
