import type { BattleRead } from '../src/services/api/generated';

/** An accepted, unplayed battle between the users `challenger` and `opponent`. */
export function buildBattle(fields: Partial<BattleRead>): BattleRead {
  return {
    id: 'battle',
    category: 'car',
    status: 'active',
    outcome: null,
    winnerId: null,
    hasStartedRound: false,
    challengerId: 'challenger',
    challengerUsername: 'alva',
    challengerScore: null,
    challengerMs: null,
    challengerAnswers: null,
    opponentId: 'opponent',
    opponentUsername: 'noah',
    opponentScore: null,
    opponentMs: null,
    opponentAnswers: null,
    createdAt: '2027-01-08T10:00:00Z',
    expiresAt: '2027-01-09T10:00:00Z',
    ...fields,
  };
}
