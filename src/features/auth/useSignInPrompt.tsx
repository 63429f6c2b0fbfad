import { useCallback } from 'react';

import { useDialogs } from '@/components';
import { useSession } from '@/contexts/SessionContext';

import { SignInSheet } from './SignInSheet';

/** The returned function asks for sign-in if needed, and resolves to true once there is a token. */
export function useSignInPrompt(): () => Promise<boolean> {
  const { api } = useSession();
  const { showDialog } = useDialogs();
  return useCallback(
    async () =>
      api.getToken() !== null || showDialog<boolean>((close) => <SignInSheet onClose={close} />),
    [api, showDialog],
  );
}
