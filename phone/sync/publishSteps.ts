import isEqual from 'lodash.isequal';
import { DEFAULT_CONFIG, selectionSchema, type Selection } from '@mantel/common/board/config';
import { applyPatch, isPatchEmpty, subtractPatch } from '@mantel/common/board/configPatch';
import type { Snapshot } from '@mantel/common/board/snapshot';
import { HOUR_MS } from '@mantel/common/constants/time';
import { verifyAccount } from '@mantel/common/firebase/authService';
import { fetchConfig, fetchSnapshot } from '@mantel/common/firebase/boardReadService';
import {
  createConfigIfMissing,
  writeConfigPatch,
  writeSnapshot,
} from '@mantel/common/firebase/boardWriteService';
import { REQUEST_TIMEOUT_MS } from '@mantel/common/firebase/database';
import { isPermissionDenied } from '@mantel/common/firebase/errors';
import { hasSameContent, type CalendarReader } from './calendarReader';
import { dropDeletedDevices, saveSelection } from './edits';
import { applyServerConfig } from './serverListeners';
import type { SyncContext } from './syncContext';

/** An identical snapshot is rewritten at this age, so that the TV does not take it for stale. */
const HEARTBEAT_INTERVAL_MS = 6 * HOUR_MS;

/** The SDK retries a pending write itself, so the timeout only changes the status. */
async function trackWrite({ transient, signal }: SyncContext, write: Promise<void>): Promise<void> {
  transient.setState({ writeStatus: 'writing' });
  const timer = setTimeout(
    () => transient.setState({ writeStatus: 'stalled' }),
    REQUEST_TIMEOUT_MS,
  );
  const cancelTimer = () => clearTimeout(timer);
  // A write that is pending at sign-out never settles.
  signal.addEventListener('abort', cancelTimer);
  try {
    await write;
  } finally {
    cancelTimer();
    signal.removeEventListener('abort', cancelTimer);
  }
}

async function publishPatch(context: SyncContext): Promise<void> {
  const { stored, database, services } = context;
  if (isPatchEmpty(context.getPendingPatch())) return;
  if (!stored.getState().serverConfig) {
    // The config can be missing because another device has deleted the account.
    await trackWrite(context, verifyAccount(services.firebase));
    await trackWrite(context, createConfigIfMissing(database));
  }

  const patch = context.getPendingPatch();
  const sent = stored.getState();
  const newPhoto = patch.wallpaper?.photoAssetRef ? sent.photo : null;
  await trackWrite(context, writeConfigPatch(database, patch, newPhoto));

  // The write resolves before the listener's update, so its values move to the server copy here.
  stored.setState(({ serverConfig, pendingEdit, pendingSelection }) => ({
    serverConfig: applyPatch(serverConfig ?? DEFAULT_CONFIG, patch),
    lastPublishedAtMs: Date.now(),
    pendingEdit: subtractPatch(pendingEdit, sent.pendingEdit),
    pendingSelection: pendingSelection === sent.pendingSelection ? null : pendingSelection,
  }));
}

/** After a new sign-in, the source device needs its earlier items in case calendars cannot be read. */
async function restorePublishedSnapshot({
  stored,
  database,
  installationId,
  isSourceDevice,
}: SyncContext): Promise<void> {
  const isUnknown = () => stored.getState().publishedSnapshot === undefined;
  if (!isSourceDevice() || !isUnknown()) return;
  const snapshot = await fetchSnapshot(database);
  const isOwn = snapshot?.sourceInstallationId === installationId;
  if (isUnknown()) stored.setState({ publishedSnapshot: isOwn ? snapshot : null });
}

function isPublished(snapshot: Snapshot, published?: Snapshot | null): boolean {
  if (!published) return false;
  // The TV drops an event at its end by itself, so that alone needs no write.
  const events = published.events.filter(({ allDay, end }) => allDay || end > snapshot.generatedAt);
  if (!hasSameContent(snapshot, { ...published, events })) return false;
  return (
    Date.parse(snapshot.generatedAt) - Date.parse(published.generatedAt) < HEARTBEAT_INTERVAL_MS
  );
}

async function publishSnapshot(context: SyncContext, snapshot: Snapshot): Promise<void> {
  const { stored, database } = context;
  try {
    await trackWrite(context, writeSnapshot(database, snapshot));
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
    // The rules refuse the snapshot of a device that is no longer the source.
    applyServerConfig(context, await fetchConfig(database));
    if (context.isSourceDevice()) throw error;
    return;
  }
  stored.setState(({ pendingSelection }) => ({
    publishedSnapshot: pendingSelection ? null : snapshot,
    lastPublishedAtMs: Date.now(),
  }));
}

/** Saving a selection claims the source, so a takeover that has not arrived yet is ruled out first. */
async function dropDeletedCalendars(
  context: SyncContext,
  remainingSelection: Selection,
): Promise<void> {
  applyServerConfig(context, await fetchConfig(context.database));
  if (context.isSourceDevice() && !context.stored.getState().pendingSelection) {
    saveSelection(context, remainingSelection);
  }
}

/** Writes the pending patch and then, if it has changed or `isForced`, the snapshot. */
export async function publishChanges(
  context: SyncContext,
  readCalendars: CalendarReader,
  isForced: boolean,
): Promise<void> {
  dropDeletedDevices(context);
  await publishPatch(context);
  await restorePublishedSnapshot(context);

  const build = await readCalendars();
  const { pendingSelection, publishedSnapshot } = context.stored.getState();
  // A selection that was edited meanwhile has its own publish scheduled.
  if (!build || pendingSelection) return;
  if (!isEqual(build.selection, selectionSchema.parse(context.getConfig()))) {
    await dropDeletedCalendars(context, build.selection);
    return publishChanges(context, readCalendars, isForced);
  }
  if (isForced || !isPublished(build.snapshot, publishedSnapshot)) {
    await publishSnapshot(context, build.snapshot);
  }
}
