import { waitUntil } from '@mantel/dev-common/waitUntil';

/** Repeats `assertState` until it passes, and otherwise fails with its last error. */
export async function waitForExpectation(
  assertState: () => unknown,
  timeoutMs?: number,
): Promise<void> {
  async function isPassing(): Promise<boolean> {
    try {
      await assertState();
      return true;
    } catch {
      return false;
    }
  }
  await waitUntil(isPassing, timeoutMs).catch(assertState);
}
