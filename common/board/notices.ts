import { DAY_MS } from '../constants/time';
import { SCHEMA_VERSION, type BoardConfig } from './config';
import type { Snapshot } from './snapshot';

const STALE_SNAPSHOT_AGE_MS = DAY_MS;

export type Notice = 'staleSnapshot' | 'newerSchema';

export function listNotices(
  config: BoardConfig,
  snapshot: Snapshot | null,
  nowMs: number,
): Notice[] {
  const notices: Notice[] = [];
  const hasSelection = config.calendarIds.length + config.reminderListIds.length > 0;
  const snapshotAgeMs = snapshot ? nowMs - Date.parse(snapshot.generatedAt) : 0;
  if (hasSelection && snapshotAgeMs > STALE_SNAPSHOT_AGE_MS) notices.push('staleSnapshot');
  if (config.schemaVersion > SCHEMA_VERSION) notices.push('newerSchema');
  return notices;
}
