import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CancellationRules } from '@/components/help/CancellationRules';
import { HelpTopicSheet } from '@/components/help/HelpTopicSheet';
import { OperatorLinks } from '@/components/help/OperatorLinks';
import { Header } from '@/components/ui/Header';
import type { IconName } from '@/components/ui/Icon';
import { InlineQueryState } from '@/components/ui/InlineQueryState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { HelpTopic } from '@/constants/helpTopics';
import { useServerConfigQuery } from '@/hooks/data/useServerConfig';
import type { ScreenProps } from '@/navigation/types';

const TOPIC_ROWS: { topic: HelpTopic; icon: IconName }[] = [
  { topic: 'prices', icon: 'pricetag-outline' },
  { topic: 'payments', icon: 'wallet-outline' },
  { topic: 'teaching', icon: 'musical-notes-outline' },
  { topic: 'safety', icon: 'shield-checkmark-outline' },
  { topic: 'signIn', icon: 'key-outline' },
  { topic: 'privacy', icon: 'lock-closed-outline' },
];

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation();
  const configQuery = useServerConfigQuery();
  const [openTopic, setOpenTopic] = useState<HelpTopic | null>(null);

  return (
    <Screen>
      <Header title={t('account.help.title')} />
      <ScrollContent>
        <CancellationRules />
        <SectionHeader title={t('account.help.topicsTitle')} />
        {TOPIC_ROWS.map(({ topic, icon }) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`account.help.topics.${topic}`)}
            onPress={() => setOpenTopic(topic)}
          />
        ))}
        <ListRow
          icon="document-lock-outline"
          title={t('account.notice.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <InlineQueryState query={configQuery} skeleton={<SkeletonRows rowCount={2} />} />
        {configQuery.data && <OperatorLinks termsUrl={configQuery.data.termsUrl} />}
      </ScrollContent>
      {openTopic && <HelpTopicSheet topic={openTopic} onClose={() => setOpenTopic(null)} />}
    </Screen>
  );
}
