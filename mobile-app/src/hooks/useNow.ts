import { useEffect, useState } from 'react';

import { subscribeToClock } from '../services/clock';

/** The current time. The caller renders again every `intervalMs`, by default every minute. */
export function useNow(intervalMs?: number): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => subscribeToClock(() => setNow(new Date()), intervalMs), [intervalMs]);
  return now;
}
