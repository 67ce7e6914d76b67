import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { FAILED_STATUSES } from '@/utils/bookings';

import { PriceLine } from './PriceLine';

interface PriceProps {
  booking: BookingDetail;
}

function useRateText({ durationMin, pricePerHourSatang, learnerCount }: BookingDetail): string {
  const { t } = useTranslation();
  const { formatBaht, formatDuration, joinDetails } = useFormatters();
  return joinDetails(
    t('booking.price.rate', {
      duration: formatDuration(durationMin),
      price: formatBaht(pricePerHourSatang),
    }),
    learnerCount > 1 && t('booking.price.extraLearners', { count: learnerCount - 1 }),
  );
}

function LearnerPrice({ booking }: PriceProps): ReactElement {
  const { t } = useTranslation();
  const { paymentMethod, totalSatang, walletAppliedSatang, dueSatang } = booking;
  const state = dueSatang > 0 ? 'due' : 'paid';
  return (
    <>
      <PriceLine label={useRateText(booking)} amountSatang={totalSatang} />
      <PriceLine
        label={t('booking.price.learner.walletCredit')}
        amountSatang={-walletAppliedSatang}
      />
      {FAILED_STATUSES.includes(booking.status) ? (
        <PriceLine
          isTotal
          label={t('booking.price.learner.refund')}
          amountSatang={booking.refundedSatang}
        />
      ) : (
        <PriceLine
          isTotal
          label={t(`booking.price.learner.${state}.${paymentMethod}`)}
          amountSatang={dueSatang || totalSatang - walletAppliedSatang}
        />
      )}
    </>
  );
}

/** Until a series is confirmed, the amounts are those of all its lessons, as the answer is. */
function TeacherPrice({ booking }: PriceProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, joinDetails } = useFormatters();
  const rateText = useRateText(booking);
  const series = booking.expiresAt === null ? null : booking.series;
  const totalSatang = series?.unconfirmedTotalSatang ?? booking.totalSatang;
  const earningSatang = series?.unconfirmedEarningSatang ?? booking.earningSatang ?? 0;
  const seriesText =
    series &&
    t('request.quote.lessons', {
      count: series.unconfirmedCount,
      amount: formatBaht(booking.totalSatang),
    });
  const methodText = t(`common.paymentMethods.${booking.paymentMethod}`);
  return (
    <>
      <PriceLine
        label={joinDetails(seriesText ?? rateText, methodText)}
        amountSatang={totalSatang}
      />
      {FAILED_STATUSES.includes(booking.status) && !booking.isPaymentOverdue ? (
        <PriceLine
          label={t('booking.price.teacher.refund')}
          amountSatang={booking.refundedSatang}
        />
      ) : (
        <PriceLine
          label={t('booking.price.teacher.fee')}
          amountSatang={earningSatang - totalSatang}
        />
      )}
      <PriceLine isTotal label={t('booking.price.earning')} amountSatang={earningSatang} />
      {booking.paymentMethod === 'cash' && booking.dueSatang > 0 && !series && (
        <>
          <PriceLine
            label={t('booking.price.teacher.walletCredit')}
            amountSatang={booking.walletAppliedSatang}
          />
          <PriceLine label={t('booking.price.teacher.cashDue')} amountSatang={booking.dueSatang} />
        </>
      )}
    </>
  );
}

export function PriceBreakdown({ booking }: PriceProps): ReactElement {
  const styles = useStyles();
  const Price = booking.viewerRole === 'teacher' ? TeacherPrice : LearnerPrice;
  return (
    <Column style={styles.lines}>
      <Price booking={booking} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lines: { paddingVertical: SPACING.sm, borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
