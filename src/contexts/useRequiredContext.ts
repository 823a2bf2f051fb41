import { type Context, useContext } from 'react';

/** Returns the value of `context`, or throws when the component has no provider above it. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider`);
  }
  return value;
}
