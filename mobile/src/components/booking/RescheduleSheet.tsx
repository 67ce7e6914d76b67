import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingListItem } from '@/api/generated';
import { LessonMoves } from '@/components/series/LessonMoves';
import { SlotPicker } from '@/components/slots/SlotPicker';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import {
  useProposeRescheduleMutation,
  useReschedulePreviewQuery,
} from '@/hooks/bookings/useReschedules';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { showSnackbar } from '@/store/snackbar';
import { getOtherParty, isActionAllowed } from '@/utils/bookings';

import { RescheduleFooter } from './RescheduleFooter';

const RESCHEDULE_SCOPES = ['following', 'lesson'] as const;

interface RescheduleSheetProps {
  booking: BookingListItem;
  initialScope: (typeof RESCHEDULE_SCOPES)[number];
  onClose: () => void;
}

export function RescheduleSheet({
  booking,
  initialScope,
  onClose,
}: RescheduleSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, getFirstName } = useFormatters();
  const [scope, setScope] = useState(initialScope);
  const [newStartAt, setNewStartAt] = useState<string | null>(null);
  const hasFollowing = booking.seriesPosition < booking.seriesLength;
  const includeFollowing = hasFollowing && scope === 'following';
  const choice = newStartAt ? { newStartAt, includeFollowing } : null;
  const previewQuery = useReschedulePreviewQuery(booking.id, choice);
  const proposeMutation = useProposeRescheduleMutation(booking.id);
  const name = getFirstName(getOtherParty(booking));
  const moves = previewQuery.data?.moves ?? [];

  // The other party can cancel, set off or propose a time while the sheet is open.
  const isObsolete = !isActionAllowed(booking, 'propose_reschedule') && !proposeMutation.isPending;
  useEffect(() => {
    if (isObsolete) onClose();
  }, [isObsolete, onClose]);

  function handleSlotChange(startAt: string | null): void {
    if (proposeMutation.isError) proposeMutation.reset();
    setNewStartAt(startAt);
  }

  function handleSuccess(): void {
    showSnackbar(t('booking.reschedule.sent', { name }));
    onClose();
  }

  function handleSubmit(expectedBookingIds: string[]): void {
    if (!choice) return;
    proposeMutation.mutate({ ...choice, expectedBookingIds }, { onSuccess: handleSuccess });
  }

  const footer = (
    <RescheduleFooter
      newStartAt={newStartAt}
      preview={previewQuery.data}
      error={proposeMutation.error ?? previewQuery.error}
      isSubmitting={proposeMutation.isPending}
      onSubmit={handleSubmit}
    />
  );

  return (
    <Sheet
      title={t('booking.reschedule.title')}
      subtitle={t('booking.reschedule.subtitle', { time: formatDateTime(booking.startAt), name })}
      footer={footer}
      onClose={onClose}
    >
      {hasFollowing && (
        <Row gap="sm" isWrapping>
          {RESCHEDULE_SCOPES.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`series.move.scopes.${option}`)}
              isSelected={option === scope}
              onPress={() => setScope(option)}
            />
          ))}
        </Row>
      )}
      <SlotPicker
        teacherId={booking.teacher.id}
        durationMin={booking.durationMin}
        bookingId={booking.id}
        includeFollowing={includeFollowing}
        currentStartAt={booking.startAt}
        value={newStartAt}
        onChange={handleSlotChange}
        onUnavailable={() => void previewQuery.refetch()}
      />
      {moves.length > 1 && !moves[0]?.obstacle && (
        <Column style={styles.moves}>
          <LessonMoves moves={moves} />
        </Column>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  moves: { marginTop: SPACING.md },
});
