import { hasLockTimedOut } from '../lockRules';

const START = { wallClockMs: Date.parse('2026-03-15T09:00:00Z'), monotonicMs: 5000 };

it.each([
  ['just under a minute', 59_999, 59_999, false],
  ['exactly a minute', 60_000, 60_000, true],
  ['an hour of sleep, which stops the monotonic clock', 3_600_000, 3000, true],
  ['a clock set to before the start', -3_600_000, 10_000, true],
  ['an hour, with the clock set back to just after the start', 10_000, 3_600_000, true],
  ['half a minute, with the clock set back by most of it', 5000, 30_000, true],
  ['a small correction of the wall clock', 9500, 10_000, false],
])(
  'decides whether to lock after %s',
  (_name, wallClockElapsedMs, monotonicElapsedMs, expected) => {
    const end = {
      wallClockMs: START.wallClockMs + wallClockElapsedMs,
      monotonicMs: START.monotonicMs + monotonicElapsedMs,
    };

    expect(hasLockTimedOut(START, end)).toBe(expected);
  },
);
