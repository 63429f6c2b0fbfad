import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components';
import { useTranslation } from '@/i18n';

import { SIGN_IN_METHODS, type SignInForm } from './useSignInForm';

export function SignInMethodControl({ form }: { form: SignInForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      accessibilityLabel={t('auth.signIn.methodLabel')}
      options={SIGN_IN_METHODS.map((value) => ({ value, label: t(`auth.signIn.method.${value}`) }))}
      value={form.method}
      onChange={form.setMethod}
    />
  );
}
