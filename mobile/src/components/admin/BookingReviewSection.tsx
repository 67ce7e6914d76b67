import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffReview } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useHideReviewMutation } from '@/hooks/admin/useAdminMutations';

import { ReasonSheet } from './ReasonSheet';
import { ReviewCard } from './ReviewCard';

interface HideReviewSheetProps {
  reviewId: string;
  onClose: () => void;
}

function HideReviewSheet({ reviewId, onClose }: HideReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const hideMutation = useHideReviewMutation(reviewId);
  return (
    <ReasonSheet
      title={t('admin.hideReview.title')}
      confirmLabel={t('admin.hideReview.confirm')}
      successMessage={t('admin.hideReview.success')}
      isDestructive
      audience="owner"
      mutation={hideMutation}
      onClose={onClose}
    >
      <Text>{t('admin.hideReview.message')}</Text>
    </ReasonSheet>
  );
}

export function BookingReviewSection({ review }: { review: StaffReview }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hideButton = review.hiddenAt === null && (
    <Button
      variant="link"
      isCompact
      label={t('admin.hideReview.label')}
      requiresNetwork
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <>
      <SectionHeader title={t('admin.booking.review')} action={hideButton} />
      <ReviewCard review={review} />
      {isSheetOpen && (
        <HideReviewSheet reviewId={review.id} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
