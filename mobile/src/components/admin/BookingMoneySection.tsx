import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffBookingDetail } from '@/api/generated';
import { AmountLine } from '@/components/finance/AmountLine';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { AmountRow } from '@/components/wallet/AmountRow';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function BookingMoneySection({ booking }: { booking: StaffBookingDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht, joinDetails } = useFormatters();
  const { summary, settlement } = booking;
  const lines = [
    { label: t('admin.booking.qrPaid'), amountSatang: booking.qrPaidSatang },
    { label: t('admin.booking.walletPaid'), amountSatang: booking.walletAppliedSatang },
    { label: t('admin.settlement.cash'), amountSatang: settlement?.cashCollectedSatang ?? 0 },
    { label: t('admin.settlement.refund'), amountSatang: settlement?.refundSatang ?? 0 },
    { label: t('admin.settlement.earning'), amountSatang: settlement?.earningSatang ?? 0 },
    { label: t('admin.settlement.fee'), amountSatang: settlement?.feeSatang ?? 0 },
  ].filter((line) => line.amountSatang > 0);

  return (
    <>
      <SectionHeader title={t('admin.booking.money')} />
      <AmountRow title={t('admin.booking.price')} amount={formatExactBaht(summary.totalSatang)}>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            t(`common.paymentMethods.${summary.paymentMethod}`),
            t(settlement ? 'admin.booking.settled' : 'admin.booking.unsettled'),
          )}
        </Text>
      </AmountRow>
      {lines.map((line) => (
        <AmountLine key={line.label} {...line} />
      ))}
    </>
  );
}
