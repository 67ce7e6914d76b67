import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getErrorCode } from '@/api/errors';
import type { BookingQuote } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';

interface RequestFooterProps {
  startAt: string | null;
  quoteQuery: UseQueryResult<BookingQuote>;
  submitError: Error | null;
  isSubmitting: boolean;
  onSubmit: (quote: BookingQuote) => void;
}

interface QuoteSummaryProps {
  quote: BookingQuote;
  startAt: string | null;
}

// Above this font scale, the quote and the button do not fit side by side.
const MAX_ROW_FONT_SCALE = 1.3;

function QuoteSummary({ quote, startAt }: QuoteSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatDateTime } = useFormatters();
  const time = startAt ? formatDateTime(startAt) : t('request.quote.noTime');
  const lessons = t('request.quote.lessons', {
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
        {quote.lessonCount > 1 ? lessons : time}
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

function QuotePlaceholder({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation();
  if (!isLoading) return <Text color="textSecondary">{t('request.quote.unavailable')}</Text>;
  return (
    <Column gap="sm">
      <SkeletonBlock width={100} height={17} />
      <SkeletonBlock width={120} />
    </Column>
  );
}

function PriceChangeNotice({ totalSatang }: { totalSatang: number }): ReactElement {
  const { t } = useTranslation();
  const { formatBaht } = useFormatters();
  const message = t('request.quote.changed', { total: formatBaht(totalSatang) });
  useAnnouncement(message);
  return <Notice message={message} tone="warning" icon="pricetag" />;
}

export function RequestFooter({
  startAt,
  quoteQuery,
  submitError,
  isSubmitting,
  onSubmit,
}: RequestFooterProps): ReactElement {
  const { t } = useTranslation();
  const { data: quote, error: quoteError, isFetching, isPlaceholderData, refetch } = quoteQuery;
  const hasNewPrice = getErrorCode(submitError) === 'price_changed' && !quoteError;
  // Offline, the price of the previous choices would stay on screen.
  const isQuoteOutdated = isPlaceholderData && quoteQuery.isPaused;
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;

  return (
    <Footer>
      {quote && hasNewPrice ? (
        <PriceChangeNotice totalSatang={quote.totalSatang} />
      ) : (
        <ErrorNotice error={submitError ?? quoteError} />
      )}
      <Row gap="md" style={isStacked && styles.stacked}>
        <Column isFlexible={!isStacked}>
          {quote && !isQuoteOutdated ? (
            <QuoteSummary quote={quote} startAt={startAt} />
          ) : (
            <QuotePlaceholder isLoading={isFetching} />
          )}
        </Column>
        {quoteError ? (
          <Button
            variant="secondary"
            requiresNetwork
            label={t('request.quote.retry')}
            isLoading={isFetching}
            onPress={() => void refetch()}
            style={!isStacked && styles.button}
          />
        ) : (
          <Button
            requiresNetwork
            label={t('request.send')}
            disabled={!quote || quote.paymentMethods.length === 0}
            isLoading={isSubmitting || (isPlaceholderData && isFetching)}
            onPress={() => quote && onSubmit(quote)}
            style={!isStacked && styles.button}
          />
        )}
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  button: { minWidth: '48%', maxWidth: '60%' },
});
