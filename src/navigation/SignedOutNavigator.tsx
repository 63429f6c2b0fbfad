import type { ReactNode } from 'react';

import { EclipseMark, Screen } from '@/components';

export function SignedOutNavigator(): ReactNode {
  return (
    <Screen hasStars title="Umbral">
      <EclipseMark size={200} />
    </Screen>
  );
}
