import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';

import { Button, ThemedText } from '@/components';
import { SecretForm } from '@/features/encryption/SecretForm';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation, type Translate } from '@/i18n';

import type { Authentication } from './useAuthentication';

interface AuthenticationFormProps {
  authentication: Authentication;
  submitLabel: string;
  messageStyle?: TextStyle;
}

export function AuthenticationForm({
  authentication,
  submitLabel,
  messageStyle,
}: AuthenticationFormProps): ReactNode {
  const { t } = useTranslation();
  const { canUseBiometrics, fallbackKind, promptBiometrics, submitSecret } = authentication;
  const message = getMessage(authentication, t);
  useAnnouncement(message);
  return (
    <>
      <ThemedText color="textSecondary" style={messageStyle}>
        {message}
      </ThemedText>
      {fallbackKind && (
        <SecretForm kind={fallbackKind} submitLabel={submitLabel} onSubmit={submitSecret} />
      )}
      {canUseBiometrics && (
        <Button
          label={t('lock.biometrics.action')}
          variant={fallbackKind ? 'secondary' : 'primary'}
          onPress={promptBiometrics}
        />
      )}
    </>
  );
}

function getMessage({ lastBiometricError, fallbackKind }: Authentication, t: Translate): string {
  if (lastBiometricError) {
    return t(`lock.biometrics.${lastBiometricError}`);
  }
  return t(fallbackKind ? 'lock.unlock.enterPassphrase' : 'lock.biometrics.instruction');
}
