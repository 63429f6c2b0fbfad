import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LayerCoveredContext } from '@/hooks/useBackHandler';

/** Content that screen readers and Android's back button skip while an overlay covers it. */
export function Layer({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>): ReactNode {
  const isParentCovered = useContext(LayerCoveredContext);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      <LayerCoveredContext value={isCovered || isParentCovered}>{children}</LayerCoveredContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
