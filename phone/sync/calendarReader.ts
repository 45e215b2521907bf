import isEqual from 'lodash.isequal';
import { selectionSchema } from '@mantel/common/board/config';
import type { Snapshot } from '@mantel/common/board/snapshot';
import { buildSnapshot, type SnapshotBuild } from './buildSnapshot';
import type { SyncContext } from './syncContext';

export type CalendarReader = () => Promise<SnapshotBuild | null>;

export function hasSameContent(snapshot: Snapshot, other: Snapshot | null): boolean {
  return other !== null && isEqual({ ...snapshot, generatedAt: other.generatedAt }, other);
}

/** Returns a function that builds a snapshot of the current selection, one call at a time. */
export function createCalendarReader(context: SyncContext): CalendarReader {
  const { services, stored, transient, installationId } = context;
  let lastRead: Promise<SnapshotBuild | null> = Promise.resolve(null);

  async function readCalendars(): Promise<SnapshotBuild | null> {
    const config = context.getConfig();
    if (!config || !context.isSourceDevice()) return null;
    const build = await buildSnapshot({
      calendarSource: services.calendarSource,
      config,
      previous: stored.getState().publishedSnapshot ?? null,
      installationId,
      nowMs: Date.now(),
      timeZone: services.getLocaleSettings().timeZone,
    });

    // A calendar that was unticked or made private during the read must not be published.
    const isSelectionCurrent =
      context.isSourceDevice() &&
      isEqual(selectionSchema.parse(config), selectionSchema.parse(context.getConfig()));
    if (!isSelectionCurrent) return readCalendars();

    transient.setState(({ latestSnapshot }) => ({
      readFailures: build.readFailures,
      latestSnapshot: hasSameContent(build.snapshot, latestSnapshot)
        ? latestSnapshot
        : build.snapshot,
    }));
    return build;
  }

  return () => (lastRead = lastRead.then(readCalendars, readCalendars));
}
