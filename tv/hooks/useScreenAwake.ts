import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useIsAppActive } from '@mantel/common/hooks/useIsAppActive';

const KEEP_AWAKE_TAG = 'board';

// Both calls reject while Android has no activity; the next foreground repeats them.
function releaseWakeLock(): Promise<void> {
  return deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
}

/** Android sets the window flag only when no tag is held, so a recreated activity needs both calls. */
async function renewWakeLock(): Promise<void> {
  await releaseWakeLock();
  await activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
}

export function useScreenAwake(): void {
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (!isAppActive) return;
    const renewal = renewWakeLock();
    return () => void renewal.then(releaseWakeLock);
  }, [isAppActive]);
}
