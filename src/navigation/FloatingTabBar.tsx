import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Icon,
  PressableScale,
  TAB_BAR_HEIGHT,
  TAB_BAR_MARGIN,
  ThemedText,
  type IconName,
} from '@/components';
import { useTranslation } from '@/i18n';
import { fontFamilies, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme';

import type { TabRouteName } from './routes';

const NARROW_SCREEN_WIDTH = 360;

// iOS has no trait for "tab" or "tablist". VoiceOver reads the subviews of a "tabbar" as tabs.
const BAR_ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

export interface Tab {
  name: TabRouteName;
  icon: IconName;
}

interface FloatingTabBarProps {
  tabs: Tab[];
  selectedName: string | undefined;
  onSelect: (name: TabRouteName) => void;
}

export function FloatingTabBar({ tabs, selectedName, onSelect }: FloatingTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const barStyle = {
    bottom: bottom + TAB_BAR_MARGIN,
    marginHorizontal: isNarrow ? spacing.sm : spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  };
  return (
    <View {...BAR_ROLE_PROPS} collapsable={false} style={[styles.bar, barStyle]}>
      {tabs.map(({ name, icon }) => {
        const label = t(`common.tabs.${name}`);
        const isSelected = name === selectedName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <PressableScale
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            // As in the system's tab bar, labels keep their size and a long press enlarges them.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <View
              style={[
                styles.icon,
                { backgroundColor: isSelected ? colors.accentTint : colors.surface },
              ]}
            >
              <Icon name={icon} color={color} />
            </View>
            <ThemedText
              variant="caption"
              color={color}
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.label, isNarrow && styles.narrowLabel]}
            >
              {label}
            </ThemedText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  tab: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  icon: {
    width: MIN_TOUCH_SIZE,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 11 },
  narrowLabel: { fontSize: 10 },
});
