import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { useTheme } from '@/theme';

import { Drawing } from './Drawing';

export function EclipseMark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Drawing size={size} color={colors.eclipseCrescent} strokeWidth={0} glowOpacity={0.6}>
      <Circle cx={51.6} cy={48.4} r={27} fill={colors.eclipseCrescent} />
      <Circle cx={49.4} cy={50.6} r={27} fill={colors.eclipseDisc} />
    </Drawing>
  );
}
