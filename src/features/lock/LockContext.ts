import { createContext, useContext } from 'react';

export const LockContext = createContext(false);

/** True while Unlock covers the caller, which stays mounted below it. */
export function useIsLocked(): boolean {
  return useContext(LockContext);
}
