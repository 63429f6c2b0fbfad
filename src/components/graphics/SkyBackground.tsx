import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { glowColors, useTheme } from '@/theme';
import type { PersonaId } from '@/types/entities';

import { Glow } from './Glow';

// Only along the edges: behind a translucent card, a star reads as a punctuation mark.
const STARS: [xPercent: number, yPercent: number, radius: number][] = [
  [31, 1.5, 0.7],
  [58, 2, 1],
  [73, 1, 0.7],
  [97, 14, 1.1],
  [2, 17, 0.8],
  [98.5, 25, 0.7],
  [1.5, 29, 0.7],
  [98, 37, 0.8],
  [3, 39, 1.1],
  [97.5, 49, 0.7],
  [2, 58, 0.7],
  [97, 61, 1],
  [1.5, 71, 1],
  [98, 77, 0.7],
  [3, 86, 0.8],
];

export interface SkyBackgroundProps {
  /** The persona whose colour the disc at the top right takes. */
  tint?: PersonaId;
  hasStars?: boolean;
}

export const SkyBackground = memo(function SkyBackground({
  tint = 'shadow',
  hasStars = false,
}: SkyBackgroundProps): ReactNode {
  const { colors } = useTheme();
  const discColor = glowColors[tint];
  return (
    <LinearGradient aria-hidden colors={colors.backgroundGradient} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {/* Without the violet below it, a warm tint turns brown on the dark sky. */}
        <Glow cx="96%" cy={20} radius={380} color={glowColors.shadow} opacity={0.14} />
        <Glow cx="96%" cy={20} radius={220} color={discColor} opacity={0.18} />
        <Circle cx="96%" cy={20} r={124} fill={discColor} opacity={0.045} />
        {hasStars &&
          STARS.map(([xPercent, yPercent, radius], index) => (
            <Circle
              key={index}
              cx={`${xPercent}%`}
              cy={`${yPercent}%`}
              r={radius}
              fill={colors.star}
              opacity={0.45}
            />
          ))}
      </Svg>
    </LinearGradient>
  );
});
