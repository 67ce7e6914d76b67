import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffReportDetail, StaffReview } from '@/api/generated';
import { BookingTimeline } from '@/components/booking/BookingTimeline';
import { ContentCopyCard } from '@/components/safety/ContentCopyCard';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { ReviewCard } from './ReviewCard';
import { StaffBookingRow } from './StaffBookingRow';

interface ReportedReviewProps {
  review: StaffReview;
  reportedText: string;
}

function ReportedReview({ review, reportedText }: ReportedReviewProps): ReactElement {
  const { t } = useTranslation();
  const isEdited = reportedText !== '' && reportedText !== review.text;
  return (
    <Column gap="sm">
      <ReviewCard review={review} />
      {isEdited && (
        <Notice
          tone="warning"
          icon="create-outline"
          message={t('admin.report.reviewEdited', { text: reportedText })}
        />
      )}
    </Column>
  );
}

/** The booking, message, review or work sample that a report is about. */
export function ReportedContent({ report }: { report: StaffReportDetail }): ReactElement {
  const { formatDateTime } = useFormatters();
  const { booking, message, review, contentText, contentTranslation, contentMedia } = report;

  if (booking) {
    return (
      <Column gap="md">
        <StaffBookingRow booking={booking.summary} />
        <BookingTimeline timeline={booking.timeline} />
      </Column>
    );
  }
  if (review) return <ReportedReview review={review} reportedText={contentText ?? ''} />;
  return (
    <ContentCopyCard
      text={contentText}
      translation={contentTranslation}
      media={contentMedia ?? message?.attachment ?? null}
    >
      {message && (
        <Text variant="caption" color="textSecondary">
          {formatDateTime(message.createdAt)}
        </Text>
      )}
    </ContentCopyCard>
  );
}
