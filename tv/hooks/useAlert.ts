import { useCallback, useMemo } from 'react';
import { listAlertConditions, selectAlert, type Alert } from '@mantel/common/board/alerts';
import type { DeviceRef } from '@mantel/common/board/devices';
import type { HomeHub } from '@mantel/common/home/homeHub';
import { useExternalValue } from '@mantel/common/hooks/useExternalValue';
import { useHomeHub } from '@mantel/common/hooks/useHomeHub';
import { subscribeToMinute } from '@mantel/common/hooks/useMinuteClock';
import { useSession } from './useSession';

/** Calls `listener` when a state changes, a condition's delay ends, or its duration grows. */
function subscribeToAlertChanges(homeHub: HomeHub, devices: DeviceRef[], listener: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleChange(): void {
    const delaysMs = listAlertConditions(devices, homeHub.getAccessoryStates())
      .map(({ raisedAtMs }) => raisedAtMs - Date.now())
      .filter((delayMs) => delayMs > 0);
    clearTimeout(timer);
    if (delaysMs.length > 0) timer = setTimeout(handleChange, Math.min(...delaysMs));
    listener();
  }

  handleChange();
  const unsubscribeFromStates = homeHub.subscribeToAccessoryStates(handleChange);
  const unsubscribeFromMinute = subscribeToMinute(listener);
  return () => {
    clearTimeout(timer);
    unsubscribeFromStates();
    unsubscribeFromMinute();
  };
}

export function useAlert(accessoryIds: string[]): Alert | null {
  const { homeHub } = useSession().home;
  const { listing } = useHomeHub(homeHub);
  const devices = useMemo(
    () => (listing.hub ? listing.devices.filter(({ id }) => accessoryIds.includes(id)) : []),
    [listing, accessoryIds],
  );
  return useExternalValue(
    useCallback(
      (listener) => subscribeToAlertChanges(homeHub, devices, listener),
      [homeHub, devices],
    ),
    () => selectAlert(listAlertConditions(devices, homeHub.getAccessoryStates()), Date.now()),
  );
}
