import { useState } from 'react';

import { useRequestCodeMutation } from '@/queries/auth';
import { hasErrorCode } from '@/services/ApiError';

import { normalizeEmail, normalizePassword } from './credentials';
import { useAuthForm, type AuthForm } from './useAuthForm';
import { useSignIn } from './useSignIn';

export const SIGN_IN_METHODS = ['code', 'password'] as const;

type SignInMethod = (typeof SIGN_IN_METHODS)[number];

interface SignInFormOptions {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export interface SignInForm extends AuthForm<{ email: string; password: string }> {
  method: SignInMethod;
  setMethod: (method: SignInMethod) => void;
  /** True if the server refused to send another code, so an earlier one may still be valid. */
  isCodeRateLimited: boolean;
}

export function useSignInForm({ initialEmail, onCodeSent }: SignInFormOptions): SignInForm {
  const [method, setMethod] = useState<SignInMethod>('code');
  const requestCode = useRequestCodeMutation();
  const signIn = useSignIn();
  const form = useAuthForm<{ email: string; password: string }>({
    defaultValues: { email: initialEmail, password: '' },
    fieldErrors: {
      invalid_request: { name: 'email', messageKey: 'auth.errors.invalidEmail' },
      invalid_credentials: { name: 'password', messageKey: 'auth.errors.wrongCredentials' },
    },
    async onSubmit(values) {
      const email = normalizeEmail(values.email);
      if (method === 'password') {
        await signIn({ email, password: normalizePassword(values.password) });
      } else {
        await requestCode.mutateAsync(email);
        onCodeSent(email);
      }
    },
  });
  const isCodeRateLimited = method === 'code' && hasErrorCode(requestCode.error, 'rate_limited');
  return { ...form, method, setMethod, isCodeRateLimited };
}
