interface PlaybackCallbacks {
  onEnd: () => void;
  onError: (error: unknown) => void;
}

/**
 * Runs `startPlayback` and settles when it ends, fails or `signal` aborts. `startPlayback` returns
 * the function that interrupts it.
 */
export async function playUntilAborted(
  signal: AbortSignal,
  startPlayback: (callbacks: PlaybackCallbacks) => () => void,
): Promise<void> {
  if (signal.aborted) {
    return;
  }
  let handleAbort = () => {};
  try {
    await new Promise<void>((resolve, reject) => {
      const interruptPlayback = startPlayback({ onEnd: resolve, onError: reject });
      handleAbort = () => {
        interruptPlayback();
        resolve();
      };
      signal.addEventListener('abort', handleAbort);
    });
  } finally {
    signal.removeEventListener('abort', handleAbort);
  }
}
