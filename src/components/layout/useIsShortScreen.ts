import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_SCREEN_HEIGHT = 700;

/** True on small phones, where decoration gives way to content. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_SCREEN_HEIGHT;
}
