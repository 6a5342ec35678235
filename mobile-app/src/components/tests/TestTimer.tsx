import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { splitDuration } from '../../models/attempts';
import { TimerBadge } from '../ui';

const TICK_INTERVAL_MS = 1000;
const WARNING_THRESHOLD_SEC = 5 * 60;

/** Holds the clock's state itself, so that a tick renders nothing else. */
export function TestTimer({ deadline }: { deadline: string }) {
  const { t } = useTranslation();
  const now = useNow(TICK_INTERVAL_MS);
  const remainingSec = Math.max(0, Math.ceil((Date.parse(deadline) - now.getTime()) / 1000));
  const { minutes, seconds } = splitDuration(remainingSec);
  const time = `${minutes}:${seconds}`;

  return (
    <TimerBadge
      time={time}
      label={t('tests.running.timeLeft', { time })}
      isRunningOut={remainingSec <= WARNING_THRESHOLD_SEC}
    />
  );
}
