import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentDetail } from '@/api/generated';
import { TranslatedText } from '@/components/translation/TranslatedText';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { isAwaitingTransfer } from '@/utils/payments';

/** Renders nothing unless staff did not find a transfer that is still missing. */
export function RejectedClaimCard({ payment }: { payment: PaymentDetail }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { claim } = payment;
  if (claim?.state !== 'not_found' || !isAwaitingTransfer(payment)) return null;
  return (
    <Card variant="tinted" style={styles.card}>
      <Text role="heading" variant="bodyStrong" color="error">
        {t('payment.claim.notFoundTitle')}
      </Text>
      <TranslatedText text={claim.rejectReason ?? ''} translation={claim.reasonTranslation} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs, backgroundColor: colors.errorContainer },
}));
