import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Layer } from '@/components';
import { createRequiredContext } from '@/utils/createRequiredContext';

import { CrisisSheet } from './CrisisSheet';

interface CrisisSheetControls {
  openCrisisSheet(): void;
}

const [CrisisSheetContext, useCrisisSheet] =
  createRequiredContext<CrisisSheetControls>('CrisisSheetContext');
export { useCrisisSheet };

/** Draws the crisis sheet above `children`. It needs no session, journal or network. */
export function CrisisSheetProvider({ children }: PropsWithChildren): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const controls = useMemo(
    (): CrisisSheetControls => ({
      openCrisisSheet() {
        Keyboard.dismiss();
        setIsOpen(true);
      },
    }),
    [],
  );
  return (
    <CrisisSheetContext value={controls}>
      <Layer isCovered={isOpen}>{children}</Layer>
      {isOpen && <CrisisSheet onClose={() => setIsOpen(false)} />}
    </CrisisSheetContext>
  );
}
