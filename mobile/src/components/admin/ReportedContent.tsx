import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportedMessage, StaffReportDetail, StaffReview } from '@/api/generated';
import { BookingTimeline } from '@/components/booking/BookingTimeline';
import { MediaGallery } from '@/components/media/MediaGallery';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { useFormatters } from '@/hooks/useFormatters';
import { useLiveTranslation } from '@/store/translations';

import { ReviewCard } from './ReviewCard';
import { StaffBookingRow } from './StaffBookingRow';

interface MessageCardProps {
  message: ReportedMessage;
  text: string | null;
}

interface ReportedReviewProps {
  review: StaffReview;
  reportedText: string;
}

function MessageCard({ message, text }: MessageCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const translatedText = useLiveTranslation(message.translation).text;
  return (
    <Card>
      {message.attachment && <MediaGallery items={[{ media: message.attachment }]} />}
      {text ? <UserText selectable text={text} /> : null}
      {translatedText !== null && (
        <Text selectable color="textSecondary">
          {t('admin.report.translation', { text: translatedText })}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {formatDateTime(message.createdAt)}
      </Text>
    </Card>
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

/** The booking, message or review that a report is about. */
export function ReportedContent({ report }: { report: StaffReportDetail }): ReactElement | null {
  const { booking, message, review, contentText } = report;

  if (booking) {
    return (
      <Column gap="md">
        <StaffBookingRow booking={booking.summary} />
        <BookingTimeline timeline={booking.timeline} />
      </Column>
    );
  }
  if (message) return <MessageCard message={message} text={contentText} />;
  return review && <ReportedReview review={review} reportedText={contentText ?? ''} />;
}
