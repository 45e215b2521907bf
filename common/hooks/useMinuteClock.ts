import { useSyncExternalStore } from 'react';
import { MINUTE_MS, SECOND_MS } from '../constants/time';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function getMinuteStartMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

// A timer does not follow a correction of the system clock, so the time is read each second.
function scheduleCheck(): void {
  const minuteStartMs = getMinuteStartMs();
  timer = setTimeout(
    () => {
      scheduleCheck();
      if (getMinuteStartMs() !== minuteStartMs) listeners.forEach((listener) => listener());
    },
    SECOND_MS - (Date.now() % SECOND_MS),
  );
}

/** Calls `listener` when the minute changes. All listeners share one timer. */
export function subscribeToMinute(listener: () => void): () => void {
  if (listeners.size === 0) scheduleCheck();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearTimeout(timer);
  };
}

/** Returns the start of the current minute, in epoch milliseconds. */
export function useMinuteClock(): number {
  return useSyncExternalStore(subscribeToMinute, getMinuteStartMs);
}
