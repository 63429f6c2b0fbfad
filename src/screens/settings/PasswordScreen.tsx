import type { ReactNode } from 'react';

import { Button, FormHeading, Screen, ScrollContent } from '@/components';
import { useAccount } from '@/contexts/SessionContext';
import { CodeEntry } from '@/features/auth/code/CodeEntry';
import { CurrentPasswordField } from '@/features/auth/form/CurrentPasswordField';
import { NewPasswordFields } from '@/features/auth/form/NewPasswordFields';
import { SubmitButton } from '@/features/auth/form/SubmitButton';
import { usePasswordForm } from '@/features/settings/usePasswordForm';
import { useTranslation } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';

export function PasswordScreen({ navigation }: RouteProps<'Password'>): ReactNode {
  const { t } = useTranslation();
  const { email, hasPassword } = useAccount();
  const form = usePasswordForm(() => {
    // The user may have left while the request was pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const action = hasPassword ? 'change' : 'set';

  if (form.codeStep) {
    return (
      <CodeEntry
        email={email}
        onSubmit={form.codeStep.confirmCode}
        onBack={form.codeStep.cancelCode}
      />
    );
  }
  return (
    <Screen hasStars onBack={navigation.goBack}>
      <ScrollContent
        footer={
          <SubmitButton
            form={form}
            label={t(form.needsCurrentPassword ? 'common.save' : 'auth.signIn.submit.code')}
            onSkipCodeRequest={form.skipRequest}
          />
        }
      >
        <FormHeading
          icon="key"
          title={t(`settings.password.${action}.title`)}
          message={t(`settings.password.${action}.message`)}
        />
        {form.needsCurrentPassword && (
          <CurrentPasswordField
            control={form.control}
            label={t('settings.password.current')}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
        )}
        <NewPasswordFields form={form} />
        {form.needsCurrentPassword && (
          <Button
            variant="text"
            size="small"
            label={t('settings.password.useCode')}
            onPress={form.switchToCode}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
