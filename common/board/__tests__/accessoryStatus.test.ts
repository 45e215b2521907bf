import { getAccessoryStatus, sortByAttention } from '../accessoryStatus';
import type { AccessoryState } from '../devices';
import { createAccessoryState } from './fixtures';

it.each<[Partial<AccessoryState>, string, string]>([
  [{ kind: 'light', on: true, brightness: 40 }, 'On · 40 %', 'lit'],
  [{ kind: 'light', on: true, brightness: 100 }, 'On', 'lit'],
  [{ kind: 'light', on: false, brightness: 40 }, 'Off', 'idle'],
  [{ kind: 'light' }, 'Unknown', 'idle'],
  [{ kind: 'plug', on: true }, 'On', 'powered'],
  [{ kind: 'switch', on: false }, 'Off', 'idle'],
  [{ kind: 'lock', lockState: 'locked' }, 'Locked', 'idle'],
  [{ kind: 'lock', lockState: 'unlocked' }, 'Unlocked', 'alert'],
  [{ kind: 'lock', lockState: 'jammed' }, 'Jammed', 'alert'],
  [{ kind: 'lock', lockState: 'unknown' }, 'Unknown', 'idle'],
  [{ kind: 'lock', lockState: 'locked', reachable: false }, 'No response', 'unreachable'],
  [{ kind: 'door', doorState: 'open' }, 'Open', 'alert'],
  [{ kind: 'door', doorState: 'closed' }, 'Closed', 'idle'],
  [{ kind: 'garage', doorState: 'opening' }, 'Opening', 'triggered'],
  [{ kind: 'garage', doorState: 'closing' }, 'Closing', 'triggered'],
  [{ kind: 'contact', doorState: 'open' }, 'Open', 'triggered'],
  [{ kind: 'motion', on: true }, 'Motion', 'triggered'],
  [{ kind: 'motion', on: false }, 'No motion', 'idle'],
  [{ kind: 'temperature', tempC: 21.4 }, '21°', 'idle'],
  [{ kind: 'temperature' }, 'Unknown', 'idle'],
])('shows %j as "%s" in the %s tone', (fields, label, tone) => {
  expect(getAccessoryStatus(createAccessoryState(fields), 'celsius')).toEqual({ label, tone });
});

it('sorts alerting accessories before unreachable ones, and those before the rest', () => {
  const states = new Map([
    ['locked', createAccessoryState({ lockState: 'locked' })],
    ['unreachable', createAccessoryState({ reachable: false })],
    ['unlocked', createAccessoryState({ lockState: 'unlocked' })],
  ]);

  expect(sortByAttention([...states.keys()], states)).toEqual([
    'unlocked',
    'unreachable',
    'locked',
  ]);
});
