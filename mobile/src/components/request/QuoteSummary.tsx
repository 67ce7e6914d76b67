import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingQuote } from '@/api/generated';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface QuoteSummaryProps {
  quote: BookingQuote;
  startAt: string | null;
}

export function QuoteSummary({ quote, startAt }: QuoteSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatDateTime } = useFormatters();
  const timeText = startAt ? formatDateTime(startAt) : t('request.quote.noTime');
  const seriesText = t('request.quote.lessons', {
    count: quote.lessonCount,
    amount: formatBaht(quote.lessonTotalSatang),
  });
  return (
    <Column accessible aria-live="polite">
      <Text variant="heading">
        {quote.dueSatang === 0
          ? t('request.quote.nothingDue')
          : t('request.quote.due', { amount: formatBaht(quote.dueSatang) })}
      </Text>
      <Text variant="caption" color="textSecondary">
        {quote.lessonCount > 1 ? seriesText : timeText}
      </Text>
      {quote.walletAppliedSatang > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('request.quote.withWallet', {
            total: formatBaht(quote.totalSatang),
            credit: formatBaht(quote.walletAppliedSatang),
          })}
        </Text>
      )}
    </Column>
  );
}

export function QuotePlaceholder({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation();
  if (!isLoading) return <Text color="textSecondary">{t('request.quote.unavailable')}</Text>;
  return (
    <Column gap="sm">
      <SkeletonBlock width={100} height={17} />
      <SkeletonBlock width={120} />
    </Column>
  );
}
