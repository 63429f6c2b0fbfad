import type { ReactNode } from 'react';

import { ActionRow, RowGroup, ScrollContent, TabScreen } from '@/components';
import { JournalLocationRow } from '@/features/auth/firstRun/JournalLocationRow';
import { useSignOut } from '@/features/auth/useSignOut';
import { BackupRows } from '@/features/backup/BackupRows';
import { DeletionRows } from '@/features/backup/DeletionRows';
import { EncryptionRow } from '@/features/encryption/EncryptionRow';
import { BiometricLockRow } from '@/features/lock/BiometricLockRow';
import { ReminderSection } from '@/features/reminders/ReminderSection';
import { CrisisRegionRow } from '@/features/safety/CrisisRegionRow';
import { useCrisisSheet } from '@/features/safety/CrisisSheetProvider';
import { AccountCard } from '@/features/settings/AccountCard';
import { AiConsentRow } from '@/features/settings/AiConsentRow';
import { LanguageRow } from '@/features/settings/LanguageRow';
import { LegalPageRow } from '@/features/settings/LegalPageRow';
import { PasswordRow } from '@/features/settings/PasswordRow';
import { ThemeRow } from '@/features/settings/ThemeRow';
import { PlanSection } from '@/features/subscription/PlanSection';
import { useTranslation } from '@/i18n';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { openCrisisSheet } = useCrisisSheet();
  const signOut = useSignOut();
  return (
    <TabScreen title={t('common.tabs.Settings')} subtitle={t('settings.subtitle')} tint="child">
      <ScrollContent>
        <AccountCard />
        <PlanSection />
        <RowGroup title={t('settings.groups.general')}>
          <LanguageRow />
          <ThemeRow />
        </RowGroup>
        <ReminderSection />
        <RowGroup title={t('settings.groups.privacy')} footnote={t('settings.privacyFootnote')}>
          <PasswordRow />
          <BiometricLockRow />
          <EncryptionRow />
          <AiConsentRow />
        </RowGroup>
        <RowGroup title={t('settings.groups.journal')}>
          <JournalLocationRow />
          <BackupRows />
        </RowGroup>
        <RowGroup title={t('settings.groups.help')}>
          <ActionRow icon="life-buoy" label={t('safety.crisisHelp')} onPress={openCrisisSheet} />
          <CrisisRegionRow />
          <LegalPageRow page="crisis-protocol" icon="compass" />
        </RowGroup>
        <RowGroup title={t('settings.groups.about')} footnote={t('auth.disclaimer')}>
          <LegalPageRow page="terms" icon="file-text" />
          <LegalPageRow page="privacy" icon="eye-off" />
        </RowGroup>
        <RowGroup title={t('settings.groups.account')}>
          <ActionRow icon="log-out" label={t('auth.signOut.action')} onPress={signOut} />
          <DeletionRows />
        </RowGroup>
      </ScrollContent>
    </TabScreen>
  );
}
