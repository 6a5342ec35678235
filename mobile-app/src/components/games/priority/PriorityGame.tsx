import { PriorityRoundView } from './PriorityRoundView';
import { useRounds } from '../../../hooks/useRounds';
import { sumPoints } from '../../../models/games';
import { drawPriorityRounds, type PriorityOutcome } from '../../../models/priorityGame';
import type { GameProps } from '../gameProps';

export function PriorityGame({ course, level, controls, onFinish }: GameProps) {
  const rounds = useRounds(
    () => drawPriorityRounds(course.priorityRounds, level, Math.random),
    (outcomes: PriorityOutcome[]) =>
      onFinish({ game: 'priority', level, score: sumPoints(outcomes), outcomes }),
  );
  return <PriorityRoundView key={rounds.outcomes.length} rounds={rounds} controls={controls} />;
}
