import { getItemAt } from './arrays';
import type { GameLevel } from './games';
import { type RandomSource, shuffleItems } from './shuffle';
import type { SignGroup, SignRead } from '../services/api/generated';

export const SIGN_GAME_DURATION_MS = 60_000;
const WRONG_ANSWER_PENALTY_MS = 3000;
const MAX_QUESTION_COUNT = 80;
const POINTS_PER_SIGN = 10;
const STREAK_LENGTH_PER_MULTIPLIER = 3;
const MAX_MULTIPLIER = 4;

interface LevelRules {
  includesGroup: (group: SignGroup) => boolean;
  optionCount: number;
  /** Takes the wrong options from the adjacent codes, which look most alike. */
  usesAdjacentSigns: boolean;
}

const RULES_BY_LEVEL: Record<GameLevel, LevelRules> = {
  1: {
    includesGroup: (group) => ['warning', 'priority', 'prohibitory', 'mandatory'].includes(group),
    optionCount: 3,
    usesAdjacentSigns: false,
  },
  2: {
    includesGroup: (group) => ['instruction', 'plate', 'marking'].includes(group),
    optionCount: 4,
    usesAdjacentSigns: false,
  },
  3: {
    // Several signal names, such as "Red" and "Steady red light", describe the same picture.
    includesGroup: (group) => group !== 'signal',
    optionCount: 4,
    usesAdjacentSigns: true,
  },
};

export interface SignQuestion {
  sign: SignRead;
  /** Distinct names, one of which is the sign's. */
  options: string[];
}

function createQuestion(
  sign: SignRead,
  levelSigns: readonly SignRead[],
  rules: LevelRules,
  random: RandomSource,
): SignQuestion {
  const groupSigns = levelSigns.filter(({ group }) => group === sign.group);
  const candidates = shuffleItems(groupSigns, random);
  if (rules.usesAdjacentSigns) {
    const signIndex = groupSigns.indexOf(sign);
    const getOffset = (other: SignRead) => Math.abs(groupSigns.indexOf(other) - signIndex);
    candidates.sort((first, second) => getOffset(first) - getOffset(second));
  }
  // Different signs can share a name, and a small group needs names from the other groups.
  const names = new Set([sign, ...candidates, ...levelSigns].map(({ name }) => name));
  return { sign, options: shuffleItems([...names].slice(0, rules.optionCount), random) };
}

export function listLevelSigns(signs: readonly SignRead[], level: GameLevel): SignRead[] {
  return signs.filter(({ group }) => RULES_BY_LEVEL[level].includesGroup(group));
}

export interface SignGameState {
  questions: SignQuestion[];
  questionIndex: number;
  /** The answer to the current question. The clock is stopped while it is shown. */
  chosenName: string | null;
  remainingMs: number;
  score: number;
  streakLength: number;
  correctCount: number;
  missedSigns: SignRead[];
}

export function createSignGame(
  signs: readonly SignRead[],
  level: GameLevel,
  random: RandomSource,
): SignGameState {
  const levelSigns = listLevelSigns(signs, level);
  return {
    questions: shuffleItems(levelSigns, random)
      .slice(0, MAX_QUESTION_COUNT)
      .map((sign) => createQuestion(sign, levelSigns, RULES_BY_LEVEL[level], random)),
    questionIndex: 0,
    chosenName: null,
    remainingMs: SIGN_GAME_DURATION_MS,
    score: 0,
    streakLength: 0,
    correctCount: 0,
    missedSigns: [],
  };
}

/** The factor for the answer that follows `streakLength` correct ones. */
export function getMultiplier(streakLength: number): number {
  return Math.min(MAX_MULTIPLIER, 1 + Math.floor(streakLength / STREAK_LENGTH_PER_MULTIPLIER));
}

export function subtractTime(state: SignGameState, elapsedMs: number): SignGameState {
  return { ...state, remainingMs: Math.max(0, state.remainingMs - elapsedMs) };
}

/** Ignores a second answer to a question, and an answer after the time has run out. */
export function answerQuestion(state: SignGameState, chosenName: string): SignGameState {
  if (state.chosenName !== null || state.remainingMs === 0) {
    return state;
  }
  const { sign } = getItemAt(state.questions, state.questionIndex);
  if (chosenName !== sign.name) {
    return {
      ...subtractTime(state, WRONG_ANSWER_PENALTY_MS),
      chosenName,
      streakLength: 0,
      missedSigns: [...state.missedSigns, sign],
    };
  }
  return {
    ...state,
    chosenName,
    score: state.score + POINTS_PER_SIGN * getMultiplier(state.streakLength),
    streakLength: state.streakLength + 1,
    correctCount: state.correctCount + 1,
  };
}

/** Ends the game after the last question. */
export function advanceQuestion(state: SignGameState): SignGameState {
  const isLast = state.questionIndex === state.questions.length - 1 || state.remainingMs === 0;
  return isLast
    ? { ...state, chosenName: null, remainingMs: 0 }
    : { ...state, chosenName: null, questionIndex: state.questionIndex + 1 };
}

export function isSignGameOver({ remainingMs, chosenName }: SignGameState): boolean {
  return remainingMs === 0 && chosenName === null;
}
