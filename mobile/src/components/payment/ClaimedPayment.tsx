import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OwnPaymentClaim, PaymentDetail } from '@/api/generated';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useClaimWithdrawalMutation } from '@/hooks/money/usePayment';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';

import { PaymentExitButton } from './PaymentExitButton';
import { SlipThumbnail } from './SlipThumbnail';

interface ClaimedPaymentProps {
  payment: PaymentDetail;
  claim: OwnPaymentClaim;
  bookingId: string | undefined;
}

/** A payment whose transfer staff are looking for. */
export function ClaimedPayment({ payment, claim, bookingId }: ClaimedPaymentProps): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht, formatTimestamp } = useFormatters();
  const withdrawalMutation = useClaimWithdrawalMutation(payment.id);
  const time = formatTimestamp(claim.createdAt, useNow());
  const title = t('payment.claim.checkingTitle');
  useAnnouncement(title);

  return (
    <>
      <ScrollContent>
        <EmptyState artwork="receipt" title={title} message={t('payment.claim.checkingMessage')} />
        <Card>
          <AdaptiveRow leading={<SlipThumbnail slip={claim.slip} width={52} />}>
            <Row isWrapping style={styles.details}>
              <Column style={styles.texts}>
                <Text variant="heading">{formatExactBaht(claim.amountSatang)}</Text>
                <Text variant="caption" color="textSecondary">
                  {t(claim.slip ? 'payment.claim.slipSentAt' : 'payment.claim.sentAt', { time })}
                </Text>
                <Text variant="caption" color="textSecondary" selectable>
                  {t('payment.reference', { reference: payment.reference })}
                </Text>
              </Column>
              <Badge tone="warning" label={t('payment.claim.states.pending')} />
            </Row>
          </AdaptiveRow>
        </Card>
        {bookingId !== undefined && (
          <ListRow
            icon="shield-checkmark-outline"
            title={t('payment.claim.safeTitle')}
            subtitle={t('payment.claim.safeMessage')}
          />
        )}
        <Button
          variant="link"
          label={t('payment.claim.withdraw')}
          requiresNetwork
          isLoading={withdrawalMutation.isPending}
          onPress={withdrawalMutation.mutate}
        />
      </ScrollContent>
      <Footer>
        <ErrorNotice error={withdrawalMutation.error} />
        <PaymentExitButton bookingId={bookingId} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  details: { justifyContent: 'space-between', gap: SPACING.xs },
  texts: { flexShrink: 1 },
});
