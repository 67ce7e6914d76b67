import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentDetail } from '@/api/generated';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { DisplayAmount } from '@/components/wallet/DisplayAmount';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface PaymentHeadingProps {
  payment: PaymentDetail;
  amountSatang: number;
}

/** What a payment is for, above its amount. */
export function PaymentHeading({ payment, amountSatang }: PaymentHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatLessonTitle, joinDetails } = useFormatters();

  function describePurpose(): string {
    const [firstLesson] = payment.bookings;
    if (!firstLesson) {
      return t(
        payment.state === 'pending' ? 'payment.debtPurpose' : 'wallet.reasons.debt_settlement',
      );
    }
    const count = payment.bookings.length;
    const time = formatDateTime(firstLesson.startAt);
    const title = formatLessonTitle(firstLesson.subject, firstLesson.teacher);
    if (count === 1) return joinDetails(title, time);
    return `${title}\n${t('payment.series', { count, time })}`;
  }

  return (
    <Column>
      <Text variant="caption" color="textSecondary" isCentered>
        {describePurpose()}
      </Text>
      {amountSatang > 0 && <DisplayAmount amountSatang={amountSatang} isCentered />}
    </Column>
  );
}
