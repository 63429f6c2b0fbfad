import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SkyBackground, type SkyBackgroundProps } from '../graphics/SkyBackground';

type ScreenProps = PropsWithChildren<ScreenHeaderProps & SkyBackgroundProps>;

/** The background, top safe area and header. The children handle the bottom safe area. */
export function Screen({ tint, hasStars, children, ...headerProps }: ScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <SkyBackground tint={tint} hasStars={hasStars} />
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
