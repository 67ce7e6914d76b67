import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { HELP_ARTICLES, type HelpTopic } from '@/constants/helpTopics';
import { SPACING } from '@/constants/theme';

interface HelpTopicSheetProps {
  topic: HelpTopic;
  onClose: () => void;
}

export function HelpTopicSheet({ topic, onClose }: HelpTopicSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`account.help.topics.${topic}`)} onClose={onClose}>
      <Column gap="gutter" style={styles.articles}>
        {HELP_ARTICLES[topic].map((article) => (
          <Column key={article} gap="xs">
            <Text role="heading" variant="bodyStrong">
              {t(`account.help.articles.${article}.question`)}
            </Text>
            <Text color="textSecondary">{t(`account.help.articles.${article}.answer`)}</Text>
          </Column>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  articles: { paddingVertical: SPACING.sm },
});
