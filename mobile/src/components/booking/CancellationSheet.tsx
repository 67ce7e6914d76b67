import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingDetail } from '@/api/generated';
import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { DoubleTapOverlay } from '@/components/ui/DoubleTapOverlay';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { type CancellationScope, useCancelBookingMutation } from '@/hooks/useBookingMutations';
import { useFormatters } from '@/hooks/useFormatters';
import { showSnackbar } from '@/store/snackbar';
import { getOtherParty, isActionAllowed } from '@/utils/bookings';

interface RefundSummaryProps {
  booking: BookingDetail;
  scope: CancellationScope;
  refundSatang: number;
}

interface CancellationSheetProps {
  booking: BookingDetail;
  scope: CancellationScope;
  onClose: () => void;
}

function RefundSummary({ booking, scope, refundSatang }: RefundSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, getFirstName } = useFormatters();
  const name = getFirstName(getOtherParty(booking));

  function getRuleText(): string | null {
    if (booking.viewerRole === 'teacher') return t('booking.cancellation.rules.by_teacher');
    const rule = scope === 'series' ? 'series' : booking.cancellationRule;
    return rule && t(`booking.cancellation.rules.${rule}`);
  }

  if (refundSatang === 0) {
    return <Text color="textSecondary">{t('booking.cancellation.nothingPaid', { name })}</Text>;
  }
  return (
    <>
      <Card variant="tinted" style={styles.card}>
        <Column accessible isFlexible>
          <Text variant="caption" color="textSecondary">
            {t(`booking.cancellation.refundLabels.${booking.viewerRole}`, { name })}
          </Text>
          <Text variant="display">{formatBaht(refundSatang)}</Text>
        </Column>
        <Artwork name="purse" size={56} />
      </Card>
      <Text color="textSecondary">{getRuleText()}</Text>
    </>
  );
}

export function CancellationSheet({
  booking,
  scope,
  onClose,
}: CancellationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatLessonTitle, joinDetails } = useFormatters();
  const navigation = useNavigation();
  const cancelMutation = useCancelBookingMutation(booking.id, scope);
  const series = scope === 'series' ? booking.series : null;
  const refundSatang = (series ?? booking).cancellationRefundSatang;

  const subtitle = joinDetails(
    formatLessonTitle(booking.subject, getOtherParty(booking)),
    series
      ? t('booking.weeklyLessonCount', { count: series.remainingCount })
      : formatDateTime(booking.startAt),
  );

  // The other party can cancel, and the lesson can start, while the sheet is open.
  const isAllowed = isActionAllowed(booking, scope === 'series' ? 'cancel_series' : 'cancel');
  const isObsolete = !isAllowed && !cancelMutation.isPending;
  useEffect(() => {
    if (isObsolete) onClose();
  }, [isObsolete, onClose]);

  function handleConfirm(): void {
    const isViewerRefunded = booking.viewerRole === 'learner' && refundSatang > 0;
    const walletAction = {
      label: t('common.actions.openWallet'),
      onPress: () => navigation.navigate('Wallet'),
    };
    cancelMutation.mutate(refundSatang, {
      onSuccess() {
        showSnackbar(
          t(`booking.cancellation.${scope}.done`),
          isViewerRefunded ? walletAction : undefined,
        );
        onClose();
      },
    });
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t(`booking.cancellation.${scope}.keep`)}
        onPress={onClose}
      />
      <Button
        variant="danger"
        label={t(`booking.cancellation.${scope}.confirm`)}
        requiresNetwork
        isLoading={cancelMutation.isPending}
        onPress={handleConfirm}
      />
    </ButtonRow>
  );

  return (
    <>
      <Sheet
        title={t(`booking.cancellation.${scope}.title`)}
        subtitle={subtitle}
        footer={footer}
        onClose={onClose}
      >
        <Column gap="md">
          <ErrorNotice error={cancelMutation.error} />
          <RefundSummary booking={booking} scope={scope} refundSatang={refundSatang} />
        </Column>
      </Sheet>
      <DoubleTapOverlay />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
});
