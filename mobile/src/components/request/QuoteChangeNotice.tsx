import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingQuote } from '@/api/generated';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { listLostStartTimes } from '@/utils/requestDraft';

interface QuoteChangeNoticeProps {
  refusedQuote: BookingQuote;
  quote: BookingQuote;
}

/** Says what changed between the quote that the learner sent and the current one. */
export function QuoteChangeNotice({ refusedQuote, quote }: QuoteChangeNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatLessonDates } = useFormatters();

  function describeChange(): string {
    const total = formatBaht(quote.totalSatang);
    const lostStartTimes = listLostStartTimes(refusedQuote, quote);
    if (lostStartTimes.length > 0) {
      return t('request.quote.datesLost', { dates: formatLessonDates(lostStartTimes), total });
    }
    if (quote.totalSatang !== refusedQuote.totalSatang) {
      return t('request.quote.changed', { total });
    }
    return t('request.quote.creditChanged', { amount: formatBaht(quote.dueSatang) });
  }

  const message = describeChange();
  useAnnouncement(message);
  return <Notice message={message} tone="warning" icon="pricetag" />;
}
