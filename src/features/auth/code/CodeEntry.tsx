import type { ReactNode } from 'react';

import { FormHeading, Screen, ScrollContent } from '@/components';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useTranslation } from '@/i18n';

import { CodeForm, type CodeFormProps } from './CodeForm';

interface CodeEntryProps extends CodeFormProps {
  onBack: () => void;
}

/** `CodeForm` as a whole screen. */
export function CodeEntry({ email, onSubmit, onBack }: CodeEntryProps): ReactNode {
  const { t } = useTranslation();
  useBackHandler(onBack);
  return (
    <Screen hasStars onBack={onBack}>
      <ScrollContent>
        <FormHeading
          icon="mail"
          title={t('auth.code.title')}
          message={t('auth.code.message', { email })}
        />
        <CodeForm email={email} onSubmit={onSubmit} />
      </ScrollContent>
    </Screen>
  );
}
