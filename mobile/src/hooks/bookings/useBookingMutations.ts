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
  type CancellationInput,
  cancelSeries,
  declineBooking,
  type DeclineInput,
} from '@/api/generated';
import { showSnackbar } from '@/store/snackbar';
import { isActionAllowed } from '@/utils/bookings';

import { cacheBooking, invalidateBookings } from './useBookings';

type BookingMutation<Variables = void> = UseMutationResult<
  { data: BookingDetail },
  Error,
  Variables
>;

export type AdvanceSteps = [BookingStatus, ...BookingStatus[]];

interface BookingMutationOptions<Variables> extends Pick<
  UseMutationOptions<{ data: BookingDetail }, Error, Variables>,
  'mutationFn' | 'meta'
> {
  onSuccess?: (booking: BookingDetail, variables: Variables) => void;
}

function useBookingMutation<Variables = void>({
  onSuccess,
  ...options
}: BookingMutationOptions<Variables>): BookingMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSuccess({ data: booking }, variables) {
      cacheBooking(queryClient, booking);
      onSuccess?.(booking, variables);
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

export function useDeclineBookingMutation(bookingId: string): BookingMutation<DeclineInput> {
  const { t } = useTranslation();
  return useBookingMutation({
    mutationFn: (body) => declineBooking({ path: { bookingId }, body }),
    meta: { hasInlineError: true },
    onSuccess: () => showSnackbar(t('booking.reply.declined')),
  });
}

async function advanceThroughStatuses(
  bookingId: string,
  [firstStatus, ...laterStatuses]: AdvanceSteps,
): Promise<{ data: BookingDetail }> {
  const path = { bookingId };
  let response = await advanceBooking({ path, body: { targetStatus: firstStatus } });
  for (const targetStatus of laterStatuses) {
    response = await advanceBooking({ path, body: { targetStatus } });
  }
  return response;
}

export function useAdvanceBookingMutation(bookingId: string): BookingMutation<AdvanceSteps> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useBookingMutation({
    mutationFn: (steps) => advanceThroughStatuses(bookingId, steps),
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

function useCancellationSnackbar(): (
  message: string,
  booking: BookingDetail,
  input: CancellationInput,
) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const walletAction = {
    label: t('common.actions.openWallet'),
    onPress: () => navigation.navigate('Wallet'),
  };
  return function showCancellation(message, booking, input) {
    const isViewerRefunded = booking.viewerRole === 'learner' && input.expectedRefundSatang > 0;
    showSnackbar(message, isViewerRefunded ? walletAction : undefined);
  };
}

export function useCancelBookingMutation(bookingId: string): BookingMutation<CancellationInput> {
  const { t } = useTranslation();
  const showCancellation = useCancellationSnackbar();
  return useBookingMutation({
    mutationFn: (body) => cancelBooking({ path: { bookingId }, body }),
    meta: { hasInlineError: true },
    onSuccess: (booking, body) =>
      showCancellation(t('booking.cancellation.lesson.done'), booking, body),
  });
}

export function useCancelLessonsMutation(
  bookingId: string,
): BookingMutation<CancellationInput & { bookingIds: string[] }> {
  const { t } = useTranslation();
  const showCancellation = useCancellationSnackbar();
  return useBookingMutation({
    mutationFn: (body) => cancelSeries({ path: { bookingId }, body }),
    meta: { hasInlineError: true },
    onSuccess(booking, body) {
      const message = t('series.cancellation.done', { count: body.bookingIds.length });
      showCancellation(message, booking, body);
    },
  });
}
