import { MINUTE_MS } from '../constants/time';
import type { AccessoryState, DeviceRef } from './devices';
import { formatDuration } from './formatting';

/** By rank, highest first. */
const ALERT_KINDS = ['jammed', 'unlocked', 'open'] as const;

export type AlertKind = (typeof ALERT_KINDS)[number];

const ALERT_DELAYS_MS: Record<AlertKind, number> = {
  jammed: 0,
  unlocked: MINUTE_MS,
  open: 10 * MINUTE_MS,
};

/** An accessory in a state that raises an alert once it has lasted long enough. */
export interface AlertCondition {
  kind: AlertKind;
  device: DeviceRef;
  state: AccessoryState;
  raisedAtMs: number;
}

export interface Alert {
  kind: AlertKind;
  title: string;
  detail: string;
}

function getAlertKind({ kind, lockState, doorState }: AccessoryState): AlertKind | null {
  if (lockState === 'jammed' || lockState === 'unlocked') return lockState;
  return (kind === 'door' || kind === 'garage') && doorState === 'open' ? 'open' : null;
}

export function listAlertConditions(
  devices: DeviceRef[],
  states: ReadonlyMap<string, AccessoryState>,
): AlertCondition[] {
  return devices.flatMap((device) => {
    const state = states.get(device.id);
    const kind = state && getAlertKind(state);
    if (!kind) return [];
    return [{ kind, device, state, raisedAtMs: state.changedAtMs + ALERT_DELAYS_MS[kind] }];
  });
}

function joinParts(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function describeCondition({ kind, device, state }: AlertCondition, nowMs: number): Alert {
  if (kind === 'jammed') {
    return { kind, title: 'Lock jammed', detail: joinParts(device.name, device.roomName) };
  }
  const status = state.reachable ? kind : `last seen ${kind}`;
  return {
    kind,
    title: joinParts(`${device.name} ${status}`, device.roomName),
    detail: state.reachable ? `for ${formatDuration(nowMs - state.changedAtMs)}` : '',
  };
}

function describeConditions(kind: AlertKind, conditions: AlertCondition[]): Alert {
  const names = conditions.map(({ device, state }) =>
    state.reachable ? device.name : `${device.name} (last seen ${kind})`,
  );
  const title = kind === 'jammed' ? 'Lock jammed' : `${conditions.length} doors ${kind}`;
  return { kind, title, detail: names.join(', ') };
}

/** Returns the banner for the highest-ranked conditions that are raised at `nowMs`. */
export function selectAlert(conditions: AlertCondition[], nowMs: number): Alert | null {
  for (const kind of ALERT_KINDS) {
    const raised = conditions.filter(
      (condition) => condition.kind === kind && condition.raisedAtMs <= nowMs,
    );
    if (raised.length > 1) return describeConditions(kind, raised);
    if (raised[0]) return describeCondition(raised[0], nowMs);
  }
  return null;
}
