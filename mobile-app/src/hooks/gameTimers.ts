import { useEffect, useEffectEvent } from 'react';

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

/** While `isRunning`, and once when it stops, reports the time since the previous report. */
export function useTicker(onTick: (elapsedMs: number) => void, isRunning: boolean): void {
  const handleTick = useEffectEvent(onTick);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    let previousTime = performance.now();
    const reportElapsedTime = (): void => {
      const time = performance.now();
      handleTick(time - previousTime);
      previousTime = time;
    };
    const intervalId = setInterval(reportElapsedTime, TICK_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      reportElapsedTime();
    };
  }, [isRunning]);
}
