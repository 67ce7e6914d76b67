import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { DeleteAccountSheet } from '@/components/account/DeleteAccountSheet';
import { FeatureCard } from '@/components/account/FeatureCard';
import { HelpTopicSheet } from '@/components/help/HelpTopicSheet';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { useExportDataMutation } from '@/hooks/account/useAccount';
import type { ScreenProps } from '@/navigation/types';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'help' | 'deletion' | null>(null);
  const exportMutation = useExportDataMutation();

  function handleExport(): void {
    if (!exportMutation.isPending) exportMutation.mutate();
  }

  return (
    <Screen>
      <Header title={t('account.privacy.title')} />
      <ScrollContent>
        <FeatureCard
          title={t('account.privacy.summaryTitle')}
          subtitle={t('account.privacy.summary')}
          artwork="shield"
          onPress={() => setOpenSheet('help')}
        />
        <SectionHeader title={t('account.help.topics.safety')} />
        <ListRow
          icon="key-outline"
          title={t('account.security.title')}
          subtitle={t('account.security.hint')}
          onPress={() => navigation.navigate('Security')}
        />
        <ListRow
          icon="ban-outline"
          title={t('safety.blockedUsers.title')}
          subtitle={t('account.privacy.blockedHint')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <SectionHeader title={t('account.privacy.dataTitle')} />
        <ListRow
          icon="document-lock-outline"
          title={t('account.notice.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <ListRow
          icon="download-outline"
          title={t('account.privacy.export')}
          subtitle={t('account.privacy.exportHint')}
          trailing={
            exportMutation.isPending && (
              <ActivityIndicator size={18} aria-label={t('common.loading')} />
            )
          }
          requiresNetwork
          onPress={handleExport}
        />
        <ListRow
          icon="trash-outline"
          title={t('account.deletion.action')}
          subtitle={t('account.deletion.hint')}
          isDestructive
          requiresNetwork
          onPress={() => setOpenSheet('deletion')}
        />
      </ScrollContent>
      {openSheet === 'help' && (
        <HelpTopicSheet topic="privacy" onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'deletion' && <DeleteAccountSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
