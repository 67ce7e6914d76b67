import { notificationAsync } from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentDetail } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { PAYMENT_OUTCOMES, type PaymentOutcome } from '@/utils/payments';

import { PaymentHeading } from './PaymentHeading';

interface PaymentResultProps {
  outcome: PaymentOutcome;
  /** Undefined when the server refused to open one. */
  payment: PaymentDetail | undefined;
}

export function PaymentResult({ outcome, payment }: PaymentResultProps): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht } = useFormatters();
  const title = t(`payment.outcomes.${outcome}.title`);
  const isPaid = payment?.state === 'succeeded';
  const walletCreditSatang = payment?.walletCreditSatang ?? 0;

  useAnnouncement(title);
  useEffect(() => {
    if (isPaid) void notificationAsync();
  }, [isPaid]);

  return (
    <ScrollContent gap="md">
      <EmptyState
        artwork={PAYMENT_OUTCOMES[outcome].artwork}
        title={title}
        message={t(`payment.outcomes.${outcome}.message`)}
      />
      {payment && (
        <Card variant={isPaid ? 'tinted' : 'outlined'}>
          <PaymentHeading payment={payment} />
          <Text variant="caption" color="textSecondary" isCentered selectable>
            {t('payment.reference', { reference: payment.reference })}
          </Text>
        </Card>
      )}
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
