import type { BoardConfig, Selection } from '@mantel/common/board/config';
import type { Snapshot } from '@mantel/common/board/snapshot';
import { addCalendarDays, getZonedDate } from '@mantel/common/board/zonedTime';
import type { CalendarSource, EntityType } from '../services/calendarSource';
import { selectEvents, selectReminders } from './snapshotItems';

/** iOS can withhold background time for days, so a snapshot covers more days than are shown. */
const EXTRA_DAY_COUNT = 7;

export type ReadFailure = 'denied' | 'failed';
export type ReadFailures = Partial<Record<EntityType, ReadFailure>>;

export interface SnapshotInput {
  calendarSource: CalendarSource;
  config: BoardConfig;
  /** The snapshot last published for the same selection; its items stand in for unreadable ones. */
  previous: Snapshot | null;
  installationId: string;
  nowMs: number;
  timeZone: string;
}

export interface SnapshotBuild {
  snapshot: Snapshot;
  /** The selection of `config`, without the calendars and lists that have been deleted. */
  selection: Selection;
  readFailures: ReadFailures;
}

async function readSelected<Item>(
  source: CalendarSource,
  entityType: EntityType,
  selectedIds: string[],
  listItems: (ids: string[]) => Promise<Item[]>,
): Promise<{ ids: string[]; items: Item[]; failure?: ReadFailure }> {
  if (selectedIds.length === 0) return { ids: [], items: [] };
  try {
    if ((await source.getPermission(entityType)) !== 'granted') {
      return { ids: selectedIds, items: [], failure: 'denied' };
    }
    const calendars = await source.listCalendars(entityType);
    const ids = selectedIds.filter((id) => calendars.some((calendar) => calendar.id === id));
    return { ids, items: await listItems(ids) };
  } catch {
    return { ids: selectedIds, items: [], failure: 'failed' };
  }
}

export async function buildSnapshot(input: SnapshotInput): Promise<SnapshotBuild> {
  const { calendarSource, config, previous, installationId, nowMs, timeZone } = input;
  const today = getZonedDate(nowMs, timeZone);
  // The range starts yesterday, because a travelling phone can be a day ahead of the TV.
  const yesterday = addCalendarDays(today, -1);
  const endDate = addCalendarDays(today, config.daysToShow - 1 + EXTRA_DAY_COUNT);
  const range = { startDate: yesterday, endDate, timeZone };

  // The reads are sequential: on iOS, the first read after a grant invalidates earlier objects.
  const calendars = await readSelected(calendarSource, 'event', config.calendarIds, (ids) =>
    calendarSource.listEvents(ids, range),
  );
  const lists = await readSelected(calendarSource, 'reminder', config.reminderListIds, (ids) =>
    calendarSource.listReminders(ids, range),
  );

  const { events, rangeEnd } = calendars.failure
    ? (previous ?? { events: [], rangeEnd: yesterday })
    : selectEvents(calendars.items, config.redactedCalendarIds, range, nowMs);
  const hasOldItems = previous && (calendars.failure ?? lists.failure);

  return {
    snapshot: {
      id: 'current',
      sourceInstallationId: installationId,
      generatedAt: hasOldItems ? previous.generatedAt : new Date(nowMs).toISOString(),
      rangeStart: hasOldItems ? previous.rangeStart : today,
      rangeEnd,
      events,
      reminders: lists.failure ? (previous?.reminders ?? []) : selectReminders(lists.items, range),
    },
    selection: {
      calendarIds: calendars.ids,
      reminderListIds: lists.ids,
      // An unticked calendar stays here, so that it is still private when it is ticked again.
      redactedCalendarIds: config.redactedCalendarIds.filter(
        (id) => calendars.ids.includes(id) || !config.calendarIds.includes(id),
      ),
    },
    readFailures: { event: calendars.failure, reminder: lists.failure },
  };
}
