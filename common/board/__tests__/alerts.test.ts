import { listAlertConditions, selectAlert } from '../alerts';
import type { AccessoryState } from '../devices';
import { createAccessoryState } from './fixtures';

/** Every state dates from time 0, and is keyed by the name of its device. */
function getAlert(nowMs: number, fieldsByName: Record<string, Partial<AccessoryState>>) {
  const states = Object.entries(fieldsByName).map(([id, fields]) =>
    createAccessoryState({ id, ...fields }),
  );
  const devices = states.map(({ id, kind }) => ({
    id,
    kind,
    name: id,
    roomName: 'Hallway',
    homeId: 'home',
    homeName: 'Home',
  }));
  return selectAlert(
    listAlertConditions(devices, new Map(states.map((state) => [state.id, state]))),
    nowMs,
  );
}

const UNLOCKED = { lockState: 'unlocked' } as const;
const JAMMED = { lockState: 'jammed' } as const;
const OPEN_GARAGE = { kind: 'garage', doorState: 'open' } as const;

it('ignores a lock that has been unlocked for 59 s', () => {
  expect(getAlert(59_000, { 'Front Door': UNLOCKED })).toBeNull();
});

it('names the lock and its room after 60 s', () => {
  expect(getAlert(60_000, { 'Front Door': UNLOCKED })).toEqual({
    kind: 'unlocked',
    title: 'Front Door unlocked · Hallway',
    detail: 'for 1 min',
  });
});

it('counts several unlocked doors', () => {
  expect(getAlert(60_000, { Front: UNLOCKED, Back: UNLOCKED })).toEqual({
    kind: 'unlocked',
    title: '2 doors unlocked',
    detail: 'Front, Back',
  });
});

it('raises a jammed lock at once', () => {
  expect(getAlert(0, { Front: JAMMED })).toEqual({
    kind: 'jammed',
    title: 'Lock jammed',
    detail: 'Front · Hallway',
  });
});

it('ranks jammed above unlocked', () => {
  expect(getAlert(60_000, { Front: UNLOCKED, Back: JAMMED })?.kind).toBe('jammed');
});

it('keeps the alert of a lock that stopped responding while unlocked', () => {
  expect(getAlert(60_000, { Front: { ...UNLOCKED, reachable: false } })?.title).toBe(
    'Front last seen unlocked · Hallway',
  );
});

it('ignores a garage that has been open for less than 10 minutes', () => {
  expect(getAlert(599_000, { Garage: OPEN_GARAGE })).toBeNull();
});

it.each(['door', 'garage'] as const)('raises a %s that has been open for 10 minutes', (kind) => {
  expect(getAlert(600_000, { Side: { kind, doorState: 'open' } })?.title).toBe(
    'Side open · Hallway',
  );
});

it('ranks unlocked above open', () => {
  expect(getAlert(600_000, { Garage: OPEN_GARAGE, Front: UNLOCKED })?.kind).toBe('unlocked');
});

it('ignores an open window', () => {
  expect(getAlert(600_000, { Skylight: { kind: 'contact', doorState: 'open' } })).toBeNull();
});
