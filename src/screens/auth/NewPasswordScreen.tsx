import type { ReactNode } from 'react';

import { FormHeading, Screen, ScrollContent } from '@/components';
import { useCodeRequest } from '@/features/auth/code/useCodeRequest';
import { EmailField } from '@/features/auth/form/EmailField';
import { NewPasswordFields } from '@/features/auth/form/NewPasswordFields';
import { SubmitButton } from '@/features/auth/form/SubmitButton';
import { useAuthForm } from '@/features/auth/form/useAuthForm';
import { TermsNotice } from '@/features/auth/TermsNotice';
import { useTranslation } from '@/i18n';
import type { SignedOutRouteProps } from '@/navigation/routes/signedOut';

/** Sign-up with a password and a forgotten password are one flow: choose it, then confirm a code. */
export function NewPasswordScreen({
  navigation,
  route,
}: SignedOutRouteProps<'NewPassword'>): ReactNode {
  const { purpose, email: initialEmail } = route.params;
  const { t } = useTranslation();
  const { requestCode, skipRequest } = useCodeRequest();
  const form = useAuthForm({
    initialEmail,
    fieldErrors: { invalid_request: { name: 'email', messageKey: 'auth.errors.invalidEmail' } },
    onSubmit: ({ email, newPassword }) =>
      requestCode(email, () => navigation.navigate('CodeEntry', { email, newPassword })),
  });

  return (
    <Screen hasStars onBack={navigation.goBack}>
      <ScrollContent
        footer={
          <SubmitButton
            form={form}
            label={t('auth.signIn.submit.code')}
            onSkipCodeRequest={skipRequest}
          />
        }
      >
        <FormHeading
          icon="key"
          title={t(`auth.newPassword.${purpose}.title`)}
          message={t('auth.newPassword.message')}
        />
        <EmailField
          control={form.control}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordFields form={form} />
        {purpose === 'signUp' && <TermsNotice message={t('auth.legal.notice')} />}
      </ScrollContent>
    </Screen>
  );
}
