import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import type { BookingDetail } from '@/api/generated';
import { SlotPicker } from '@/components/slots/SlotPicker';
import { Button } from '@/components/ui/Button';
import { ErrorMessage, ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useProposeRescheduleMutation, useReschedulePreviewQuery } from '@/hooks/useReschedules';
import { showSnackbar } from '@/store/snackbar';
import { getOtherParty, isActionAllowed } from '@/utils/bookings';

import { FreeCancellationNotice } from './FreeCancellationNotice';

interface RescheduleSheetProps {
  booking: BookingDetail;
  onClose: () => void;
}

export function RescheduleSheet({ booking, onClose }: RescheduleSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, getFirstName } = useFormatters();
  const [newStartAt, setNewStartAt] = useState<string | null>(null);
  const [isSlotTaken, setIsSlotTaken] = useState(false);
  const previewQuery = useReschedulePreviewQuery(booking.id, newStartAt);
  const proposeMutation = useProposeRescheduleMutation(booking.id);
  const freeCancellationChange = previewQuery.data?.freeCancellationChange;
  const name = getFirstName(getOtherParty(booking));

  // The other party can cancel, set off or propose a time while the sheet is open.
  const isObsolete = !isActionAllowed(booking, 'propose_reschedule') && !proposeMutation.isPending;
  useEffect(() => {
    if (isObsolete) onClose();
  }, [isObsolete, onClose]);

  function handleSlotChange(startAt: string | null): void {
    if (startAt && proposeMutation.isError) proposeMutation.reset();
    setIsSlotTaken(false);
    setNewStartAt(startAt);
  }

  function handleSlotTaken(): void {
    setIsSlotTaken(true);
    setNewStartAt(null);
  }

  function handleSubmit(): void {
    if (!newStartAt) return;
    proposeMutation.mutate(newStartAt, {
      onSuccess() {
        showSnackbar(t('booking.reschedule.sent', { name }));
        onClose();
      },
      onError(error) {
        if (getErrorCode(error) === 'slot_taken') handleSlotTaken();
      },
    });
  }

  // The notices are in the footer because a short phone scrolls the top of the sheet away.
  const footer = (
    <>
      {isSlotTaken ? (
        <ErrorMessage message={t('errors.slot_taken')} />
      ) : (
        <ErrorNotice error={proposeMutation.error ?? previewQuery.error} />
      )}
      {freeCancellationChange && <FreeCancellationNotice change={freeCancellationChange} />}
      <Button
        label={
          newStartAt
            ? t('booking.reschedule.submit', { time: formatDateTime(newStartAt) })
            : t('booking.reschedule.chooseTime')
        }
        requiresNetwork
        disabled={previewQuery.isPending}
        isLoading={proposeMutation.isPending}
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <Sheet
      title={t('booking.reschedule.title')}
      subtitle={t('booking.reschedule.subtitle', { time: formatDateTime(booking.startAt), name })}
      footer={footer}
      onClose={onClose}
    >
      <SlotPicker
        teacherId={booking.teacherId}
        durationMin={booking.durationMin}
        bookingId={booking.id}
        currentStartAt={booking.startAt}
        value={newStartAt}
        onChange={handleSlotChange}
        onTaken={handleSlotTaken}
      />
    </Sheet>
  );
}
