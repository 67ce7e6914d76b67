import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { PaymentDetail } from '@/api/generated';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/Footer';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { RADIUS, SPACING } from '@/constants/theme';
import type { QrImageControls } from '@/hooks/media/useQrImage';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useRemainingSeconds } from '@/hooks/ui/useRemainingSeconds';
import { SECOND_MS } from '@/utils/dates';
import { formatMinutesAndSeconds } from '@/utils/numberFormatters';

import { PaymentHeading } from './PaymentHeading';
import { PaymentSteps } from './PaymentSteps';
import { MAX_QR_SIZE, PromptPayCard } from './PromptPayCard';
import { RejectedClaimCard } from './RejectedClaimCard';
import { TakenDatesNotice } from './TakenDatesNotice';
import { WalletCreditButton } from './WalletCreditButton';

interface PendingPaymentProps {
  payment: PaymentDetail;
  qrImage: QrImageControls;
  error: Error | null;
  onUseWallet: () => void;
  onClaim: () => void;
}

// Below this window height the numbered steps do not fit under a full-size QR.
const MIN_REGULAR_HEIGHT = 780;
// The height of everything but the QR in the compact layout, with the status bar.
const COMPACT_CONTENT_HEIGHT = 392;
const MIN_QR_SIZE = 160;

export function PendingPayment({
  payment,
  qrImage,
  error,
  onUseWallet,
  onClaim,
}: PendingPaymentProps): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht } = useFormatters();
  const { qrPayload, reference, receivedSatang } = payment;
  const { setQrSvg, saveMutation } = qrImage;
  const { height } = useWindowDimensions();
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const qrSize = Math.min(Math.max(height - COMPACT_CONTENT_HEIGHT, MIN_QR_SIZE), MAX_QR_SIZE);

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
      <ScrollContent gap={isCompact ? 'sm' : 'lg'} contentContainerStyle={styles.content}>
        <TakenDatesNotice startTimes={payment.takenStartTimes} />
        <RejectedClaimCard payment={payment} />
        {receivedSatang > 0 && (
          <Notice
            tone="accent"
            icon="checkmark-circle"
            message={t('payment.partReceived', { amount: formatExactBaht(receivedSatang) })}
          />
        )}
        <PaymentHeading payment={payment} amountSatang={payment.amountSatang} />
        {qrPayload && (
          <PromptPayCard
            qrPayload={qrPayload}
            reference={reference}
            size={qrSize}
            svgRef={setQrSvg}
          />
        )}
        <Badge
          tone={isExpired ? 'error' : 'warning'}
          icon="timer-outline"
          label={countdownLabel}
          style={styles.countdown}
        />
        <PaymentSteps isAutomatic={payment.isConfirmationAutomatic} isCompact={isCompact} />
        <WalletCreditButton bookingId={payment.bookings[0]?.id} onConfirm={onUseWallet} />
      </ScrollContent>
      <Footer>
        <ErrorNotice error={error} />
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('payment.claim.open')}
            requiresNetwork
            onPress={onClaim}
            style={styles.button}
          />
          <Button
            icon={isCompact ? undefined : 'download-outline'}
            label={t('payment.save')}
            disabled={isExpired}
            isLoading={saveMutation.isPending}
            onPress={saveMutation.mutate}
            style={styles.button}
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
      <SkeletonBlock width={MAX_QR_SIZE} height={314} borderRadius={RADIUS.lg} />
      <SkeletonBlock width={130} height={22} />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  countdown: { flexShrink: 0, justifyContent: 'center' },
  // Keeps both buttons on one line of a narrow phone.
  button: { paddingHorizontal: SPACING.sm },
  skeleton: { alignItems: 'center', paddingTop: SPACING.xs },
});
