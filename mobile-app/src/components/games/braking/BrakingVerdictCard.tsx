import { useTranslation } from 'react-i18next';

import { useBrakingTexts } from '../../../hooks/useBrakingTexts';
import {
  type BrakingOutcome,
  type BrakingVerdict,
  getSafeSpeedKmh,
  NORMAL_REACTION_MS,
} from '../../../models/brakingGame';
import { calculateStop } from '../../../models/stoppingDistance';
import { Text } from '../../ui';
import { RoundVerdict, type VerdictTone } from '../RoundVerdict';

export const TONE_BY_VERDICT: Record<BrakingVerdict, VerdictTone> = {
  safeSpeed: 'success',
  belowSafeSpeed: 'success',
  aboveSafeSpeed: 'warning',
  collision: 'danger',
};

export function BrakingVerdictCard({ outcome }: { outcome: BrakingOutcome }) {
  const { t } = useTranslation();
  const { describeOutcome, formatDistance } = useBrakingTexts();
  const { round, stop, verdict, points } = outcome;
  const normalStop = calculateStop(stop.speedKmh, round.surface, NORMAL_REACTION_MS);

  return (
    <RoundVerdict
      tone={TONE_BY_VERDICT[verdict]}
      title={t(`games.braking.verdicts.${verdict}`)}
      points={points}
    >
      <Text>{describeOutcome(outcome)}</Text>
      <Text color="secondary">
        {t('games.braking.lesson', {
          distance: formatDistance(normalStop.stoppingDistance),
          speed: getSafeSpeedKmh(round),
        })}
      </Text>
    </RoundVerdict>
  );
}
