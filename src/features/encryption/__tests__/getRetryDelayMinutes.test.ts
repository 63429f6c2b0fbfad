import { getRetryDelayMinutes } from '../getRetryDelayMinutes';

const lastFailedAtMs = Date.parse('2026-03-15T09:00:00Z');

it.each([
  [4, 0],
  [5, 1],
  [6, 2],
  [8, 8],
  [9, 15],
  [5000, 15],
])('delays the attempt after %i failures by %i minutes', (count, expected) => {
  expect(getRetryDelayMinutes({ count, lastFailedAtMs }, lastFailedAtMs)).toBe(expected);
});

it.each([
  ['2026-03-15T09:14:59Z', 1],
  ['2026-03-15T09:15:00Z', 0],
  ['2026-03-15T09:15:30Z', 0],
  ['2025-03-15T09:00:00Z', 0],
])('at %s has %i minutes left of the longest delay', (instant, expected) => {
  expect(getRetryDelayMinutes({ count: 9, lastFailedAtMs }, Date.parse(instant))).toBe(expected);
});
