import { useCallback, useEffect, useRef } from 'react';

const REPEAT_INTERVAL_MS = 90;

interface HoldRepeat {
  startRepeating: () => void;
  stopRepeating: () => void;
}

/** Repeats `applyStep` from `startRepeating` until `stopRepeating` or until it returns false. */
export function useHoldRepeat(applyStep: () => boolean): HoldRepeat {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const stopRepeating = useCallback(() => clearTimeout(timerRef.current), []);

  function startRepeating(): void {
    if (applyStep()) timerRef.current = setTimeout(startRepeating, REPEAT_INTERVAL_MS);
  }

  useEffect(() => stopRepeating, [stopRepeating]);
  return { startRepeating, stopRepeating };
}
