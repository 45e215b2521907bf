import { useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../constants/time';

/** A timer does not follow a correction of the system clock, so the time is read in every second. */
const CHECK_INTERVAL_MS = 980;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function getMinuteStartMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function startChecking(): void {
  let minuteStartMs = getMinuteStartMs();
  timer = setInterval(() => {
    if (getMinuteStartMs() === minuteStartMs) return;
    minuteStartMs = getMinuteStartMs();
    listeners.forEach((listener) => listener());
  }, CHECK_INTERVAL_MS);
}

/** Calls `listener` when the minute changes. All listeners share one timer. */
export function subscribeToMinute(listener: () => void): () => void {
  if (listeners.size === 0) startChecking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Returns the start of the current minute, in epoch milliseconds. */
export function useMinuteClock(): number {
  return useSyncExternalStore(subscribeToMinute, getMinuteStartMs);
}
