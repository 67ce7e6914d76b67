import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { ClaimedPaymentButton, PayButton } from '@/components/payment/PayButton';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { useOpenConversation } from '@/hooks/chat/useConversations';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getOtherParty, getPrimaryAction } from '@/utils/bookings';

import { AdvanceButton } from './AdvanceButton';
import { BookAgainButton } from './BookAgainButton';
import { RequestReply } from './RequestReply';

interface BookingFooterProps {
  booking: BookingDetail;
  onReview: () => void;
}

export function BookingFooter({ booking, onReview }: BookingFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const { openConversation, isOpening } = useOpenConversation();
  const { paymentDue } = booking;
  if (paymentDue?.claimedPaymentId) {
    return (
      <Footer>
        <ClaimedPaymentButton paymentId={paymentDue.claimedPaymentId} />
      </Footer>
    );
  }
  const action = getPrimaryAction(booking);
  if (!action) return null;

  const otherParty = getOtherParty(booking);

  return (
    <Footer>
      {action === 'reply' && <RequestReply booking={booking} />}
      {action === 'advance' && <AdvanceButton booking={booking} />}
      {(action === 'pay' || action === 'regenerate') && paymentDue && (
        <PayButton paymentDue={paymentDue} />
      )}
      {action === 'review' && (
        <Button
          icon="star-outline"
          label={t('booking.actions.review')}
          requiresNetwork
          onPress={onReview}
        />
      )}
      {action === 'book_again' && <BookAgainButton booking={booking} />}
      {action === 'chat' && (
        <Button
          icon="chatbubble-outline"
          label={t('booking.actions.message', { name: getFirstName(otherParty) })}
          isLoading={isOpening}
          onPress={() => openConversation(otherParty.id)}
        />
      )}
    </Footer>
  );
}
