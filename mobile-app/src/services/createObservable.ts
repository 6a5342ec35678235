import { createEmitter } from './createEmitter';

/** A value outside React, in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const changes = createEmitter();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      changes.emit();
    },
    subscribe: changes.subscribe,
  };
}
