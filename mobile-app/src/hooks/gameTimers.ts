import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

const TICK_INTERVAL_MS = 200;

/** Calls `onTimeout` after `delayMs`. A null `delayMs` cancels the timeout. */
export function useTimeout(onTimeout: () => void, delayMs: number | null): void {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (delayMs === null) {
      return undefined;
    }
    const timeoutId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs]);
}

/** Each time that `isRunning` turns false, reports for how long it was true. It does not tick. */
export function useStopwatch(onStop: (elapsedMs: number) => void, isRunning: boolean): void {
  const handleStop = useEffectEvent(onStop);

  useLayoutEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const startTime = performance.now();
    return () => handleStop(performance.now() - startTime);
  }, [isRunning]);
}

/** The time since `isRunning` turned true, or 0 while it is false. Each tick renders the caller. */
export function useElapsedMs(isRunning: boolean): number {
  const [elapsedMs, setElapsedMs] = useState(0);

  useLayoutEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const startTime = performance.now();
    const intervalId = setInterval(
      () => setElapsedMs(performance.now() - startTime),
      TICK_INTERVAL_MS,
    );
    return () => {
      clearInterval(intervalId);
      setElapsedMs(0);
    };
  }, [isRunning]);

  return elapsedMs;
}
