import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PaymentDetail } from '@/api/generated';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useQrImage } from '@/hooks/useQrImage';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import { SECOND_MS } from '@/utils/dates';
import { formatMinutesAndSeconds } from '@/utils/numberFormatters';

import { PaymentHeading } from './PaymentHeading';
import { PaymentSteps } from './PaymentSteps';
import { PromptPayCard, QR_SIZE } from './PromptPayCard';

export function PendingPayment({ payment }: { payment: PaymentDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht } = useFormatters();
  const { qrPayload, reference, walletCreditSatang } = payment;
  const { setQrSvg, saveMutation, shareMutation } = useQrImage(
    `jangwa-promptpay-${reference}.png`,
    t('payment.saved'),
  );
  // Taken from the first response, so that the latency of a poll never shows.
  const [deadline] = useState(() => Date.now() + payment.remainingSeconds * SECOND_MS);
  const remainingSeconds = useRemainingSeconds(deadline);
  // Offline, the payment stays pending past its deadline.
  const isExpired = remainingSeconds === 0;
  const countdownLabel = isExpired
    ? t('payment.outcomes.expired.title')
    : t('payment.expiresIn', { time: formatMinutesAndSeconds(remainingSeconds) });

  return (
    <>
      <ScrollContent gap="lg">
        {walletCreditSatang > 0 && (
          <Notice
            tone="warning"
            icon="wallet-outline"
            message={t('payment.partialCredit', { amount: formatExactBaht(walletCreditSatang) })}
          />
        )}
        <PaymentHeading payment={payment} />
        {qrPayload && (
          <PromptPayCard qrPayload={qrPayload} reference={reference} svgRef={setQrSvg} />
        )}
        <Badge
          tone={isExpired ? 'error' : 'warning'}
          icon="timer-outline"
          label={countdownLabel}
          style={styles.countdown}
        />
        <PaymentSteps />
      </ScrollContent>
      <Footer>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('payment.share')}
            disabled={isExpired}
            isLoading={shareMutation.isPending}
            onPress={shareMutation.mutate}
          />
          <Button
            icon="download-outline"
            label={t('payment.save')}
            disabled={isExpired}
            isLoading={saveMutation.isPending}
            onPress={saveMutation.mutate}
          />
        </ButtonRow>
      </Footer>
    </>
  );
}

export function PendingPaymentSkeleton(): ReactElement {
  return (
    <Column gap="lg" style={styles.skeleton}>
      <SkeletonBlock width={200} />
      <SkeletonBlock width={150} height={32} />
      <SkeletonBlock width={QR_SIZE} height={334} borderRadius={RADIUS.lg} />
      <SkeletonBlock width={130} height={22} />
    </Column>
  );
}

const styles = StyleSheet.create({
  countdown: { flexShrink: 0, justifyContent: 'center' },
  skeleton: { alignItems: 'center', paddingTop: SPACING.xs },
});
