import { useNavigation } from '@react-navigation/native';
import { notificationAsync } from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentDetail } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { isAwaitingTransfer, PAYMENT_OUTCOMES, type PaymentOutcome } from '@/utils/payments';

import { PaymentHeading } from './PaymentHeading';
import { RejectedClaimCard } from './RejectedClaimCard';
import { TakenDatesNotice } from './TakenDatesNotice';

interface PaymentResultProps {
  outcome: PaymentOutcome;
  /** Undefined when the server refused to open one. */
  payment: PaymentDetail | undefined;
}

function PaymentCard({
  payment,
  isPaid,
}: {
  payment: PaymentDetail;
  isPaid: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { receiptId, receivedSatang, amountSatang, reference } = payment;
  const isReceived = receivedSatang > 0 && !isAwaitingTransfer(payment);
  return (
    <Card variant={isPaid ? 'tinted' : 'outlined'}>
      <PaymentHeading payment={payment} amountSatang={isReceived ? receivedSatang : amountSatang} />
      <Text variant="caption" color="textSecondary" isCentered selectable>
        {t('payment.reference', { reference })}
      </Text>
      {receiptId !== null && (
        <Button
          variant="link"
          icon="receipt-outline"
          label={t('payment.receipt.title')}
          isCompact
          onPress={() => navigation.navigate('Receipt', { receiptId })}
        />
      )}
    </Card>
  );
}

export function PaymentResult({ outcome, payment }: PaymentResultProps): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht } = useFormatters();
  const title = t(`payment.outcomes.${outcome}.title`);
  const isPaid = payment?.state === 'succeeded' && outcome !== 'cancelledAfterPayment';
  const walletCreditSatang = payment?.walletCreditSatang ?? 0;

  useAnnouncement(title);
  useEffect(() => {
    if (isPaid) void notificationAsync();
  }, [isPaid]);

  return (
    <ScrollContent gap="md">
      {payment && <RejectedClaimCard payment={payment} />}
      {payment && PAYMENT_OUTCOMES[outcome].action !== 'rebook' && (
        <TakenDatesNotice startTimes={payment.takenStartTimes} />
      )}
      <EmptyState
        artwork={PAYMENT_OUTCOMES[outcome].artwork}
        title={title}
        message={t(`payment.outcomes.${outcome}.message`)}
      />
      {payment && outcome !== 'nothingDue' && <PaymentCard payment={payment} isPaid={isPaid} />}
      {walletCreditSatang > 0 && (
        <Notice
          tone="success"
          icon="wallet-outline"
          message={t('payment.walletCredit', { amount: formatExactBaht(walletCreditSatang) })}
        />
      )}
    </ScrollContent>
  );
}
