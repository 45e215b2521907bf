import type { BoardConfig } from './config';
import { mergeEvents, type MergedEvent } from './events';
import type { ReminderItem, Snapshot } from './snapshot';

/** The part of a snapshot that the board may show. */
export interface Schedule {
  events: MergedEvent[];
  reminders: ReminderItem[];
  /** The last date whose events are known; null when nothing has been published. */
  rangeEnd: string | null;
}

const EMPTY_SCHEDULE: Schedule = { events: [], reminders: [], rangeEnd: null };

/** Config arrives before its snapshot, so `snapshot` can belong to an earlier selection. */
export function buildSchedule(config: BoardConfig, snapshot: Snapshot | null): Schedule {
  if (!snapshot || snapshot.sourceInstallationId !== config.sourceDevice?.installationId) {
    return EMPTY_SCHEDULE;
  }
  return {
    events: config.calendarIds.length > 0 ? mergeEvents(snapshot.events) : [],
    reminders: config.reminderListIds.length > 0 ? snapshot.reminders : [],
    rangeEnd: snapshot.rangeEnd,
  };
}

export function isDateSynced({ rangeEnd }: Schedule, date: string): boolean {
  return rangeEnd !== null && date <= rangeEnd;
}
