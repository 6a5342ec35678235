let focusHolder: AbortController | undefined;

/** Aborts the previous holder's controller, so that one thing plays at a time. */
export function takeAudioFocus(): AbortController {
  focusHolder?.abort();
  focusHolder = new AbortController();
  return focusHolder;
}
