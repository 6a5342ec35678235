import { useTranslation } from 'react-i18next';

import { useFormatters } from './useFormatters';
import type { BrakingOutcome } from '../models/brakingGame';

interface BrakingTexts {
  /** 13.9 m */
  formatDistance: (distance: number) => string;
  /** The reaction time, and the margin or the impact speed. */
  describeOutcome: (outcome: BrakingOutcome) => string;
}

export function useBrakingTexts(): BrakingTexts {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatDistance = (distance: number): string =>
    t('games.braking.metres', { distance: formatNumber(Number(distance.toFixed(1))) });

  return {
    formatDistance,
    describeOutcome({ round, stop, reactionMs, impactSpeedKmh, verdict }) {
      if (reactionMs === null) {
        return t('games.braking.notBraked', { speed: stop.speedKmh });
      }
      const seconds = formatNumber(Number((reactionMs / 1000).toFixed(2)));
      return verdict === 'collision'
        ? t('games.braking.impact', { seconds, speed: Math.max(1, Math.round(impactSpeedKmh)) })
        : t('games.braking.margin', {
            seconds,
            margin: formatDistance(round.hazardDistance - stop.stoppingDistance),
          });
    },
  };
}
