import type { ReactNode } from 'react';

import { Button, Notice, type IconName } from '@/components';
import { CrisisLink } from '@/features/safety/CrisisLink';
import { usePlan } from '@/features/subscription/usePlan';
import { useTranslation, type TranslationKey } from '@/i18n';
import type { Conversation } from '@/types/entities';

import { usePersonaSwitch } from '../personas/usePersonaSwitch';
import type { SendRestriction } from '../sending/findSendRestriction';

const NOTICES: Record<SendRestriction, { icon: IconName; messageKey: TranslationKey }> = {
  persona_locked: { icon: 'lock', messageKey: 'dialogue.restriction.personaLocked' },
  message_limit_reached: { icon: 'moon', messageKey: 'dialogue.restriction.dailyLimit' },
  fair_use_limit_reached: { icon: 'moon', messageKey: 'dialogue.restriction.dailyLimit' },
  message_too_long: { icon: 'scissors', messageKey: 'dialogue.restriction.tooLong' },
};

interface RestrictionNoticeProps {
  conversation: Conversation;
  restriction: SendRestriction;
  hasCrisisSignal: boolean;
}

export function RestrictionNotice({
  conversation,
  restriction,
  hasCrisisSignal,
}: RestrictionNoticeProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const { limits, messagesResetAt } = usePlan();
  const openPersonaSwitch = usePersonaSwitch(conversation);
  const { icon, messageKey } = NOTICES[restriction];
  const values = { time: formatDate(messagesResetAt, 'time'), maxLength: limits.maxMessageLength };
  return (
    <Notice icon={icon} message={t(messageKey, values)}>
      {restriction === 'persona_locked' && (
        <Button
          variant="secondary"
          size="small"
          label={t('dialogue.switch.title')}
          onPress={openPersonaSwitch}
        />
      )}
      {hasCrisisSignal && <CrisisLink />}
    </Notice>
  );
}
