import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { useFormatters } from './useFormatters';
import { useNow } from './useNow';
import { type Battle, getTimeMarginSec } from '../models/battles';

interface BattleTexts {
  rivalName: string;
  timeLeft: string;
  /** The difference between the players' times, in seconds. */
  timeMargin: string;
}

export function useBattleTexts(battle: Battle): BattleTexts {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const minutes = Math.max(1, differenceInMinutes(battle.expiresAt, useNow()));

  return {
    rivalName: battle.rival.user?.username ?? t('forum.deletedUser'),
    timeLeft:
      minutes < 60
        ? t('battles.minutesLeft', { minutes })
        : t('battles.hoursLeft', { hours: Math.floor(minutes / 60) }),
    timeMargin: formatNumber(getTimeMarginSec(battle)),
  };
}
