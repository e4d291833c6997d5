import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { formatLocalDay } from './dateFormatter';

function subscribeToDayChange(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function notifyAndReschedule(): void {
    onChange();
    clearTimeout(timer);
    timer = setTimeout(notifyAndReschedule, dayjs().add(1, 'day').startOf('day').diff());
  }

  notifyAndReschedule();
  // Timers are suspended while the app is in the background.
  const subscription = AppState.addEventListener('change', notifyAndReschedule);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the local date as YYYY-MM-DD and re-renders when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDayChange, () => formatLocalDay(new Date()));
}
