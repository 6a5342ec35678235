import { useTranslation } from 'react-i18next';

import { useElapsedMs } from '../../../hooks/gameTimers';
import { getTimeBonus } from '../../../models/priorityGame';
import type { PriorityRoundRead } from '../../../services/api/generated';
import { Tag } from '../../ui';

interface TimeBonusTagProps {
  round: PriorityRoundRead;
  /** The round's time when the clock last stopped. */
  elapsedMs: number;
  isRunning: boolean;
}

/** Holds the clock's state itself, so that a tick renders nothing else. */
export function TimeBonusTag({ round, elapsedMs, isRunning }: TimeBonusTagProps) {
  const { t } = useTranslation();
  const points = getTimeBonus(round, elapsedMs + useElapsedMs(isRunning));

  return <Tag tone="accent" label={t('games.priority.bonus', { points })} />;
}
