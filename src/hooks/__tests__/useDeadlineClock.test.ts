import { act, renderHook } from '@testing-library/react-native';

import { setAppState } from '@tests/support/deviceState';

import { useDeadlineClock } from '../useDeadlineClock';

const START = new Date('2026-03-15T09:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: START }));

it('updates when the earliest future deadline passes', () => {
  const { result } = renderHook(() =>
    useDeadlineClock([
      '2026-03-15T10:00:00Z',
      null,
      '2026-03-15T09:01:00Z',
      '2026-03-01T00:00:00Z',
    ]),
  );

  act(() => jest.advanceTimersByTime(90_000));

  expect(result.current).toEqual(new Date('2026-03-15T09:01:00Z'));
});

it('does not update early for a deadline beyond the range of setTimeout', () => {
  const { result } = renderHook(() => useDeadlineClock(['2026-04-15T09:00:00Z']));

  act(() => jest.advanceTimersByTime(90_000));

  expect(result.current).toEqual(START);
});

it('updates when the app returns to the foreground', () => {
  const { result } = renderHook(() => useDeadlineClock(['2026-03-15T10:00:00Z']));
  jest.setSystemTime(new Date('2026-03-16T09:00:00Z'));

  setAppState('active');

  expect(result.current).toEqual(new Date('2026-03-16T09:00:00Z'));
});
