import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { GameFrame, type GameFrameProps } from './GameFrame';
import type { Rounds } from '../../hooks/useRounds';
import { sumPoints } from '../../models/games';
import type { Tone } from '../../theme';
import { Button, SegmentedBar } from '../ui';

interface RoundFrameProps<Outcome> extends Pick<GameFrameProps, 'controls' | 'scene' | 'footer'> {
  rounds: Rounds<unknown, Outcome>;
  /** The current round's outcome. Once it is known, a button that moves on replaces `footer`. */
  outcome: Outcome | null;
}

/** The `GameFrame` of a game that is played in rounds. */
export function RoundFrame<Outcome extends { points: number }>({
  rounds: { roundCount, outcomes, completeRound },
  outcome,
  footer,
  ...frameProps
}: PropsWithChildren<RoundFrameProps<Outcome>>) {
  const { t } = useTranslation();
  const roundNumber = outcomes.length + 1;
  const knownOutcomes = outcome ? [...outcomes, outcome] : outcomes;
  const tones = Array.from({ length: roundCount }, (_, index): Tone | null => {
    const knownOutcome = knownOutcomes[index];
    if (knownOutcome) {
      return knownOutcome.points > 0 ? 'success' : 'danger';
    }
    return index === outcomes.length ? 'accent' : null;
  });

  return (
    <GameFrame
      {...frameProps}
      title={t('games.round', { number: roundNumber, total: roundCount })}
      score={sumPoints(knownOutcomes)}
      progress={<SegmentedBar tones={tones} />}
      footer={
        outcome ? (
          <Button
            label={t(roundNumber === roundCount ? 'games.showResult' : 'games.nextRound')}
            onPress={() => completeRound(outcome)}
          />
        ) : (
          footer
        )
      }
    />
  );
}
