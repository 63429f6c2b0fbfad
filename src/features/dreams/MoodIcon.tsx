import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

// The lit part of the moon for each mood: its right edge, then the terminator back to the top.
const LIT_AREA_PATHS = [
  'M12 2a10 10 0 0 1 0 20a8.5 10 0 0 0 0-20z',
  'M12 2a10 10 0 0 1 0 20a5 10 0 0 0 0-20z',
  'M12 2a10 10 0 0 1 0 20z',
  'M12 2a10 10 0 0 1 0 20a5 10 0 0 1 0-20z',
  'M12 2a10 10 0 0 1 0 20a10 10 0 0 1 0-20z',
];

/** A moon phase, from a thin crescent for mood 1 to a full moon for mood 5. */
export function MoodIcon({ mood, size }: { mood: number; size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle
          cx={12}
          cy={12}
          r={10}
          fill={colors.eclipseDisc}
          stroke={colors.eclipseCrescent}
          strokeOpacity={0.45}
          strokeWidth={0.75}
        />
        <Path d={LIT_AREA_PATHS[mood - 1]} fill={colors.eclipseCrescent} />
      </Svg>
    </View>
  );
}
