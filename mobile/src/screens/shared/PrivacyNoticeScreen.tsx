import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/account/SummaryCard';
import { OperatorLinks } from '@/components/help/OperatorLinks';
import { RetentionSection } from '@/components/safety/RetentionSection';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TERMS_VERSION } from '@/constants/terms';
import { useServerConfigQuery } from '@/hooks/data/useServerConfig';
import { useFormatters } from '@/hooks/ui/useFormatters';

const SECTIONS = [
  { name: 'data', icon: 'folder-outline' },
  { name: 'purposes', icon: 'musical-notes-outline' },
  { name: 'visibility', icon: 'eye-outline' },
  { name: 'providers', icon: 'git-network-outline' },
  { name: 'retention', icon: 'time-outline' },
  { name: 'children', icon: 'happy-outline' },
  { name: 'rights', icon: 'hand-left-outline' },
] as const;

/** The text is part of the app, so it needs no account, network or server setting. */
export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: config } = useServerConfigQuery();

  return (
    <Screen>
      <Header title={t('account.notice.title')} />
      <ScrollContent gap="xl">
        <SummaryCard
          title={t('account.notice.summary')}
          message={t('account.notice.version', { date: formatDate(TERMS_VERSION, 'full') })}
          artwork="shield"
        />
        {SECTIONS.map(({ name, icon }) => (
          <Column key={name} gap="sm">
            <Row gap="sm">
              <Icon name={icon} color="accentText" />
              <Column isFlexible>
                <Text role="heading" variant="heading">
                  {t(`account.notice.${name}.title`)}
                </Text>
              </Column>
            </Row>
            {t(`account.notice.${name}.text`)
              .split('\n')
              .map((paragraph) => (
                <Text key={paragraph} color="textSecondary">
                  {paragraph}
                </Text>
              ))}
            {name === 'retention' && <RetentionSection />}
          </Column>
        ))}
        <Column>{config && <OperatorLinks termsUrl={config.termsUrl} />}</Column>
      </ScrollContent>
    </Screen>
  );
}
