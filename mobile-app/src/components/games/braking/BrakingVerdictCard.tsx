import { useTranslation } from 'react-i18next';

import { useBrakingTexts } from '../../../hooks/useBrakingTexts';
import {
  type BrakingOutcome,
  type BrakingVerdict,
  getSafeSpeedKmh,
  NORMAL_REACTION_MS,
} from '../../../models/brakingGame';
import { calculateStop } from '../../../models/stoppingDistance';
import { AudioButton } from '../../audio/AudioButton';
import { Row, Text } from '../../ui';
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
  const description = describeOutcome(outcome);
  const explanation = t('games.braking.lesson', {
    distance: formatDistance(normalStop.stoppingDistance),
    speed: getSafeSpeedKmh(round),
  });

  return (
    <RoundVerdict
      tone={TONE_BY_VERDICT[verdict]}
      title={t(`games.braking.verdicts.${verdict}`)}
      points={points}
    >
      <Row align="flex-start" gap="md">
        <Text fill>{description}</Text>
        <AudioButton texts={[description, explanation]} label={t('exercises.readExplanation')} />
      </Row>
      <Text color="secondary">{explanation}</Text>
    </RoundVerdict>
  );
}
