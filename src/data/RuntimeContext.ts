import {createContext, useContext, useSyncExternalStore} from 'react';

import type {Match} from 'rules/types';

import type {Runtime} from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime requires a RuntimeContext provider');
  }
  return runtime;
}

/** A primitive that depends on the time. The component renders only when it changes. */
export function useTimedValue<Value extends string | number | boolean | null>(
  selectValue: (match: Match, nowMs: number) => Value,
): Value {
  const {ticker} = useRuntime();
  return useSyncExternalStore(ticker.addListener, () => {
    const {match, nowMs} = ticker.getSnapshot();
    return selectValue(match, nowMs);
  });
}
