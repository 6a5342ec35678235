import type { GameLevel } from './games';
import { type RandomSource, shuffleItems } from './shuffle';
import {
  calculateStop,
  getSpeedAt,
  getTravelDurationMs,
  type Stop,
  type Surface,
} from './stoppingDistance';

export const SPEED_RANGE_KMH = { min: 10, max: 100, step: 10 };
/** An alert driver who does not expect the hazard. */
export const NORMAL_REACTION_MS = 1000;
/** A press sooner than this after the hazard appears is a guess, and counts as a false start. */
export const MIN_REACTION_MS = 100;

const ROUND_COUNT = 5;
const MAX_SPEED_POINTS = 100;
const REACTION_MS_PER_POINT = 10;
const HAZARD_DELAY_RANGE_MS = { min: 1500, max: 4500 };

export interface BrakingRound {
  surface: Surface;
  /** Metres from the car to the hazard when it appears. */
  hazardDistance: number;
}

function createRounds(surface: Surface, hazardDistances: number[]): BrakingRound[] {
  return hazardDistances.map((hazardDistance) => ({ surface, hazardDistance }));
}

const ROUNDS_BY_LEVEL: Record<GameLevel, BrakingRound[]> = {
  1: createRounds('dry', [15, 20, 25, 35, 40, 50, 60]),
  2: [...createRounds('wet', [15, 25, 30, 40, 50, 65]), ...createRounds('dry', [40, 60])],
  3: [...createRounds('snow', [25, 35, 50, 70]), ...createRounds('ice', [25, 45])],
};

export function drawBrakingRounds(level: GameLevel, random: RandomSource): BrakingRound[] {
  return shuffleItems(ROUNDS_BY_LEVEL[level], random).slice(0, ROUND_COUNT);
}

export function drawHazardDelayMs(random: RandomSource): number {
  const { min, max } = HAZARD_DELAY_RANGE_MS;
  return Math.round(min + random() * (max - min));
}

/** The highest selectable speed from which a normal reaction stops the car in time. */
export function getSafeSpeedKmh({ surface, hazardDistance }: BrakingRound): number {
  const { min, max, step } = SPEED_RANGE_KMH;
  for (let speedKmh = max; speedKmh > min; speedKmh -= step) {
    if (calculateStop(speedKmh, surface, NORMAL_REACTION_MS).stoppingDistance <= hazardDistance) {
      return speedKmh;
    }
  }
  return min;
}

interface BrakingInput {
  speedKmh: number;
  /** Null if the car reached the hazard before the player braked. */
  reactionMs: number | null;
  hasFalseStart: boolean;
}

export type BrakingVerdict = 'safeSpeed' | 'belowSafeSpeed' | 'aboveSafeSpeed' | 'collision';

export interface BrakingOutcome {
  round: BrakingRound;
  reactionMs: number | null;
  stop: Stop;
  /** 0 if the car stopped in time. */
  impactSpeedKmh: number;
  verdict: BrakingVerdict;
  points: number;
}

export function judgeBraking(
  round: BrakingRound,
  { speedKmh, reactionMs, hasFalseStart }: BrakingInput,
): BrakingOutcome {
  const unbrakedMs = reactionMs ?? getTravelDurationMs(speedKmh, round.hazardDistance);
  const stop = calculateStop(speedKmh, round.surface, unbrakedMs);
  const impactSpeedKmh = getSpeedAt(stop, round.hazardDistance);
  const measurements = { round, reactionMs, stop, impactSpeedKmh };
  if (impactSpeedKmh > 0) {
    return { ...measurements, verdict: 'collision', points: 0 };
  }

  const safeSpeedKmh = getSafeSpeedKmh(round);
  const savedMs = hasFalseStart ? 0 : Math.max(0, NORMAL_REACTION_MS - unbrakedMs);
  const reactionPoints = Math.round(savedMs / REACTION_MS_PER_POINT);
  if (speedKmh > safeSpeedKmh) {
    return { ...measurements, verdict: 'aboveSafeSpeed', points: reactionPoints };
  }
  return {
    ...measurements,
    verdict: speedKmh === safeSpeedKmh ? 'safeSpeed' : 'belowSafeSpeed',
    points: Math.round((MAX_SPEED_POINTS * speedKmh) / safeSpeedKmh) + reactionPoints,
  };
}
