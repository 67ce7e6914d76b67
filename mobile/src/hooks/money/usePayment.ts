import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { isNetworkError } from '@/api/errors';
import {
  claimPayment,
  getPayment,
  type PaymentClaimInput,
  type PaymentDetail,
  withdrawPaymentClaim,
} from '@/api/generated';
import { invalidateBookings } from '@/hooks/bookings/useBookings';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { useIsOffline } from '@/store/connectivity';
import { SECOND_MS } from '@/utils/dates';
import { isAwaitingTransfer } from '@/utils/payments';

import { invalidateWallet } from './useWallet';

export type PaymentRequest = () => Promise<{ data: PaymentDetail }>;

interface PaymentControls {
  payment: PaymentDetail | undefined;
  /** Shows the payment that `request` creates, regenerates or returns. */
  openPayment: (request: PaymentRequest) => void;
  isOpening: boolean;
  openError: Error | null;
}

const POLL_INTERVAL_MS = 3 * SECOND_MS;

function getPaymentKey(paymentId: string | undefined): unknown[] {
  return ['payments', paymentId];
}

/** Opens a payment once and polls it. Opening is a mutation, so no refetch can create a new QR. */
export function usePayment(requestPayment: PaymentRequest): PaymentControls {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const [paymentId, setPaymentId] = useState<string>();

  const openMutation = useMutation({
    mutationFn: (request: PaymentRequest) => request(),
    onSuccess({ data: openedPayment }) {
      queryClient.setQueryData(getPaymentKey(openedPayment.id), openedPayment);
      setPaymentId(openedPayment.id);
    },
    onError: () => void invalidateBookings(queryClient),
    meta: { hasInlineError: true },
  });

  const { data: payment } = useScreenQuery({
    queryKey: getPaymentKey(paymentId),
    queryFn: paymentId
      ? async ({ signal }) => (await getPayment({ path: { paymentId }, signal })).data
      : skipToken,
    refetchInterval: ({ state }) => isAwaitingTransfer(state.data) && POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  });

  const openFirstPayment = useEffectEvent(() => {
    const isUnanswered = openMutation.isIdle || isNetworkError(openMutation.error);
    if (paymentId === undefined && isUnanswered) openMutation.mutate(requestPayment);
  });

  useEffect(() => {
    if (!isOffline) openFirstPayment();
  }, [isOffline]);

  // The socket, which also reports these changes, is closed while the bank app is open.
  const paymentState = payment?.state;
  useEffect(() => {
    if (paymentState === undefined) return;
    void invalidateBookings(queryClient);
    void invalidateWallet(queryClient);
  }, [paymentState, payment?.amountSatang, queryClient]);

  return {
    payment,
    openPayment: openMutation.mutate,
    isOpening: openMutation.isPending,
    openError: openMutation.error,
  };
}

function usePaymentMutation<Variables>(
  mutationFn: (variables: Variables) => ReturnType<PaymentRequest>,
): UseMutationResult<unknown, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess({ data: payment }) {
      const queryKey = getPaymentKey(payment.id);
      // A poll that started before the mutation would restore the previous state.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, payment);
      void invalidateBookings(queryClient);
    },
    meta: { hasInlineError: true },
  });
}

export function useClaimMutation(
  paymentId: string,
): UseMutationResult<unknown, Error, PaymentClaimInput> {
  return usePaymentMutation((body) => claimPayment({ path: { paymentId }, body }));
}

export function useClaimWithdrawalMutation(
  paymentId: string,
): UseMutationResult<unknown, Error, void> {
  return usePaymentMutation(() => withdrawPaymentClaim({ path: { paymentId } }));
}
