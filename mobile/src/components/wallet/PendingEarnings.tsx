import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WalletSummary } from '@/api/generated';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getTimestamp } from '@/utils/dates';

/** The total that cannot be spent yet. It opens the list of those earnings. */
export function PendingEarnings({ wallet }: { wallet: WalletSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatExactBaht } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const earnings = wallet.pendingEarnings;

  function summarizeAvailability(): string {
    const releaseTimes = earnings.map(({ availableAt }) => availableAt);
    if (!releaseTimes.every((time) => time !== null)) return t('wallet.pending.someOnHold');
    const lastReleaseTime = Math.max(...releaseTimes.map(getTimestamp));
    return t('wallet.pending.allAvailableAt', { time: formatDateTime(lastReleaseTime) });
  }

  function describeAvailability(availableAt: string | null): string {
    if (availableAt === null) return t('wallet.pending.onHold');
    return t('wallet.pending.availableAt', { time: formatDateTime(availableAt) });
  }

  return (
    <>
      <ListRow
        leading={<IconCircle icon="time-outline" tone="warning" />}
        title={t('wallet.pending.title', { amount: formatExactBaht(wallet.pendingSatang) })}
        subtitle={summarizeAvailability()}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('wallet.pending.sheetTitle')}
          subtitle={t('wallet.pending.explanation')}
          onClose={() => setIsSheetOpen(false)}
        >
          {earnings.map(({ bookingId, amountSatang, availableAt }) => (
            <ListRow
              key={bookingId}
              icon={availableAt ? 'time-outline' : 'pause-circle-outline'}
              title={formatExactBaht(amountSatang)}
              subtitle={describeAvailability(availableAt)}
              onPress={() => navigation.navigate('BookingDetail', { bookingId })}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
