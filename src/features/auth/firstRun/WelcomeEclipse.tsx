import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { EclipseMark, PersonaEmblem } from '@/components';
import { useTheme } from '@/theme';
import type { PersonaId } from '@/types/entities';

const ENTRANCE_DURATION_MS = 2400;
const ENTRANCE_ROTATION_DEGREES = 18;

// Lengths are percentages of the drawing's size. Angles are turns, clockwise from the top.
const ORBIT_RADIUS = 42;
const EMBLEM_SIZE = 16;
const EMBLEM_CLEARANCE_ANGLE = 0.027;
const CORONA_RAY_COUNT = 80;
const CORONA_RAY_START_RADIUS = 24;
const CORONA_RAY_LENGTHS = [8, 2.5, 4.5, 2.5];

const PERSONA_IDS: PersonaId[] = ['wise', 'shadow', 'anima', 'child', 'mirror'];

function getPoint(radius: number, angle: number): [x: number, y: number] {
  const radians = angle * 2 * Math.PI;
  return [50 + radius * Math.sin(radians), 50 - radius * Math.cos(radians)];
}

const CORONA_PATH = Array.from({ length: CORONA_RAY_COUNT }, (_, index) => {
  const angle = index / CORONA_RAY_COUNT;
  const endRadius =
    CORONA_RAY_START_RADIUS + (CORONA_RAY_LENGTHS[index % CORONA_RAY_LENGTHS.length] ?? 0);
  return `M${getPoint(CORONA_RAY_START_RADIUS, angle)}L${getPoint(endRadius, angle)}`;
}).join('');

const ORBIT_PATH = PERSONA_IDS.map((_, index) => {
  const start = getPoint(ORBIT_RADIUS, index / PERSONA_IDS.length + EMBLEM_CLEARANCE_ANGLE);
  const end = getPoint(ORBIT_RADIUS, (index + 1) / PERSONA_IDS.length - EMBLEM_CLEARANCE_ANGLE);
  return `M${start}A${ORBIT_RADIUS} ${ORBIT_RADIUS} 0 0 1 ${end}`;
}).join('');

/** The eclipse mark with its corona, circled by the emblems of the five personas. */
export function WelcomeEclipse({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: ENTRANCE_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ rotate: `${(progress.get() - 1) * ENTRANCE_ROTATION_DEGREES}deg` }],
  }));

  return (
    <View aria-hidden style={[styles.drawing, { width: size, height: size }]}>
      <EclipseMark size={size * 0.78} />
      <Animated.View style={[StyleSheet.absoluteFill, entranceStyle]}>
        <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" strokeLinecap="round">
          <Path d={CORONA_PATH} stroke={colors.eclipseCrescent} strokeWidth={0.3} opacity={0.85} />
          <Path d={ORBIT_PATH} stroke={colors.star} strokeWidth={0.25} opacity={0.35} />
        </Svg>
        {PERSONA_IDS.map((personaId, index) => {
          const [x, y] = getPoint(ORBIT_RADIUS, index / PERSONA_IDS.length);
          const offset = EMBLEM_SIZE / 2;
          return (
            <View
              key={personaId}
              style={[styles.emblem, { left: `${x - offset}%`, top: `${y - offset}%` }]}
            >
              <PersonaEmblem personaId={personaId} size={(size * EMBLEM_SIZE) / 100} />
            </View>
          );
        })}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'center', justifyContent: 'center' },
  emblem: { position: 'absolute' },
});
