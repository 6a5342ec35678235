import type { Game } from '../services/api/generated';

export const GAMES: readonly Game[] = ['signs', 'priority', 'braking'];

export const GAME_LEVELS = [1, 2, 3] as const;

export type GameLevel = (typeof GAME_LEVELS)[number];

export const MAX_STAR_COUNT = 3;

/** The lowest scores that give one, two and three stars, on every level. */
const STAR_THRESHOLDS: Record<Game, readonly number[]> = {
  signs: [100, 300, 600],
  priority: [300, 550, 760],
  braking: [250, 500, 700],
};

export function countStars(game: Game, score = 0): number {
  return STAR_THRESHOLDS[game].filter((threshold) => score >= threshold).length;
}

/** Undefined when `score` gives every star. */
export function findNextStarThreshold(game: Game, score: number): number | undefined {
  return STAR_THRESHOLDS[game].find((threshold) => score < threshold);
}

export type ScoreByLevel = Partial<Record<GameLevel, number>>;

export type BestScores = Partial<Record<Game, ScoreByLevel>>;

export interface GameScore {
  game: Game;
  level: GameLevel;
  score: number;
}

export function isNewBest(bestScores: BestScores, { game, level, score }: GameScore): boolean {
  return score > (bestScores[game]?.[level] ?? 0);
}

export function recordScore(bestScores: BestScores, gameScore: GameScore): BestScores {
  const { game, level, score } = gameScore;
  return isNewBest(bestScores, gameScore)
    ? { ...bestScores, [game]: { ...bestScores[game], [level]: score } }
    : bestScores;
}

export function countGameStars(game: Game, scores: ScoreByLevel = {}): number {
  return GAME_LEVELS.reduce((total, level) => total + countStars(game, scores[level]), 0);
}

/** The first level with fewer than two stars, otherwise the last one. */
export function suggestLevel(game: Game, scores: ScoreByLevel = {}): GameLevel {
  return GAME_LEVELS.find((level) => countStars(game, scores[level]) < 2) ?? 3;
}

export function sumPoints(rounds: readonly { points: number }[]): number {
  return rounds.reduce((total, { points }) => total + points, 0);
}
