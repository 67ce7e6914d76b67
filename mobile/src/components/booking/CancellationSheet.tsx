import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useCancelBookingMutation } from '@/hooks/bookings/useBookingMutations';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getOtherParty, isActionAllowed, MAX_CLOSING_REASON_LENGTH } from '@/utils/bookings';

import { ClosingReasonField } from './ClosingReasonField';

interface CancellationSheetProps {
  booking: BookingDetail;
  onClose: () => void;
}

function RefundSummary({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, getFirstName } = useFormatters();
  const name = getFirstName(getOtherParty(booking));
  const { cancellationRefundSatang: refundSatang, cancellationRule: rule } = booking;

  if (refundSatang === 0) {
    return <Text color="textSecondary">{t('booking.cancellation.nothingPaid', { name })}</Text>;
  }
  return (
    <>
      <Card variant="tinted">
        <AdaptiveRow accessible illustration={<Artwork name="purse" size={56} />}>
          <Text variant="caption" color="textSecondary">
            {t(`booking.cancellation.refundLabels.${booking.viewerRole}`, { name })}
          </Text>
          <Text variant="display">{formatBaht(refundSatang)}</Text>
        </AdaptiveRow>
      </Card>
      {rule && <Text color="textSecondary">{t(`booking.cancellation.rules.${rule}`)}</Text>}
    </>
  );
}

export function CancellationSheet({ booking, onClose }: CancellationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatLessonTitle, joinDetails } = useFormatters();
  const cancelMutation = useCancelBookingMutation(booking.id);
  const [reason, setReason] = useState('');
  const isTeacher = booking.viewerRole === 'teacher';
  const [blockTime, setBlockTime] = useState(booking.nextStatus !== null);
  const otherParty = getOtherParty(booking);

  // The other party can cancel, and the lesson can start, while the sheet is open.
  const isObsolete = !isActionAllowed(booking, 'cancel') && !cancelMutation.isPending;
  useEffect(() => {
    if (isObsolete) onClose();
  }, [isObsolete, onClose]);

  function handleConfirm(): void {
    const body = {
      expectedRefundSatang: booking.cancellationRefundSatang,
      reason,
      ...(isTeacher && { blockTime }),
    };
    cancelMutation.mutate(body, { onSuccess: onClose });
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('booking.cancellation.lesson.keep')} onPress={onClose} />
      <Button
        variant="danger"
        label={t('booking.cancellation.lesson.confirm')}
        requiresNetwork
        disabled={reason.length > MAX_CLOSING_REASON_LENGTH}
        isLoading={cancelMutation.isPending}
        onPress={handleConfirm}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      title={t('booking.cancellation.lesson.title')}
      subtitle={joinDetails(
        formatLessonTitle(booking.subject, otherParty),
        formatDateTime(booking.startAt),
      )}
      hasUnsavedChanges={reason !== ''}
      footer={footer}
      onClose={onClose}
    >
      <Column gap="md">
        <ErrorNotice error={cancelMutation.error} />
        <RefundSummary booking={booking} />
        {isTeacher && (
          <SwitchRow
            title={t('booking.cancellation.blockTime')}
            subtitle={t('booking.cancellation.blockTimeHint')}
            isOn={blockTime}
            onChange={setBlockTime}
          />
        )}
        <ClosingReasonField reader={otherParty} value={reason} onChange={setReason} />
      </Column>
    </Sheet>
  );
}
