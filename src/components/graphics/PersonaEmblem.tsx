import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { glowColors, useTheme } from '@/theme';
import type { PersonaId } from '@/types/entities';

import { Drawing } from './Drawing';

const EMBLEM_RENDERERS: Record<PersonaId, (color: string) => ReactNode> = {
  mirror: () => <Path d="M27 27a24 24 0 0 1 0 46M73 27a24 24 0 0 0 0 46" />,
  shadow: (color) => (
    <>
      <Circle cx={50} cy={50} r={24} />
      <Path d="M50 26a24 24 0 0 1 0 48a29 29 0 0 0 0-48z" fill={color} />
    </>
  ),
  wise: (color) => (
    <>
      <Circle cx={50} cy={50} r={25} />
      <Circle cx={50} cy={50} r={14.5} />
      <Circle cx={50} cy={50} r={3.5} fill={color} />
    </>
  ),
  child: () => <Path d="M24 64h52M37 64a13 13 0 0 1 26 0M50 33v9M29 42l6 6M71 42l-6 6" />,
  anima: () => (
    <>
      <Circle cx={40} cy={50} r={18} />
      <Circle cx={60} cy={50} r={18} />
    </>
  ),
};

interface PersonaEmblemProps {
  personaId: PersonaId;
  size: number;
}

export function PersonaEmblem({ personaId, size }: PersonaEmblemProps): ReactNode {
  const color = useTheme().colors.persona[personaId];
  return (
    <Drawing size={size} color={color} glowColor={glowColors[personaId]}>
      {EMBLEM_RENDERERS[personaId](color)}
    </Drawing>
  );
}
