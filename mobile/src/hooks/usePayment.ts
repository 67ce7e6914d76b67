import { skipToken, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { isNetworkError } from '@/api/errors';
import { getPayment, type PaymentDetail } from '@/api/generated';
import { useIsOffline } from '@/store/connectivity';
import { SECOND_MS } from '@/utils/dates';

import { invalidateBookings } from './useBookings';
import { useScreenQuery } from './useScreenQuery';
import { invalidateWallet } from './useWallet';

export type PaymentRequest = () => Promise<{ data: PaymentDetail }>;

interface PaymentControls {
  payment: PaymentDetail | undefined;
  /** Creates the payment, returns the pending one, or regenerates a closed one. */
  openPayment: () => void;
  isOpening: boolean;
  openError: Error | null;
}

const POLL_INTERVAL_MS = 3 * SECOND_MS;

function getPaymentKey(paymentId: string | undefined): unknown[] {
  return ['payments', paymentId];
}

/** A saved QR never expires at the bank, so money can still arrive for an expired payment. */
function isAwaitingTransfer(payment: PaymentDetail | undefined): boolean {
  return payment?.state !== 'succeeded' && payment?.state !== 'refunded';
}

/** Opens a payment once and polls it. Opening is a mutation, so no refetch can create a new QR. */
export function usePayment(requestPayment: PaymentRequest): PaymentControls {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const [paymentId, setPaymentId] = useState<string>();

  const openMutation = useMutation({
    mutationFn: requestPayment,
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
    if (paymentId === undefined && isUnanswered) openMutation.mutate();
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
  }, [paymentState, queryClient]);

  return {
    payment,
    openPayment: () => openMutation.mutate(),
    isOpening: openMutation.isPending,
    openError: openMutation.error,
  };
}
