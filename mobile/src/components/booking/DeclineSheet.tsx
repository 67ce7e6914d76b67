import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingListItem } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDeclineBookingMutation } from '@/hooks/bookings/useBookingMutations';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { MAX_CLOSING_REASON_LENGTH } from '@/utils/bookings';

import { ClosingReasonField } from './ClosingReasonField';

interface DeclineSheetProps {
  booking: BookingListItem;
  scope: 'lesson' | 'series';
  onDeclined: () => void;
  onClose: () => void;
}

export function DeclineSheet({
  booking,
  scope,
  onDeclined,
  onClose,
}: DeclineSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const declineMutation = useDeclineBookingMutation(booking.id);
  const [reason, setReason] = useState('');

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('booking.actions.notNow')} onPress={onClose} />
      <Button
        variant="danger"
        label={t('booking.reply.confirmDecline')}
        requiresNetwork
        disabled={reason.length > MAX_CLOSING_REASON_LENGTH}
        isLoading={declineMutation.isPending}
        onPress={() => declineMutation.mutate({ reason }, { onSuccess: onDeclined })}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      title={t(`booking.reply.${scope}.declineTitle`)}
      hasUnsavedChanges={reason !== ''}
      footer={footer}
      onClose={onClose}
    >
      <Column gap="lg">
        <ErrorNotice error={declineMutation.error} />
        <Text color="textSecondary">
          {t('booking.reply.declineMessage', { name: getFirstName(booking.learner) })}
        </Text>
        <ClosingReasonField reader={booking.learner} value={reason} onChange={setReason} />
      </Column>
    </Sheet>
  );
}
