import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingDetail } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SPACING } from '@/constants/theme';
import { isActionAllowed } from '@/utils/bookings';

import type { BookingMenuItem } from './BookingMenuSheet';

interface BookingChangeButtonsProps {
  booking: BookingDetail;
  onSelect: (item: BookingMenuItem) => void;
}

/** The learner's shortcuts to two menu items, for as long as the lesson can be moved. */
export function BookingChangeButtons({
  booking,
  onSelect,
}: BookingChangeButtonsProps): ReactElement | null {
  const { t } = useTranslation();
  if (booking.viewerRole !== 'learner' || !isActionAllowed(booking, 'propose_reschedule')) {
    return null;
  }
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        isCompact
        requiresNetwork
        label={t('booking.actions.proposeTime')}
        onPress={() => onSelect('reschedule')}
        style={styles.button}
      />
      <Button
        variant="secondary"
        isCompact
        requiresNetwork
        label={t('booking.actions.cancel')}
        onPress={() => onSelect('cancelLesson')}
        style={styles.button}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  // Keeps both buttons on one line of a narrow phone.
  button: { paddingHorizontal: SPACING.xs },
});
