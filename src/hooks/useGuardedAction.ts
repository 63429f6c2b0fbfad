import { useToasts } from '@/components/overlays/ToastProvider';

import { useSingleFlight } from './useSingleFlight';

/** Wraps `action` so that a double tap runs it once, and a failure shows a toast. */
export function useGuardedAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
): (...actionArguments: Arguments) => Promise<void> {
  const { showError } = useToasts();
  return useSingleFlight((...actionArguments) => action(...actionArguments).catch(showError));
}
