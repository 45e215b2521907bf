import { isPermissionDenied } from '@mantel/common/firebase/errors';
import type { CalendarReader } from './calendarReader';
import { publishChanges } from './publishSteps';
import type { SyncContext } from './syncContext';

const PUBLISH_DEBOUNCE_MS = 2_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Decides when to publish, and keeps at most one write in flight. */
export function createPublisher(context: SyncContext, readCalendars: CalendarReader) {
  const { transient, signal } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let nextRequest: { isForced: boolean } | null = null;
  let lastRun = Promise.resolve();

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function schedulePublish(delayMs = PUBLISH_DEBOUNCE_MS): void {
    cancelTimer();
    if (!signal.aborted) timer = setTimeout(() => requestPublish(), delayMs);
  }

  async function runNextRequest(): Promise<void> {
    const request = nextRequest;
    nextRequest = null;
    const { isRefused, isConnected } = transient.getState();
    if (!request || signal.aborted) return;
    // A write that is issued offline cannot be withdrawn, so only the preview is refreshed.
    if (isRefused || !isConnected) return void readCalendars();
    try {
      await publishChanges(context, readCalendars, request.isForced);
      transient.setState({ writeStatus: 'idle' });
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch (error) {
      if (isPermissionDenied(error)) {
        return transient.setState({ writeStatus: 'idle', isRefused: true });
      }
      transient.setState({ writeStatus: 'stalled' });
      schedulePublish(retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  /** Publishes after the current run. Requests that arrive during a run are served together. */
  function requestPublish({ isForced = false } = {}): Promise<void> {
    cancelTimer();
    if (!nextRequest) lastRun = lastRun.then(runNextRequest);
    nextRequest = { isForced: isForced || nextRequest?.isForced === true };
    return lastRun;
  }

  signal.addEventListener('abort', cancelTimer);
  return { requestPublish, schedulePublish, isPublishScheduled: () => timer !== undefined };
}
