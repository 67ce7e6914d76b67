import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AdminPayment, PaymentState } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { AmountRow } from '@/components/wallet/AmountRow';
import { createEnumTable } from '@/constants/enumTable';
import { SPACING, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';

const STATE_TONES = createEnumTable<PaymentState, Tone>({
  unknown: 'neutral',
  pending: 'warning',
  succeeded: 'success',
  failed: 'neutral',
  expired: 'neutral',
  refunded: 'accent',
});

export function StaffPaymentRow({ payment }: { payment: AdminPayment }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatExactBaht, getDisplayName, joinDetails } = useFormatters();
  const { payer, state, purpose } = payment;
  return (
    <AmountRow
      leading={<Avatar user={payer} size={48} />}
      title={getDisplayName(payer)}
      amount={formatExactBaht(payment.amountSatang)}
    >
      <Text variant="caption" color="textSecondary">
        {joinDetails(t(`finance.payments.purposes.${purpose}`), formatDateTime(payment.createdAt))}
      </Text>
      <Row isWrapping style={styles.referenceLine}>
        <Text variant="captionStrong">{payment.reference}</Text>
        <Badge tone={STATE_TONES[state]} label={t(`finance.payments.states.${state}`)} />
      </Row>
    </AmountRow>
  );
}

const styles = StyleSheet.create({
  referenceLine: { justifyContent: 'space-between', columnGap: SPACING.sm },
});
