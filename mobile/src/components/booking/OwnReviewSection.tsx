import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { Stars } from '@/components/review/Stars';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { UserText } from '@/components/ui/UserText';
import { useBookingReviewQuery } from '@/hooks/feedback/useReviews';
import { isActionAllowed } from '@/utils/bookings';

interface OwnReviewSectionProps {
  booking: BookingDetail;
  onEdit: () => void;
}

export function OwnReviewSection({ booking, onEdit }: OwnReviewSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const isReviewed = !isActionAllowed(booking, 'review');
  const { data: review, error } = useBookingReviewQuery(booking.id, isReviewed);
  if (!review && !error) return null;

  const editButton = isActionAllowed(booking, 'edit_review') && (
    <Button
      variant="link"
      isCompact
      label={t('common.actions.edit')}
      aria-label={t('booking.actions.editReview')}
      requiresNetwork
      onPress={onEdit}
    />
  );
  return (
    <>
      <SectionHeader title={t('booking.detail.ownReview')} action={editButton} />
      {review ? (
        <Card>
          <Stars value={review.stars} />
          {review.text !== '' && <UserText text={review.text} />}
        </Card>
      ) : (
        <ErrorNotice error={error} />
      )}
    </>
  );
}
