import { AppState } from 'react-native';

/** Calls `listener` every `intervalMs`, and on foreground, since timers stop in the background. */
export function subscribeToClock(listener: () => void, intervalMs = 60_000): () => void {
  const timer = setInterval(listener, intervalMs);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
