import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { PAYMENT_METHOD_ICONS } from '@/constants/paymentMethods';
import { SPACING } from '@/constants/theme';
import { useRateText } from '@/hooks/money/useRateText';
import { useAgendaRequest } from '@/hooks/teaching/useAgenda';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { getUnconfirmedSeries, FAILED_STATUSES } from '@/utils/bookings';

import { PriceLine } from './PriceLine';

interface PriceProps {
  booking: BookingDetail;
}

/** A requested series that one QR will pay for shows the amounts of all its lessons. */
function LearnerPrice({ booking }: PriceProps): ReactElement {
  const { status, paymentMethod } = booking;
  const { t } = useTranslation();
  const { formatBaht } = useFormatters();
  const styles = useStyles();
  const series = status === 'requested' && paymentMethod === 'qr' ? booking.series : null;
  const rateText = useRateText(booking, series?.unconfirmedCount);
  const totalSatang = series?.unconfirmedTotalSatang ?? booking.totalSatang;
  const { dueSatang } = series ?? booking;
  const creditSatang = series ? totalSatang - dueSatang : booking.walletAppliedSatang;
  const paymentText = t(`booking.price.learner.${dueSatang > 0 ? 'due' : 'paid'}.${paymentMethod}`);
  const hasFailed = FAILED_STATUSES.includes(status);

  if (!hasFailed && creditSatang === 0) {
    return (
      <ListRow
        icon={PAYMENT_METHOD_ICONS[paymentMethod]}
        title={paymentText}
        subtitle={rateText}
        trailing={<Text variant="heading">{formatBaht(totalSatang)}</Text>}
      />
    );
  }
  return (
    <Column style={styles.lines}>
      <PriceLine label={rateText} amountSatang={totalSatang} />
      <PriceLine label={t('booking.price.learner.walletCredit')} amountSatang={-creditSatang} />
      {hasFailed ? (
        <PriceLine
          isTotal
          label={t('booking.price.learner.refund')}
          amountSatang={booking.refundedSatang}
        />
      ) : (
        <PriceLine isTotal label={paymentText} amountSatang={totalSatang - creditSatang} />
      )}
    </Column>
  );
}

/** After a late cancellation, the fee comes out of what was prepaid and not refunded. */
function CancellationDeductions({ booking }: PriceProps): ReactElement {
  const { t } = useTranslation();
  const { paymentMethod, totalSatang, walletAppliedSatang, refundedSatang, earningSatang } =
    booking;
  const prepaidSatang = paymentMethod === 'qr' ? totalSatang : walletAppliedSatang;
  const feeSatang = earningSatang ? Math.max(0, prepaidSatang - refundedSatang - earningSatang) : 0;
  return (
    <>
      <PriceLine label={t('booking.price.teacher.refund')} amountSatang={-refundedSatang} />
      <PriceLine label={t('booking.price.teacher.fee')} amountSatang={-feeSatang} />
    </>
  );
}

/** Until a series is confirmed, the amounts are those of all its free dates, as the answer is. */
function TeacherPrice({ booking }: PriceProps): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const styles = useStyles();
  const series = getUnconfirmedSeries(booking);
  const request = useAgendaRequest(booking);
  const takenCount = request?.freeLessonCount ? request.takenStartTimes.length : 0;
  const lessonEarningSatang = booking.earningSatang ?? 0;
  const totalSatang =
    (series?.unconfirmedTotalSatang ?? booking.totalSatang) - takenCount * booking.totalSatang;
  const earningSatang =
    (series?.unconfirmedEarningSatang ?? lessonEarningSatang) - takenCount * lessonEarningSatang;
  const rateText = useRateText(booking, series ? series.unconfirmedCount - takenCount : 1);
  const methodText = t(`common.paymentMethods.${booking.paymentMethod}`);
  return (
    <Column style={styles.lines}>
      <PriceLine label={joinDetails(rateText, methodText)} amountSatang={totalSatang} />
      {FAILED_STATUSES.includes(booking.status) && !booking.isPaymentOverdue ? (
        <CancellationDeductions booking={booking} />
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
    </Column>
  );
}

export function PriceBreakdown({ booking }: PriceProps): ReactElement {
  const Price = booking.viewerRole === 'teacher' ? TeacherPrice : LearnerPrice;
  return <Price booking={booking} />;
}

const useStyles = createThemedStyles((colors) => ({
  lines: { paddingVertical: SPACING.sm, borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
