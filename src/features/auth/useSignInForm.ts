import { useState } from 'react';

import { useCodeRequest, type CodeRequest } from './code/useCodeRequest';
import { useAuthForm, type AuthForm } from './form/useAuthForm';
import { useSignIn } from './useSignIn';

export const SIGN_IN_METHODS = ['code', 'password'] as const;

type SignInMethod = (typeof SIGN_IN_METHODS)[number];

interface SignInFormOptions {
  initialEmail?: string;
  onCodeSent: (email: string) => void;
}

export interface SignInForm extends AuthForm, Pick<CodeRequest, 'skipRequest'> {
  method: SignInMethod;
  setMethod: (method: SignInMethod) => void;
}

export function useSignInForm({ initialEmail, onCodeSent }: SignInFormOptions): SignInForm {
  const [method, setMethod] = useState<SignInMethod>('code');
  const { requestCode, skipRequest } = useCodeRequest();
  const signIn = useSignIn();
  const form = useAuthForm({
    initialEmail,
    fieldErrors: {
      invalid_request: { name: 'email', messageKey: 'auth.errors.invalidEmail' },
      invalid_credentials: { name: 'password', messageKey: 'auth.errors.wrongCredentials' },
    },
    onSubmit: ({ email, password }) =>
      method === 'code' ? requestCode(email, () => onCodeSent(email)) : signIn({ email, password }),
  });
  return { ...form, method, setMethod, skipRequest: method === 'code' ? skipRequest : undefined };
}
