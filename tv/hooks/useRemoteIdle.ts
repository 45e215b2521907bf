import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Returns whether `timeoutMs` has passed since the last key press or, at first, since mounting. */
export function useRemoteIdle(timeoutMs: number, { startsIdle = false } = {}): boolean {
  const { remoteControl } = useServices();
  const [isIdle, setIsIdle] = useState(startsIdle);

  useEffect(() => {
    const startTimer = () => setTimeout(() => setIsIdle(true), timeoutMs);
    let timer = startsIdle ? undefined : startTimer();
    const unsubscribeFromKeys = remoteControl.subscribeToKeys(() => {
      setIsIdle(false);
      clearTimeout(timer);
      timer = startTimer();
    });
    return () => {
      clearTimeout(timer);
      unsubscribeFromKeys();
    };
  }, [remoteControl, timeoutMs, startsIdle]);

  return isIdle;
}
