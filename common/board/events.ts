import { DAY_MS } from '../constants/time';
import { BUSY_TITLE, type EventItem } from './snapshot';

export type MergedEvent = EventItem & {
  /** One for each calendar that has the event. */
  colors: string[];
  startMs: number;
  endMs: number;
};

/** Returns `events` by start, with those of equal title, start, end and location as one. */
export function mergeEvents(events: EventItem[]): MergedEvent[] {
  const eventsByKey = new Map<string, MergedEvent>();
  for (const event of events) {
    // Two "Busy" events at the same time are not known to be the same event.
    const key =
      event.title === BUSY_TITLE
        ? event.id
        : [event.start, event.end, event.title, event.location].join('\n');
    const merged = eventsByKey.get(key);
    if (!merged) {
      eventsByKey.set(key, {
        ...event,
        colors: [event.calendarColor],
        startMs: Date.parse(event.start),
        endMs: Date.parse(event.end),
      });
    } else if (!merged.colors.includes(event.calendarColor)) {
      merged.colors.push(event.calendarColor);
    }
  }
  return [...eventsByKey.values()].sort(
    (first, second) => first.startMs - second.startMs || first.endMs - second.endMs,
  );
}

/** Returns the timed events shorter than 24 h that have not ended at `nowMs`. */
export function selectAppointments(events: MergedEvent[], nowMs: number): MergedEvent[] {
  return events.filter(
    (event) => !event.allDay && event.endMs > nowMs && event.endMs - event.startMs < DAY_MS,
  );
}
