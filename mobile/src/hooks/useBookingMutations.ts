import { useNavigation } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import {
  acceptBooking,
  advanceBooking,
  type BookingDetail,
  type BookingStatus,
  cancelBooking,
  cancelSeries,
  declineBooking,
} from '@/api/generated';
import { showSnackbar } from '@/store/snackbar';
import { isActionAllowed } from '@/utils/bookings';

import { cacheBooking, invalidateBookings } from './useBookings';

export type CancellationScope = 'lesson' | 'series';

type BookingMutation<Variables = void> = UseMutationResult<
  { data: BookingDetail },
  Error,
  Variables
>;

interface BookingMutationOptions<Variables> extends Pick<
  UseMutationOptions<{ data: BookingDetail }, Error, Variables>,
  'mutationFn' | 'meta'
> {
  onSuccess?: (booking: BookingDetail) => void;
}

function useBookingMutation<Variables = void>({
  onSuccess,
  ...options
}: BookingMutationOptions<Variables>): BookingMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSuccess({ data: booking }) {
      cacheBooking(queryClient, booking);
      onSuccess?.(booking);
    },
    // A refusal means that the status, a deadline or the refund differs from the cached one.
    onError: () => void invalidateBookings(queryClient),
  });
}

export function useAcceptBookingMutation(bookingId: string): BookingMutation {
  const { t } = useTranslation();
  return useBookingMutation({
    mutationFn: () => acceptBooking({ path: { bookingId } }),
    onSuccess() {
      void notificationAsync(NotificationFeedbackType.Success);
      showSnackbar(t('booking.reply.accepted'));
    },
  });
}

export function useDeclineBookingMutation(bookingId: string): BookingMutation {
  const { t } = useTranslation();
  return useBookingMutation({
    mutationFn: () => declineBooking({ path: { bookingId } }),
    onSuccess: () => showSnackbar(t('booking.reply.declined')),
  });
}

export function useAdvanceBookingMutation(bookingId: string): BookingMutation<BookingStatus> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useBookingMutation({
    mutationFn: (targetStatus) => advanceBooking({ path: { bookingId }, body: { targetStatus } }),
    onSuccess(booking) {
      void notificationAsync(NotificationFeedbackType.Success);
      if (booking.status === 'completed' && isActionAllowed(booking, 'write_note')) {
        showSnackbar(t('booking.completion.done'), {
          label: t('booking.completion.writeNote'),
          onPress: () => navigation.navigate('LessonNoteEditor', { bookingId }),
        });
      }
    },
  });
}

/** The mutation's variable is the refund that the user saw, in satang. */
export function useCancelBookingMutation(
  bookingId: string,
  scope: CancellationScope,
): BookingMutation<number> {
  const sendCancellation = scope === 'series' ? cancelSeries : cancelBooking;
  return useBookingMutation({
    mutationFn: (expectedRefundSatang) =>
      sendCancellation({ path: { bookingId }, body: { expectedRefundSatang } }),
    meta: { hasInlineError: true },
  });
}
