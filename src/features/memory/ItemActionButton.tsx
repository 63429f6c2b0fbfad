import type { ReactNode } from 'react';

import { IconButton, type IconName } from '@/components';
import { useTranslation, type TranslationKey } from '@/i18n';
import { truncateText } from '@/utils/codePoints';

const MAX_EXCERPT_LENGTH = 60;

interface ItemActionButtonProps {
  icon: IconName;
  labelKey: TranslationKey;
  /** The item's text. Its beginning tells a screen reader's user which item the button acts on. */
  text: string;
  onPress: () => void;
}

export function ItemActionButton({
  icon,
  labelKey,
  text,
  onPress,
}: ItemActionButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="text"
      icon={icon}
      iconColor="textSecondary"
      accessibilityLabel={t(labelKey, { text: truncateText(text, MAX_EXCERPT_LENGTH) })}
      onPress={onPress}
    />
  );
}
