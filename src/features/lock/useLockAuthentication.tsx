import { useDialogs } from '@/components';
import { useSecuritySettings } from '@/queries/securitySettings';

import { AuthenticationDialog } from './authentication/AuthenticationDialog';

/**
 * Guards whatever turns the lock off or replaces its fallback. The returned function resolves
 * with whether the user authenticated, and with true at once while the lock is off.
 */
export function useLockAuthentication(): () => Promise<boolean> {
  const { biometricLock } = useSecuritySettings();
  const { showDialog } = useDialogs();
  return async () =>
    !biometricLock || showDialog<boolean>((close) => <AuthenticationDialog onClose={close} />);
}
