import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

const RULES = [
  { situation: 'early', refund: 'fullRefund' },
  { situation: 'late', refund: 'halfRefund' },
  { situation: 'byTeacher', refund: 'fullRefund' },
] as const;

export function CancellationRules(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="tinted">
      <Text role="heading" variant="heading">
        {t('account.help.cancellation.title')}
      </Text>
      {RULES.map(({ situation, refund }) => (
        <Row key={situation} accessible gap="lg" style={styles.rule}>
          <Column isFlexible>
            <Text>{t(`account.help.cancellation.${situation}`)}</Text>
          </Column>
          <Text variant="bodyStrong" color="accentText" style={styles.refund}>
            {t(`account.help.cancellation.${refund}`)}
          </Text>
        </Row>
      ))}
      <Text variant="caption" color="textSecondary">
        {t('account.help.cancellation.note')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  rule: { alignItems: 'flex-start' },
  refund: { maxWidth: '40%' },
});
