import { useState, type ReactNode } from 'react';

import { useTranslation } from '@/i18n';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** A password or passphrase field with a button that reveals its text. */
export function SecretField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        <IconButton
          variant="text"
          icon={isRevealed ? 'eye-off' : 'eye'}
          iconColor="textSecondary"
          accessibilityLabel={t(isRevealed ? 'common.hideSecret' : 'common.showSecret')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
