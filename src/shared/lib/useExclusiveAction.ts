import { useLayoutEffect, useRef, useState } from 'react';

export interface ExclusiveAction<Input = void> {
  run: (input: Input) => void;
  isRunning: boolean;
}

/**
 * Ignores calls while `action` is in progress. `action` must handle its own errors. Its `retry`
 * argument runs the action of the latest render, so a late retry never uses stale data.
 */
export function useExclusiveAction<Input = void>(
  action: (input: Input, retry: () => void) => Promise<void>,
): ExclusiveAction<Input> {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state update renders, so the guard is a ref.
  const isRunningRef = useRef(false);
  const latestActionRef = useRef(action);

  useLayoutEffect(() => {
    latestActionRef.current = action;
  });

  function run(input: Input): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    const completion = latestActionRef.current(input, () => run(input));
    void completion.finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { run, isRunning };
}
