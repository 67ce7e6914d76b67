import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingDetail } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { isActionAllowed } from '@/utils/bookings';

import type { BookingMenuItem } from './BookingMenuSheet';

interface BookingChangeButtonsProps {
  booking: BookingDetail;
  onSelect: (item: BookingMenuItem) => void;
}

/** The learner's shortcuts to two menu items, and the end of free cancellation. */
export function BookingChangeButtons({
  booking,
  onSelect,
}: BookingChangeButtonsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (!isActionAllowed(booking, 'cancel')) return null;
  // Until a series is confirmed, its lessons are one request.
  const isSeriesRequest = booking.expiresAt !== null && isActionAllowed(booking, 'cancel_series');
  return (
    <Column gap="sm" style={styles.section}>
      <ButtonRow>
        {isActionAllowed(booking, 'propose_reschedule') && (
          <Button
            variant="secondary"
            isCompact
            requiresNetwork
            label={t('booking.actions.proposeTime')}
            onPress={() => onSelect('reschedule')}
            style={styles.button}
          />
        )}
        <Button
          variant="secondary"
          isCompact
          requiresNetwork
          label={t('booking.actions.cancel')}
          onPress={() => onSelect(isSeriesRequest ? 'cancelSeries' : 'cancelLesson')}
          style={styles.button}
        />
      </ButtonRow>
      {booking.freeCancellationUntil !== null && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('booking.detail.freeCancellationUntil', {
            time: formatDateTime(booking.freeCancellationUntil),
          })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.md },
  // Keeps both buttons on one line of a narrow phone.
  button: { paddingHorizontal: SPACING.xs },
});
