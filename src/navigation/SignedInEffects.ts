import { useLocaleSync } from '@/features/auth/useLocaleSync';
import { useEntitlementSync } from '@/features/subscription/useEntitlementSync';

/** Runs the signed-in app's effects. As a separate component, it re-renders no screen. */
export function SignedInEffects(): null {
  useLocaleSync();
  useEntitlementSync();
  return null;
}
