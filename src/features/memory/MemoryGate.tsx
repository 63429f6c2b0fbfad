import type { PropsWithChildren, ReactNode } from 'react';

import { QueryBoundary, ScrollContent } from '@/components';
import { useUserSettingsQuery } from '@/queries/userSettings';

import { MemoryToggle } from './MemoryToggle';

type MemoryGateProps = PropsWithChildren<{ fallback?: ReactNode }>;

/** Renders `children` while memory is on, and otherwise the memory switch above `fallback`. */
export function MemoryGate({ fallback, children }: MemoryGateProps): ReactNode {
  return (
    <QueryBoundary query={useUserSettingsQuery()}>
      {({ memoryEnabled }) =>
        memoryEnabled ? (
          children
        ) : (
          <ScrollContent>
            <MemoryToggle isMemoryEnabled={false} />
            {fallback}
          </ScrollContent>
        )
      }
    </QueryBoundary>
  );
}
