import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SeriesDetail } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function SeriesPaymentRow({ series }: { series: SeriesDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, joinDetails } = useFormatters();

  function describeAmount(name: 'paid' | 'refunded' | 'due'): string | false {
    const amountSatang = series[`${name}Satang`];
    return amountSatang > 0 && t(`series.payment.${name}`, { amount: formatBaht(amountSatang) });
  }

  return (
    <ListRow
      icon="receipt-outline"
      title={describeAmount('paid') || t('series.payment.none')}
      subtitle={joinDetails(
        t(`common.paymentMethods.${series.booking.paymentMethod}`),
        describeAmount('refunded'),
        describeAmount('due'),
      )}
    />
  );
}
