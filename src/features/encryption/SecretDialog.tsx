import type { ReactNode } from 'react';

import { Button, Dialog, Notice } from '@/components';
import { useTranslation } from '@/i18n';

import { SecretForm, type SecretFormProps } from './SecretForm';

export interface SecretDialogOptions extends Omit<SecretFormProps, 'kind' | 'onSubmit'> {
  title: string;
  message: string;
  warning?: string;
}

interface SecretDialogProps<Result> extends SecretDialogOptions, Pick<SecretFormProps, 'kind'> {
  /** Resolves with null if `secret` is wrong. */
  verifySecret: (secret: string) => Promise<Result | null>;
  /** Receives null if the user cancels. */
  onClose: (result: Result | null) => void;
}

export function SecretDialog<Result>({
  title,
  message,
  warning,
  verifySecret,
  onClose,
  ...formProps
}: SecretDialogProps<Result>): ReactNode {
  const { t } = useTranslation();

  async function submitSecret(secret: string): Promise<boolean> {
    const result = await verifySecret(secret);
    if (result !== null) {
      onClose(result);
    }
    return result !== null;
  }

  return (
    <Dialog title={title} message={message} onDismiss={() => onClose(null)}>
      {warning !== undefined && <Notice icon="alert-triangle" message={warning} />}
      <SecretForm {...formProps} onSubmit={submitSecret} />
      <Button label={t('common.cancel')} variant="secondary" onPress={() => onClose(null)} />
    </Dialog>
  );
}
