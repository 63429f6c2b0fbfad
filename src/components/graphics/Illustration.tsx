import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { glowColors, useTheme } from '@/theme';

import { Drawing } from './Drawing';
import { useIsShortScreen } from '../layout/useIsShortScreen';

const REGULAR_SIZE = 176;
const SHORT_SCREEN_SIZE = 108;

// With round line caps, each of these segments is a dot.
const STARS_PATH = 'M9 34h.1M20 12h.1M84 9h.1M94 42h.1M88 80h.1M6 72h.1';

const SHAPES = {
  voices: (
    <>
      <Path d="M28 50a17 17 0 1 1 7 6l-12 3z" />
      <Path d="M65 47a14 14 0 0 1 10 20l4 8l-10-2a14 14 0 0 1-20-10" opacity={0.5} />
      <Path d="M42 33q1 7 7 8q-6 1-7 7q-1-6-7-7q6-1 7-8z" />
    </>
  ),
  moon: (
    <>
      <Path d="M49 22a19 19 0 1 0 19 22a15 15 0 0 1-19-22zM65 21q1 5 5 6q-4 1-5 5q-1-4-5-5q4-1 5-6z" />
      <Path d="M26 70q6-4 12 0t12 0t12 0t12 0M38 78q6-4 12 0t12 0" opacity={0.5} />
    </>
  ),
  ripples: (
    <>
      <Path d="M50 22c5 8 8 12 8 17a8 8 0 0 1-16 0c0-5 3-9 8-17zM41 65a9 3 0 1 0 18 0a9 3 0 1 0-18 0" />
      <Path
        d="M31 66a19 7 0 1 0 38 0a19 7 0 1 0-38 0M21 67a29 12 0 1 0 58 0a29 12 0 1 0-58 0"
        opacity={0.5}
      />
    </>
  ),
  constellation: (
    <>
      <Path d="M29 61l9-15M45 43l11 7M63 48l7-15M62 58l4 10" opacity={0.5} />
      <Circle cx={27} cy={65} r={2.5} />
      <Circle cx={41} cy={41} r={3} />
      <Circle cx={60} cy={53} r={3.5} />
      <Circle cx={72} cy={29} r={2.5} />
      <Circle cx={68} cy={72} r={2} />
    </>
  ),
  magnifier: (
    <>
      <Circle cx={46} cy={46} r={19} />
      <Path d="M60 60l14 14" />
      <Path d="M46 38q1 7 8 8q-7 1-8 8q-1-7-8-8q7-1 8-8z" opacity={0.5} />
    </>
  ),
  cloud: (
    <>
      <Path d="M34 68h29a10 10 0 0 0 0-20a16 16 0 0 0-30-2a11 11 0 0 0 1 22z" />
      <Path d="M58 33a11 11 0 1 1 16 14" opacity={0.5} />
    </>
  ),
};

export type IllustrationName = keyof typeof SHAPES;

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const { colors } = useTheme();
  const size = useIsShortScreen() ? SHORT_SCREEN_SIZE : REGULAR_SIZE;
  return (
    <Drawing size={size} color={colors.accent} glowColor={glowColors.shadow}>
      <Path d={STARS_PATH} stroke={colors.star} opacity={0.7} />
      {SHAPES[name]}
    </Drawing>
  );
}
