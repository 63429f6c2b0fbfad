import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { TargetLayoutHandlers } from '@/hooks/useScrollToTarget';
import type { AssociationItem, Stored } from '@/types/entities';

interface ItemGroupProps extends TargetLayoutHandlers {
  items: Stored<AssociationItem>[];
  targetItemId: string | undefined;
  renderItem: (item: Stored<AssociationItem>, isTarget: boolean) => ReactNode;
  style: StyleProp<ViewStyle>;
}

/** Lays out `items`, and reports the position of `targetItemId` if it is one of them. */
export function ItemGroup({
  items,
  targetItemId,
  renderItem,
  onGroupLayout,
  onTargetLayout,
  style,
}: ItemGroupProps): ReactNode {
  const targetItem = items.find(({ id }) => id === targetItemId);
  return (
    <View onLayout={targetItem && onGroupLayout} style={style}>
      {items.map((item) => (
        <View key={item.id} onLayout={item === targetItem ? onTargetLayout : undefined}>
          {renderItem(item, item === targetItem)}
        </View>
      ))}
    </View>
  );
}
