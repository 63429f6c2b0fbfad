import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Content that screen readers must skip while an overlay covers it. */
export function Layer({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>): ReactNode {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
