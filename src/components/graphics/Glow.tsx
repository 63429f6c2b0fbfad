import { useId, type ReactNode } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

interface GlowProps {
  cx: number | string;
  cy: number;
  radius: number;
  color: string;
  opacity: number;
}

/** A disc that fades to transparent at its edge. Render it inside an `Svg`. */
export function Glow({ cx, cy, radius, color, opacity }: GlowProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.5} />
          <Stop offset={0.8} stopColor={color} stopOpacity={opacity * 0.11} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={cx} cy={cy} r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}
