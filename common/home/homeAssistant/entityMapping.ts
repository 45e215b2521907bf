import type { HassEntityState } from 'home-assistant-js-websocket';
import isEqual from 'lodash.isequal';
import type {
  AccessoryKind,
  AccessoryState,
  DeviceKind,
  DoorState,
  LockState,
} from '../../board/devices';

const MAX_HUB_BRIGHTNESS = 255;

/** Keyed by domain, or by `domain/device_class`, which takes precedence. */
const DEVICE_KINDS: Record<string, DeviceKind> = {
  camera: 'camera',
  light: 'light',
  switch: 'switch',
  'switch/outlet': 'plug',
  lock: 'lock',
  'cover/door': 'door',
  'cover/gate': 'door',
  'cover/garage': 'garage',
  'binary_sensor/door': 'door',
  'binary_sensor/garage_door': 'garage',
  'binary_sensor/window': 'contact',
  'binary_sensor/opening': 'contact',
  'binary_sensor/motion': 'motion',
  'binary_sensor/occupancy': 'motion',
  'sensor/temperature': 'temperature',
  climate: 'temperature',
};

const POWER_STATES: Record<string, boolean> = { on: true, off: false };

/** A lock that is moving or unlatched does not secure its door. */
const LOCK_STATES: Record<string, LockState> = {
  locked: 'locked',
  jammed: 'jammed',
  unlocked: 'unlocked',
  locking: 'unlocked',
  unlocking: 'unlocked',
  open: 'unlocked',
  opening: 'unlocked',
};

const DOOR_STATES: Record<string, DoorState> = {
  on: 'open',
  off: 'closed',
  open: 'open',
  closed: 'closed',
  opening: 'opening',
  closing: 'closing',
};

export function getDeviceKind({ entity_id, attributes }: HassEntityState): DeviceKind | undefined {
  const domain = entity_id.slice(0, entity_id.indexOf('.'));
  return DEVICE_KINDS[`${domain}/${attributes.device_class}`] ?? DEVICE_KINDS[domain];
}

/** Returns undefined when `value` is neither a number nor a numeric string. */
export function convertToCelsius(value: unknown, unit: string | undefined): number | undefined {
  const degrees = Number.parseFloat(String(value));
  if (!Number.isFinite(degrees)) return undefined;
  if (unit === '°F') return (degrees - 32) / 1.8;
  return unit === 'K' ? degrees - 273.15 : degrees;
}

function convertBrightness(hubBrightness: unknown): number | undefined {
  if (typeof hubBrightness !== 'number') return undefined;
  return Math.max(1, Math.round((hubBrightness * 100) / MAX_HUB_BRIGHTNESS));
}

function readValues(
  kind: AccessoryKind,
  { entity_id, state, attributes }: HassEntityState,
  hubTemperatureUnit: string,
): Partial<AccessoryState> {
  switch (kind) {
    case 'light':
      return { on: POWER_STATES[state], brightness: convertBrightness(attributes.brightness) };
    case 'plug':
    case 'switch':
    case 'motion':
      return { on: POWER_STATES[state] };
    case 'lock':
      return { lockState: LOCK_STATES[state] ?? 'unknown' };
    case 'door':
    case 'garage':
    case 'contact':
      return { doorState: DOOR_STATES[state] ?? 'unknown' };
    case 'temperature':
      return {
        tempC: entity_id.startsWith('climate.')
          ? convertToCelsius(attributes.current_temperature, hubTemperatureUnit)
          : convertToCelsius(state, attributes.unit_of_measurement),
      };
  }
}

/** Returns the state of `entity`, or `previous` itself when nothing has changed. */
export function mapAccessoryState(
  { id, kind }: { id: string; kind: AccessoryKind },
  entity: HassEntityState,
  hubTemperatureUnit: string,
  previous?: AccessoryState,
): AccessoryState {
  // `last_changed` uses the hub's clock and restarts with the hub, so it only seeds the time.
  const changedAtMs = previous?.reachable
    ? Date.now()
    : Math.min(Date.parse(entity.last_changed), Date.now());
  const state: AccessoryState =
    entity.state === 'unavailable'
      ? { changedAtMs, ...previous, id, kind, reachable: false }
      : { changedAtMs, id, kind, reachable: true, ...readValues(kind, entity, hubTemperatureUnit) };

  if (!previous) return state;
  if (state.lockState === previous.lockState && state.doorState === previous.doorState) {
    state.changedAtMs = previous.changedAtMs;
  }
  return isEqual(state, previous) ? previous : state;
}
