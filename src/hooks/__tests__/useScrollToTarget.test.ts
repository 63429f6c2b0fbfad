import { act, renderHook } from '@testing-library/react-native';
import type { LayoutChangeEvent } from 'react-native';

import { useScrollToTarget, type TargetLayoutHandlers } from '../useScrollToTarget';

function renderScrollHook(heightFraction?: number) {
  const { result } = renderHook(() => useScrollToTarget(heightFraction));
  const [scrollRef, layoutHandlers] = result.current;
  const scrollTo = jest.fn();
  Object.assign(scrollRef, { current: { scrollTo } });
  const emitLayout = (handlerName: keyof TargetLayoutHandlers, y: number) =>
    act(() =>
      layoutHandlers[handlerName]({
        nativeEvent: { layout: { y, height: 1000 } },
      } as LayoutChangeEvent),
    );
  return { scrollTo, emitLayout };
}

it('scrolls to just above the target once its group is laid out too', () => {
  const { scrollTo, emitLayout } = renderScrollHook();

  emitLayout('onTargetLayout', 216);
  emitLayout('onGroupLayout', 400);

  expect(scrollTo.mock.calls).toEqual([[{ y: 600, animated: false }]]);
});

it.each([
  [0.1, 600],
  [0.5, 940],
])('for heightFraction %d scrolls to %d', (heightFraction, expectedY) => {
  const { scrollTo, emitLayout } = renderScrollHook(heightFraction);

  emitLayout('onGroupLayout', 400);
  emitLayout('onTargetLayout', 216);

  expect(scrollTo).toHaveBeenCalledWith({ y: expectedY, animated: false });
});

it('does not scroll again when the target moves', () => {
  const { scrollTo, emitLayout } = renderScrollHook();
  emitLayout('onGroupLayout', 400);
  emitLayout('onTargetLayout', 216);

  emitLayout('onTargetLayout', 900);

  expect(scrollTo).toHaveBeenCalledTimes(1);
});
