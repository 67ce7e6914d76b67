import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getErrorCode } from '@/api/errors';
import type { BookingQuote } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';

import { QuotePlaceholder, QuoteSummary } from './QuoteSummary';

interface RequestFooterProps {
  startAt: string | null;
  quoteQuery: UseQueryResult<BookingQuote>;
  submitError: Error | null;
  isSubmitting: boolean;
  onSubmit: (quote: BookingQuote) => void;
}

// Above this font scale, the quote and the button do not fit side by side.
const MAX_ROW_FONT_SCALE = 1.3;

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
