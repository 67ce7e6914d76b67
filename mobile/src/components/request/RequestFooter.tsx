import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getErrorCode } from '@/api/errors';
import type { BookingQuote } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';

import { QuoteChangeNotice } from './QuoteChangeNotice';
import { QuotePlaceholder, QuoteSummary } from './QuoteSummary';

export interface FailedSubmission {
  error: Error;
  quote: BookingQuote;
}

interface RequestFooterProps {
  startAt: string | null;
  quoteQuery: UseQueryResult<BookingQuote>;
  failedSubmission: FailedSubmission | null;
  isSubmitting: boolean;
  onSubmit: (quote: BookingQuote) => void;
  onOpenBooking: (bookingId: string) => void;
}

// Above this font scale, the quote and the button do not fit side by side.
const MAX_ROW_FONT_SCALE = 1.3;

function RequestNotice({
  quoteQuery: { data: quote, error: quoteError },
  failedSubmission,
}: Pick<RequestFooterProps, 'quoteQuery' | 'failedSubmission'>): ReactElement {
  const { t } = useTranslation();
  if (quote?.duplicateBookingId) {
    return <Notice tone="accent" icon="paper-plane" message={t('errors.duplicate_request')} />;
  }
  const hasQuoteChanged = getErrorCode(failedSubmission?.error) === 'price_changed';
  if (quote && !quoteError && failedSubmission && hasQuoteChanged) {
    return <QuoteChangeNotice refusedQuote={failedSubmission.quote} quote={quote} />;
  }
  return <ErrorNotice error={failedSubmission?.error ?? quoteError} />;
}

export function RequestFooter({
  startAt,
  quoteQuery,
  failedSubmission,
  isSubmitting,
  onSubmit,
  onOpenBooking,
}: RequestFooterProps): ReactElement {
  const { t } = useTranslation();
  const { data: quote, error: quoteError, isFetching, isPlaceholderData, refetch } = quoteQuery;
  // Offline, the price of the previous choices would stay on screen.
  const isQuoteOutdated = isPlaceholderData && quoteQuery.isPaused;
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;

  function getButtonProps(): ComponentProps<typeof Button> {
    const isLoading = isSubmitting || (isPlaceholderData && isFetching);
    const duplicateId = quote?.duplicateBookingId;
    if (quoteError) {
      const label = t('request.quote.retry');
      return { variant: 'secondary', label, isLoading: isFetching, onPress: () => void refetch() };
    }
    if (duplicateId) {
      return {
        label: t('request.viewFirst'),
        isLoading,
        onPress: () => onOpenBooking(duplicateId),
      };
    }
    return {
      label: t('request.send'),
      disabled: !quote || quote.paymentMethods.length === 0,
      isLoading,
      onPress: () => quote && onSubmit(quote),
    };
  }

  return (
    <Footer>
      <RequestNotice quoteQuery={quoteQuery} failedSubmission={failedSubmission} />
      <Row gap="md" style={isStacked && styles.stacked}>
        <Column isFlexible={!isStacked}>
          {quote && !isQuoteOutdated ? (
            <QuoteSummary quote={quote} startAt={startAt} />
          ) : (
            <QuotePlaceholder isLoading={isFetching} />
          )}
        </Column>
        <Button requiresNetwork style={!isStacked && styles.button} {...getButtonProps()} />
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  button: { minWidth: '48%', maxWidth: '60%' },
});
