import type { UseQueryResult } from '@tanstack/react-query';

import {
  type BankTransferInput,
  confirmPaymentClaim,
  getPaymentClaim,
  listPaymentClaims,
  type QueuedPaymentClaim,
  type ReasonInput,
  rejectPaymentClaim,
  type StaffPaymentClaim,
} from '@/api/generated';
import { type PagedQuery, usePagedQuery } from '@/hooks/data/usePagedQuery';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';

import { type StaffMutation, useStaffMutation } from './useAdminMutations';

export function usePaymentClaimQueueQuery(): PagedQuery<QueuedPaymentClaim> {
  return usePagedQuery({
    queryKey: ['admin', 'paymentClaimQueue'],
    fetchPage: (cursor, signal) => listPaymentClaims({ query: { cursor }, signal }),
  });
}

export function usePaymentClaimQuery(claimId: string): UseQueryResult<StaffPaymentClaim> {
  return useScreenQuery({
    queryKey: ['admin', 'paymentClaim', claimId],
    queryFn: async ({ signal }) => (await getPaymentClaim({ path: { claimId }, signal })).data,
  });
}

export function useConfirmClaimMutation(claimId: string): StaffMutation<BankTransferInput> {
  return useStaffMutation((body) => confirmPaymentClaim({ path: { claimId }, body }));
}

export function useRejectClaimMutation(claimId: string): StaffMutation<ReasonInput> {
  return useStaffMutation((body) => rejectPaymentClaim({ path: { claimId }, body }));
}
