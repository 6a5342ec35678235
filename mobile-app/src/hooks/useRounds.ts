import { useState } from 'react';

import { getItemAt } from '../models/arrays';

export interface Rounds<Round, Outcome> {
  currentRound: Round;
  roundCount: number;
  /** One for each round before the current one. */
  outcomes: Outcome[];
  completeRound: (outcome: Outcome) => void;
}

/** Steps through a game's rounds, and calls `onFinish` after the last one. */
export function useRounds<Round, Outcome>(
  drawRounds: () => Round[],
  onFinish: (outcomes: Outcome[]) => void,
): Rounds<Round, Outcome> {
  const [rounds] = useState(drawRounds);
  const [outcomes, setOutcomes] = useState<Outcome[]>([]);

  return {
    currentRound: getItemAt(rounds, outcomes.length),
    roundCount: rounds.length,
    outcomes,
    completeRound(outcome) {
      const nextOutcomes = [...outcomes, outcome];
      if (nextOutcomes.length === rounds.length) {
        onFinish(nextOutcomes);
      } else {
        setOutcomes(nextOutcomes);
      }
    },
  };
}
