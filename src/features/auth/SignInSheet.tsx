import { useEffect, useState, type ReactNode } from 'react';

import { Sheet, ThemedText } from '@/components';
import { useAccount, useSession } from '@/contexts/SessionContext';
import { useTranslation } from '@/i18n';

import { CodeForm } from './code/CodeForm';
import { CurrentPasswordField } from './form/CurrentPasswordField';
import { SubmitButton } from './form/SubmitButton';
import { SignInMethodControl } from './SignInMethodControl';
import { useSignIn } from './useSignIn';
import { useSignInForm } from './useSignInForm';

/** Renews the token. It has no email field, so only the open journal's account can sign in. */
export function SignInSheet({ onClose }: { onClose: (hasToken: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { hasToken } = useSession();
  const signIn = useSignIn();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useSignInForm({ initialEmail: email, onCodeSent: () => setIsCodeSent(true) });

  useEffect(() => {
    if (hasToken) {
      onClose(true);
    }
  }, [hasToken, onClose]);

  if (isCodeSent) {
    return (
      <Sheet title={t('auth.code.title')} onClose={() => onClose(false)}>
        <ThemedText color="textSecondary">{t('auth.code.message', { email })}</ThemedText>
        <CodeForm email={email} onSubmit={(code) => signIn({ email, code })} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('auth.signInAgain.title')} onClose={() => onClose(false)}>
      <ThemedText color="textSecondary">{t('auth.signInAgain.message', { email })}</ThemedText>
      <SignInMethodControl form={form} />
      {form.method === 'password' && (
        <CurrentPasswordField
          control={form.control}
          label={t('auth.fields.password')}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
      )}
      <SubmitButton
        form={form}
        label={t(`auth.signIn.submit.${form.method}`)}
        onSkipCodeRequest={form.skipRequest}
      />
    </Sheet>
  );
}
