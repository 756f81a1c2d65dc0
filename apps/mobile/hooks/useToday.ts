import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localClock, type CalendarDate } from '@memorial/core';

// Looking twice a minute also notices a changed clock or zone, which one timer set for midnight would not.
export function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, 30_000);
  const foreground = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** Today in the phone's zone, or by another clock such as `japanClock`. It changes at midnight. */
export const useToday = (clock = localClock): CalendarDate =>
  useSyncExternalStore(watchClock, () => clock(new Date()).date);
