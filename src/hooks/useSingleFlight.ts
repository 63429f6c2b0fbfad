import { useRef } from 'react';

/** Wraps `action` so that a call is ignored while an earlier one runs, as on a double tap. */
export function useSingleFlight<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): (...actionArguments: Arguments) => Promise<void> {
  const isRunning = useRef(false);
  return async (...actionArguments) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      await action(...actionArguments);
    } finally {
      isRunning.current = false;
    }
  };
}
