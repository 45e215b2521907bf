import type { AccessoryState, DeviceKind } from '../../board/devices';
import type { IconName } from '../Icon';

export const DEVICE_ICONS: Record<DeviceKind, IconName> = {
  camera: 'videocam',
  light: 'bulb',
  plug: 'plug',
  switch: 'power',
  lock: 'lock-closed',
  door: 'door',
  garage: 'garage',
  contact: 'window',
  motion: 'walk',
  temperature: 'thermometer',
};

export function getAccessoryIcon({ kind, lockState, doorState }: AccessoryState): IconName {
  if (lockState === 'unlocked') return 'lock-open';
  if (lockState === 'jammed') return 'warning';
  if (doorState === 'open' && kind === 'door') return 'door-open';
  if (doorState === 'open' && kind === 'garage') return 'garage-open';
  return DEVICE_ICONS[kind];
}
