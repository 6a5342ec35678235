import { type Context, createContext, use } from 'react';

/** Creates a context and a hook that throws when no provider is above the caller. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(context);
    if (value === null) {
      throw new Error(`${name} has no value; render its provider above this component.`);
    }
    return value;
  }

  return [context, useRequiredContext];
}
