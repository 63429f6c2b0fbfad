import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { Glow } from './Glow';

type DrawingProps = PropsWithChildren<{
  size: number;
  color: string;
  strokeWidth?: number;
  glowColor?: string;
  glowOpacity?: number;
}>;

/** A decorative line drawing on a glow. Its children use a 100 × 100 coordinate system. */
export function Drawing({
  size,
  color,
  strokeWidth = 1.5,
  glowColor = color,
  glowOpacity = 0.3,
  children,
}: DrawingProps): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Glow cx={50} cy={50} radius={50} color={glowColor} opacity={glowOpacity} />
        <G
          fill="none"
          stroke={color}
          strokeWidth={(strokeWidth * 100) / size}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}
