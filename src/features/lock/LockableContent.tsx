import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Layer } from '@/components';
import { AnnouncementsMutedContext } from '@/hooks/useAnnouncement';

import { LockContext } from './LockContext';

const MIN_ANDROID_BLUR_API_LEVEL = 31;

/** While `isLocked`, `children` are blurred and take no touch, key or screen reader. */
export function LockableContent({
  isLocked,
  children,
}: PropsWithChildren<{ isLocked: boolean }>): ReactNode {
  // A hardware keyboard can move the focus below Unlock, and only `display: none` prevents that.
  const [wasFocusedWhileLocked, setWasFocusedWhileLocked] = useState(false);
  if (wasFocusedWhileLocked && !isLocked) {
    setWasFocusedWhileLocked(false);
  }
  const lacksBlur = Platform.OS === 'android' && Platform.Version < MIN_ANDROID_BLUR_API_LEVEL;
  const lockedStyle = lacksBlur || wasFocusedWhileLocked ? styles.hidden : styles.blurred;

  return (
    <View
      testID="lockable-content"
      collapsable={false}
      onFocus={() => setWasFocusedWhileLocked(isLocked)}
      style={[styles.content, isLocked && lockedStyle]}
    >
      <LockContext value={isLocked}>
        <AnnouncementsMutedContext value={isLocked}>
          <Layer isCovered={isLocked}>{children}</Layer>
        </AnnouncementsMutedContext>
      </LockContext>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // iOS ignores this filter, and is blurred by Unlock's `BlurBackground` instead.
  blurred: { filter: 'blur(20px)', pointerEvents: 'none' },
  hidden: { display: 'none' },
});
