import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, FormHeading, Screen, ScrollContent } from '@/components';
import { CurrentPasswordField } from '@/features/auth/form/CurrentPasswordField';
import { EmailField } from '@/features/auth/form/EmailField';
import { SubmitButton } from '@/features/auth/form/SubmitButton';
import { SignInMethodControl } from '@/features/auth/SignInMethodControl';
import { TermsNotice } from '@/features/auth/TermsNotice';
import { useSignInForm } from '@/features/auth/useSignInForm';
import { CrisisButton } from '@/features/safety/CrisisButton';
import { useTranslation } from '@/i18n';
import type { SignedOutRouteProps } from '@/navigation/routes/signedOut';

const NEW_PASSWORD_PURPOSES = ['reset', 'signUp'] as const;

export function SignInScreen({ navigation }: SignedOutRouteProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const form = useSignInForm({
    onCodeSent: (email) => navigation.navigate('CodeEntry', { email }),
  });
  const hasPasswordField = form.method === 'password';

  return (
    <Screen hasStars actions={<CrisisButton />}>
      <ScrollContent
        footer={
          <SubmitButton
            form={form}
            label={t(`auth.signIn.submit.${form.method}`)}
            onSkipCodeRequest={form.skipRequest}
          />
        }
      >
        <FormHeading
          icon="feather"
          title={t('auth.signIn.title')}
          message={t('auth.signIn.message')}
        />
        <SignInMethodControl form={form} />
        <EmailField
          control={form.control}
          hint={hasPasswordField ? undefined : t('auth.signIn.codeHint')}
          returnKeyType={hasPasswordField ? 'next' : 'go'}
          onSubmitEditing={hasPasswordField ? () => form.setFocus('password') : form.submitForm}
        />
        {hasPasswordField && (
          <>
            <CurrentPasswordField
              control={form.control}
              label={t('auth.fields.password')}
              returnKeyType="go"
              onSubmitEditing={form.submitForm}
            />
            <View>
              {NEW_PASSWORD_PURPOSES.map((purpose) => (
                <Button
                  key={purpose}
                  variant="text"
                  size="small"
                  label={t(`auth.newPassword.${purpose}.link`)}
                  onPress={() =>
                    navigation.navigate('NewPassword', { purpose, email: form.getValues('email') })
                  }
                />
              ))}
            </View>
          </>
        )}
        <TermsNotice message={t('auth.legal.notice')} />
      </ScrollContent>
    </Screen>
  );
}
