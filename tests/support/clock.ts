// Fakes only `Date` and `performance`. Timers stay real, because tests use a real network.

const REAL_TIMER_APIS = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'setImmediate',
  'clearImmediate',
  'nextTick',
  'queueMicrotask',
  'hrtime',
  'requestAnimationFrame',
  'cancelAnimationFrame',
] as const;

/** Stops the wall clock at `instant`, and the monotonic clock, until the test ends. */
export function freezeClock(instant: string | Date = new Date()) {
  jest.useFakeTimers({ now: new Date(instant), doNotFake: [...REAL_TIMER_APIS] });
}

/** Moves both frozen clocks. `jest.setSystemTime` moves the wall clock alone. */
export function advanceClock(durationMs: number) {
  jest.advanceTimersByTime(durationMs);
}
