import { renderHook } from '@testing-library/react-native';
import type { LayoutChangeEvent } from 'react-native';

import type { DreamSection } from '@/navigation/routes/dreams';

import { useSectionScroll } from '../detail/useSectionScroll';

function renderSectionScroll(initialSection: DreamSection) {
  const { scrollViewRef, handleSectionLayout } = renderHook(() => useSectionScroll(initialSection))
    .result.current;
  const scrollTo = jest.fn();
  Object.assign(scrollViewRef, { current: { scrollTo } });
  const layOutSection = (section: DreamSection, y: number) =>
    handleSectionLayout(section, { nativeEvent: { layout: { y } } } as LayoutChangeEvent);
  return { scrollTo, layOutSection };
}

it('scrolls to just above the initial section', () => {
  const { scrollTo, layOutSection } = renderSectionScroll('interpretation');

  layOutSection('associations', 300);
  layOutSection('interpretation', 608);

  expect(scrollTo.mock.calls).toEqual([[{ y: 600, animated: false }]]);
});

it('does not scroll again when the section is resized', () => {
  const { scrollTo, layOutSection } = renderSectionScroll('tags');

  layOutSection('tags', 900);
  layOutSection('tags', 900);

  expect(scrollTo).toHaveBeenCalledTimes(1);
});
