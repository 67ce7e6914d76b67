import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaView, ReportedMessage, StaffReportDetail, StaffReview } from '@/api/generated';
import { BookingTimeline } from '@/components/booking/BookingTimeline';
import { ContentCopyCard } from '@/components/safety/ContentCopyCard';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useLiveTranslation } from '@/store/translations';

import { ReviewCard } from './ReviewCard';
import { StaffBookingRow } from './StaffBookingRow';

interface MessageCardProps {
  message: ReportedMessage;
  text: string | null;
  media: MediaView | null;
}

interface ReportedReviewProps {
  review: StaffReview;
  reportedText: string;
}

function MessageCard({ message, text, media }: MessageCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const translatedText = useLiveTranslation(message.translation).text;
  return (
    <ContentCopyCard text={text} media={media ?? message.attachment}>
      {translatedText !== null && (
        <Text selectable color="textSecondary">
          {t('admin.report.translation', { text: translatedText })}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {formatDateTime(message.createdAt)}
      </Text>
    </ContentCopyCard>
  );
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
  const { booking, message, review, contentText, contentMedia } = report;

  if (booking) {
    return (
      <Column gap="md">
        <StaffBookingRow booking={booking.summary} />
        <BookingTimeline timeline={booking.timeline} />
      </Column>
    );
  }
  if (message) return <MessageCard message={message} text={contentText} media={contentMedia} />;
  if (review) return <ReportedReview review={review} reportedText={contentText ?? ''} />;
  return <ContentCopyCard text={contentText} media={contentMedia} />;
}
