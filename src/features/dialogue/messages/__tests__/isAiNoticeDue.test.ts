import { isAiNoticeDue } from '../isAiNoticeDue';

const STARTED_AT = '2026-03-15T09:00:00Z';

it.each([
  ['2026-03-15T09:00:00Z', '2026-03-15T11:59:59Z', false],
  ['2026-03-15T11:59:59Z', '2026-03-15T12:00:00Z', true],
  ['2026-03-15T12:00:00Z', '2026-03-15T14:59:59Z', false],
  ['2026-03-15T14:59:59Z', '2026-03-15T15:00:00Z', true],
  ['2026-03-15T09:05:00Z', '2026-03-20T09:05:00Z', true],
])('after a message at %s, one at %s gives %s', (previousCreatedAt, createdAt, expected) => {
  expect(isAiNoticeDue(STARTED_AT, previousCreatedAt, createdAt)).toBe(expected);
});
