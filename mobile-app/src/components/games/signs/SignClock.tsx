import { useTranslation } from 'react-i18next';

import { useElapsedMs } from '../../../hooks/gameTimers';
import { SIGN_GAME_DURATION_MS } from '../../../models/signGame';
import { ProgressBar, TimerBadge } from '../../ui';

const RUNNING_OUT_MS = 10_000;

interface SignClockProps {
  /** The time that was left when the clock last stopped. */
  remainingMs: number;
  isRunning: boolean;
}

function useCountdownMs({ remainingMs, isRunning }: SignClockProps): number {
  return Math.max(0, remainingMs - useElapsedMs(isRunning));
}

export function SignClockBadge(props: SignClockProps) {
  const { t } = useTranslation();
  const countdownMs = useCountdownMs(props);
  const seconds = Math.ceil(countdownMs / 1000);

  return (
    <TimerBadge
      time={String(seconds).padStart(2, '0')}
      label={t('games.signs.secondsLeft', { count: seconds })}
      isRunningOut={countdownMs <= RUNNING_OUT_MS}
    />
  );
}

export function SignClockBar(props: SignClockProps) {
  const { t } = useTranslation();
  const countdownMs = useCountdownMs(props);

  return (
    <ProgressBar
      fraction={countdownMs / SIGN_GAME_DURATION_MS}
      label={t('games.signs.timeLeft')}
      tone={countdownMs <= RUNNING_OUT_MS ? 'danger' : 'accent'}
    />
  );
}
