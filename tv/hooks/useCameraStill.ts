import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { formatAge } from '@mantel/common/board/formatting';
import { MINUTE_MS, SECOND_MS } from '@mantel/common/constants/time';
import { useIsAppActive } from '@mantel/common/hooks/useIsAppActive';
import { useSession } from './useSession';

const STILL_INTERVAL_MS = 10 * SECOND_MS;
const MAX_UNLABELLED_AGE_MS = 30 * SECOND_MS;

interface StillState {
  loaded: { url: string; loadedAtMs: number } | null;
  loadingUrl: string | null;
  requestedAtMs: number;
  hasFailed: boolean;
}

const NO_STILL: StillState = { loaded: null, loadingUrl: null, requestedAtMs: 0, hasFailed: false };

function getAgeLabel({ loaded, requestedAtMs }: StillState): string | null {
  const ageMs = loaded ? requestedAtMs - loaded.loadedAtMs : 0;
  if (ageMs < MAX_UNLABELLED_AGE_MS) return null;
  return ageMs < MINUTE_MS ? `${Math.floor(ageMs / SECOND_MS)} s ago` : formatAge(ageMs);
}

export type CameraStill = ReturnType<typeof useCameraStill>;

/** Requests a still every 10 s while `isEnabled` and the screen is visible. */
export function useCameraStill(cameraId: string, isEnabled = true) {
  const { homeHub } = useSession().home;
  const isScreenFocused = useIsFocused();
  const isPolling = useIsAppActive() && isScreenFocused && isEnabled;
  const [state, setState] = useState(NO_STILL);

  useEffect(() => {
    if (!isPolling) return;
    function requestStill(): void {
      const loadingUrl = homeHub.getStillUrl(cameraId);
      const requestedAtMs = Date.now();
      setState((previous) => ({
        loaded: loadingUrl ? previous.loaded : null,
        loadingUrl,
        requestedAtMs,
        hasFailed: previous.hasFailed || !loadingUrl,
      }));
    }
    requestStill();
    const timer = setInterval(requestStill, STILL_INTERVAL_MS);
    const unsubscribeFromHomes = homeHub.subscribeToHomes(requestStill);
    return () => {
      clearInterval(timer);
      unsubscribeFromHomes();
    };
  }, [homeHub, cameraId, isPolling]);

  function finishRequest(url: string, outcome: 'loaded' | 'failed'): void {
    const hasFailed = outcome === 'failed';
    setState((previous) => {
      if (url !== previous.loadingUrl) return previous;
      const loaded = hasFailed ? previous.loaded : { url, loadedAtMs: previous.requestedAtMs };
      return { ...previous, loaded, loadingUrl: null, hasFailed };
    });
  }

  return {
    /** From bottom to top: the loaded still stays under the next one until that is decoded. */
    urls: [state.loaded?.url, state.loadingUrl].filter((url) => typeof url === 'string'),
    isUnreachable: state.hasFailed && !state.loaded,
    ageLabel: getAgeLabel(state),
    finishRequest,
  };
}
