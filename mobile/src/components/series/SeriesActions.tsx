import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SeriesDetail } from '@/api/generated';
import { ProposalCard } from '@/components/booking/ProposalCard';
import { RescheduleSheet } from '@/components/booking/RescheduleSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SPACING } from '@/constants/theme';
import { isActionAllowed } from '@/utils/bookings';

import { CancelLessonsSheet } from './CancelLessonsSheet';

/** The proposals that await an answer, and the changes that apply to several lessons. */
export function SeriesActions({ series }: { series: SeriesDetail }): ReactElement {
  const { t } = useTranslation();
  const [movedBookingId, setMovedBookingId] = useState<string | null>(null);
  const [isCancelling, setIsCancelling] = useState(false);
  const bookings = series.lessons.map((lesson) => lesson.booking);
  const movedBooking = bookings.find(({ id }) => id === movedBookingId);
  const hasProposal = bookings.some((booking) => booking.pendingReschedule);
  const firstMovable = bookings.find((booking) => isActionAllowed(booking, 'propose_reschedule'));

  return (
    <View style={styles.actions}>
      {bookings.map(
        (booking) =>
          booking.pendingReschedule && (
            <ProposalCard key={booking.id} booking={booking} proposal={booking.pendingReschedule} />
          ),
      )}
      <ButtonRow>
        {firstMovable && !hasProposal && (
          <Button
            variant="secondary"
            isCompact
            requiresNetwork
            label={t('series.changeTime')}
            onPress={() => setMovedBookingId(firstMovable.id)}
            style={styles.button}
          />
        )}
        {series.lessons.some((lesson) => lesson.isCancellable) && (
          <Button
            variant="secondary"
            isCompact
            requiresNetwork
            label={t('series.cancellation.title')}
            onPress={() => setIsCancelling(true)}
            style={styles.button}
          />
        )}
      </ButtonRow>
      {movedBooking && (
        <RescheduleSheet
          booking={movedBooking}
          initialScope="following"
          onClose={() => setMovedBookingId(null)}
        />
      )}
      {isCancelling && (
        <CancelLessonsSheet
          booking={series.booking}
          initialBookingIds={[]}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
  // Keeps both buttons on one line of a narrow phone.
  button: { paddingHorizontal: SPACING.xs },
});
