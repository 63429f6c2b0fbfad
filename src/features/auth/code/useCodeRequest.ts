import { useState } from 'react';

import { useRequestCodeMutation } from '@/queries/auth';
import { hasErrorCode } from '@/services/ApiError';

export interface CodeRequest {
  /** Emails a code to `email`, then calls `openCodeEntry`. */
  requestCode: (email: string, openCodeEntry: () => void) => Promise<void>;
  /** Defined after a 429, when an earlier code may still be valid. It calls `openCodeEntry`. */
  skipRequest: (() => void) | undefined;
}

export function useCodeRequest(): CodeRequest {
  const mutation = useRequestCodeMutation();
  const [lastRequest, setLastRequest] = useState<{ openCodeEntry: () => void }>();
  return {
    async requestCode(email, openCodeEntry) {
      setLastRequest({ openCodeEntry });
      await mutation.mutateAsync(email);
      openCodeEntry();
    },
    skipRequest: hasErrorCode(mutation.error, 'rate_limited')
      ? lastRequest?.openCodeEntry
      : undefined,
  };
}
