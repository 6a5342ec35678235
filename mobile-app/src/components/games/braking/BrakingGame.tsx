import { BrakingRoundView } from './BrakingRoundView';
import { useRounds } from '../../../hooks/useRounds';
import { type BrakingOutcome, drawBrakingRounds } from '../../../models/brakingGame';
import { sumPoints } from '../../../models/games';
import type { GameProps } from '../gameProps';

export function BrakingGame({ level, controls, onFinish }: GameProps) {
  const rounds = useRounds(
    () => drawBrakingRounds(level, Math.random),
    (outcomes: BrakingOutcome[]) =>
      onFinish({ game: 'braking', level, score: sumPoints(outcomes), outcomes }),
  );
  return (
    <BrakingRoundView
      key={rounds.outcomes.length}
      rounds={rounds}
      controls={controls}
      showsPrediction={level === 1}
    />
  );
}
