import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

const CANCELLATION_RULES = [
  { situation: 'early', refund: 'fullRefund' },
  { situation: 'late', refund: 'halfRefund' },
  { situation: 'byTeacher', refund: 'fullRefund' },
] as const;

export function CancellationRules(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card variant="tinted">
      <Text role="heading" variant="heading">
        {t('account.help.cancellation.title')}
      </Text>
      {CANCELLATION_RULES.map(({ situation, refund }) => (
        <AdaptiveRow
          key={situation}
          accessible
          trailing={
            <Text variant="subtitle" color="accentText">
              {t(`account.help.cancellation.${refund}`)}
            </Text>
          }
        >
          <Text variant="bodyStrong">{t(`account.help.cancellation.${situation}.title`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`account.help.cancellation.${situation}.detail`)}
          </Text>
        </AdaptiveRow>
      ))}
      <Column style={styles.note}>
        <Text variant="caption" color="textSecondary">
          {t('account.help.cancellation.note')}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.outline },
}));
