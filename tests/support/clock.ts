/** A Friday afternoon, at which the sample calendar's next event is 25 minutes away. */
const DEFAULT_TIME = '2027-05-14T15:35:00Z';

/** Starts a fake clock that keeps running, so that requests to the emulators still complete. */
export function startClock(time = DEFAULT_TIME): void {
  jest.useFakeTimers({
    now: Date.parse(time),
    advanceTimers: 5,
    doNotFake: ['nextTick', 'setImmediate', 'clearImmediate', 'queueMicrotask'],
  });
}
