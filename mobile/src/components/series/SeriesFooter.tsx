import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SeriesDetail } from '@/api/generated';
import { ClaimedPaymentButton, PayButton } from '@/components/payment/PayButton';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getBangkokDate } from '@/utils/dates';

/** The learner's next step, if there is one: the payment, or the next term. */
export function SeriesFooter({ series }: { series: SeriesDetail }): ReactElement | null {
  const { booking, paymentDue, continuation } = series;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();

  if (paymentDue?.claimedPaymentId) {
    return (
      <Footer>
        <ClaimedPaymentButton paymentId={paymentDue.claimedPaymentId} />
      </Footer>
    );
  }
  if (paymentDue?.lessonCount) {
    return (
      <Footer>
        <PayButton paymentDue={paymentDue} />
      </Footer>
    );
  }
  if (!continuation) return null;
  return (
    <Footer>
      <Button
        icon="repeat"
        label={t('series.continueFrom', {
          date: formatDate(getBangkokDate(continuation.startAt), 'dayMonth'),
        })}
        requiresNetwork
        onPress={() => navigation.navigate('ContinueLessons', { bookingId: booking.id })}
      />
    </Footer>
  );
}
