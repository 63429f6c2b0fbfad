import type { ReactNode } from 'react';

import { PressableScale } from './PressableScale';
import { RowContent, type RowText } from './RowContent';
import { Icon, type IconName } from '../graphics/Icon';

interface ActionRowProps extends RowText {
  onPress: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
  trailingIcon?: IconName;
}

export function ActionRow({
  onPress,
  disabled,
  trailingIcon = 'chevron-right',
  ...content
}: ActionRowProps): ReactNode {
  return (
    <PressableScale
      aria-label={content.label}
      accessibilityHint={content.description}
      disabled={disabled}
      onPress={onPress}
    >
      <RowContent
        {...content}
        trailing={<Icon name={trailingIcon} size={18} color="textSecondary" />}
      />
    </PressableScale>
  );
}
