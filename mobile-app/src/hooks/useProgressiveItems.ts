import { useDeferredValue } from 'react';

/** The first `initialCount` items in a component's first frame, and all after a background render. */
export function useProgressiveItems<Item>(items: Item[], initialCount: number): Item[] {
  const isComplete = useDeferredValue(true, false);
  return isComplete ? items : items.slice(0, initialCount);
}
