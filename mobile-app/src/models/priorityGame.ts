import { getItemAt } from './arrays';
import type { TapOrderTask } from './exercises';
import type { GameLevel } from './games';
import { type RandomSource, shuffleItems } from './shuffle';
import type { PriorityRoundRead, RoadUser, TapArea } from '../services/api/generated';

const ROUND_COUNT = 6;
const POINTS_PER_ROUND = 100;
const MAX_TIME_BONUS = 50;
const BONUS_MS_PER_ROAD_USER = 5000;
/** A fraction of the picture's width. A ring around a whole tram would cross the signs beside it. */
const MAX_TAP_RADIUS = 0.085;

export interface PriorityOutcome {
  round: PriorityRoundRead;
  points: number;
}

export function drawPriorityRounds(
  rounds: readonly PriorityRoundRead[],
  level: GameLevel,
  random: RandomSource,
): PriorityRoundRead[] {
  const levelRounds = rounds.filter((round) => round.level === level);
  return shuffleItems(levelRounds, random).slice(0, ROUND_COUNT);
}

export function getTimeBonus({ order }: PriorityRoundRead, elapsedMs: number): number {
  const elapsedFraction = Math.min(1, elapsedMs / (order.length * BONUS_MS_PER_ROAD_USER));
  return Math.round(MAX_TIME_BONUS * (1 - elapsedFraction));
}

export function scorePriorityRound(
  round: PriorityRoundRead,
  { mistakeCount, elapsedMs }: { mistakeCount: number; elapsedMs: number },
): number {
  return mistakeCount > 0 ? 0 : POINTS_PER_ROUND + getTimeBonus(round, elapsedMs);
}

export function createTapArea({ id, kind, label, length, path }: RoadUser): TapArea {
  const { x, y } = getItemAt(path, 0);
  return { id, kind, label, x, y, radius: Math.min(length / 2, MAX_TAP_RADIUS) };
}

export function createTapOrderTask(round: PriorityRoundRead): TapOrderTask {
  return {
    kind: 'tapOrder',
    imageRef: round.backgroundRef,
    tapAreas: round.roadUsers.map(createTapArea),
    order: round.order,
  };
}
