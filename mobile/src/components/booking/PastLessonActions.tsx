import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingListItem } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { isActionAllowed } from '@/utils/bookings';

import { BookAgainButton } from './BookAgainButton';

interface PastLessonActionsProps {
  booking: BookingListItem;
  onReview: () => void;
}

export function PastLessonActions({ booking, onReview }: PastLessonActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row isWrapping style={styles.actions}>
      <BookAgainButton booking={booking} variant="link" isCompact />
      {isActionAllowed(booking, 'review') && (
        <Button
          variant="link"
          isCompact
          icon="star-outline"
          label={t('booking.actions.review')}
          requiresNetwork
          onPress={onReview}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: SPACING.xl },
});
