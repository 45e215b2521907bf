const POLL_INTERVAL_MS = 10;
const DEFAULT_TIMEOUT_MS = 45_000;

// Captured at import, so that waiting also works in a test with fake timers.
const setRealTimeout = setTimeout;
const getRealTimeMs = Date.now;

export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setRealTimeout(resolve, durationMs));
}

export function waitIndefinitely(): Promise<never> {
  return new Promise(() => undefined);
}

/** Resolves with the first truthy result of `getValue`. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<NonNullable<Value>> {
  const deadlineMs = getRealTimeMs() + timeoutMs;
  while (getRealTimeMs() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await waitForDuration(POLL_INTERVAL_MS);
  }
  throw new Error(`The condition was not met within ${timeoutMs} ms: ${getValue.toString()}`);
}
