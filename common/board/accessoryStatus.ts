import type { AccessoryState, DoorState, LockState } from './devices';
import { formatTemperature } from './formatting';
import type { LocaleSettings } from './locale';

export type AccessoryTone = 'idle' | 'lit' | 'powered' | 'triggered' | 'alert' | 'unreachable';

export interface AccessoryStatus {
  label: string;
  tone: AccessoryTone;
}

export const NO_RESPONSE_STATUS: AccessoryStatus = { label: 'No response', tone: 'unreachable' };
const UNKNOWN_STATUS: AccessoryStatus = { label: 'Unknown', tone: 'idle' };
const OFF_STATUS: AccessoryStatus = { label: 'Off', tone: 'idle' };

const LOCK_STATUSES: Record<LockState, AccessoryStatus> = {
  locked: { label: 'Locked', tone: 'idle' },
  unlocked: { label: 'Unlocked', tone: 'alert' },
  jammed: { label: 'Jammed', tone: 'alert' },
  unknown: UNKNOWN_STATUS,
};

const DOOR_STATUSES: Record<DoorState, AccessoryStatus> = {
  open: { label: 'Open', tone: 'alert' },
  closed: { label: 'Closed', tone: 'idle' },
  opening: { label: 'Opening', tone: 'triggered' },
  closing: { label: 'Closing', tone: 'triggered' },
  unknown: UNKNOWN_STATUS,
};

function selectBinaryStatus(
  { on }: AccessoryState,
  onStatus: AccessoryStatus,
  offStatus = OFF_STATUS,
): AccessoryStatus {
  if (on === undefined) return UNKNOWN_STATUS;
  return on ? onStatus : offStatus;
}

export function getAccessoryStatus(
  state: AccessoryState,
  temperatureUnit: LocaleSettings['temperatureUnit'],
): AccessoryStatus {
  if (!state.reachable) return NO_RESPONSE_STATUS;
  const { brightness = 100, lockState = 'unknown', doorState = 'unknown', tempC } = state;

  switch (state.kind) {
    case 'light':
      return selectBinaryStatus(state, {
        label: brightness < 100 ? `On · ${brightness} %` : 'On',
        tone: 'lit',
      });
    case 'plug':
    case 'switch':
      return selectBinaryStatus(state, { label: 'On', tone: 'powered' });
    case 'motion':
      return selectBinaryStatus(
        state,
        { label: 'Motion', tone: 'triggered' },
        { label: 'No motion', tone: 'idle' },
      );
    case 'lock':
      return LOCK_STATUSES[lockState];
    case 'door':
    case 'garage':
      return DOOR_STATUSES[doorState];
    case 'contact':
      return doorState === 'open' ? { label: 'Open', tone: 'triggered' } : DOOR_STATUSES[doorState];
    case 'temperature':
      return tempC === undefined
        ? UNKNOWN_STATUS
        : { label: formatTemperature(tempC, temperatureUnit), tone: 'idle' };
  }
}

/** Returns `accessoryIds` with alerting accessories first, then unreachable ones, then the rest. */
export function sortByAttention(
  accessoryIds: string[],
  states: ReadonlyMap<string, AccessoryState>,
): string[] {
  function getRank(id: string): number {
    const state = states.get(id);
    if (!state?.reachable) return 1;
    return getAccessoryStatus(state, 'celsius').tone === 'alert' ? 0 : 2;
  }
  return [...accessoryIds].sort((first, second) => getRank(first) - getRank(second));
}
