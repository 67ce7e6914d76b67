import { notificationAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { BookingListItem, ReviewInput } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MAX_REVIEW_TEXT_LENGTH } from '@/constants/limits';
import { RADIUS, SPACING } from '@/constants/theme';
import { useBookingReviewQuery, useSaveReviewMutation } from '@/hooks/feedback/useReviews';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { showSnackbar } from '@/store/snackbar';

import { StarPicker } from './StarPicker';

interface ReviewSheetProps {
  booking: Pick<BookingListItem, 'id' | 'teacher' | 'allowedActions'>;
  onClose: () => void;
}

export function ReviewSheet({ booking, onClose }: ReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, getFirstName } = useFormatters();
  // On a small phone, the text field fits above the keyboard only without the teacher's picture.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const mode = booking.allowedActions.includes('edit_review') ? 'edit' : 'create';
  const reviewQuery = useBookingReviewQuery(booking.id, mode === 'edit');
  const saveMutation = useSaveReviewMutation(booking.id);
  const { control, handleSubmit, formState } = useForm<Required<ReviewInput>>({
    values: { stars: reviewQuery.data?.stars ?? 0, text: reviewQuery.data?.text ?? '' },
    resetOptions: { keepDirtyValues: true },
  });

  function saveReview(review: ReviewInput): void {
    saveMutation.mutate(review, {
      onSuccess() {
        void notificationAsync();
        showSnackbar(t(`review.${mode}.success`));
        onClose();
      },
    });
  }

  const footer = (
    <>
      <ErrorNotice error={saveMutation.error} />
      <Button
        label={t(`review.${mode}.submit`)}
        requiresNetwork
        disabled={reviewQuery.data === undefined}
        isLoading={saveMutation.isPending}
        onPress={handleSubmit(saveReview)}
      />
    </>
  );

  return (
    <Sheet
      title={t(`review.${mode}.title`)}
      footer={footer}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      {!isKeyboardVisible && (
        <Column gap="sm" style={styles.teacher}>
          <Avatar user={booking.teacher} size={72} />
          <Text variant="heading" isCentered>
            {t('review.question', { name: getFirstName(booking.teacher) })}
          </Text>
        </Column>
      )}
      <QueryContent
        query={reviewQuery}
        skeleton={<SkeletonBlock height={250} borderRadius={RADIUS.lg} />}
      >
        {(review) => (
          <Column gap="lg">
            <Controller
              control={control}
              name="stars"
              rules={{ min: { value: 1, message: t('review.starsRequired') } }}
              render={({ field, fieldState }) => (
                <StarPicker
                  value={field.value}
                  error={fieldState.error?.message}
                  onChange={field.onChange}
                />
              )}
            />
            <FormTextField
              control={control}
              name="text"
              label={t('review.textLabel')}
              placeholder={t('review.textPlaceholder')}
              multiline
              characterLimit={MAX_REVIEW_TEXT_LENGTH}
              hint={
                review
                  ? t('review.edit.hint', { time: formatDateTime(review.editableUntil) })
                  : t('review.create.hint')
              }
            />
          </Column>
        )}
      </QueryContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  teacher: { alignItems: 'center', marginBottom: SPACING.sm },
});
