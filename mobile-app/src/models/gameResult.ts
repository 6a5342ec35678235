import type { BrakingOutcome } from './brakingGame';
import type { GameScore } from './games';
import type { PriorityOutcome } from './priorityGame';
import type { SignRead } from '../services/api/generated';

/** A finished game's score, and what its review shows. */
export type GameResult = GameScore &
  (
    | { game: 'signs'; correctCount: number; missedSigns: SignRead[] }
    | { game: 'priority'; outcomes: PriorityOutcome[] }
    | { game: 'braking'; outcomes: BrakingOutcome[] }
  );

export function countSuccesses(result: GameResult): { successCount: number; totalCount: number } {
  switch (result.game) {
    case 'signs':
      return {
        successCount: result.correctCount,
        totalCount: result.correctCount + result.missedSigns.length,
      };
    case 'priority':
      return {
        successCount: result.outcomes.filter(({ points }) => points > 0).length,
        totalCount: result.outcomes.length,
      };
    case 'braking':
      return {
        successCount: result.outcomes.filter(({ verdict }) => verdict !== 'collision').length,
        totalCount: result.outcomes.length,
      };
  }
}
