import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type AdminPayment,
  approveWithdrawal,
  type BankTransferInput,
  checkLedger,
  confirmPayment,
  getLedgerReconciliation,
  getStaffWithdrawal,
  type LedgerReport,
  listRequestedWithdrawals,
  rejectWithdrawal,
  searchPayments,
  type StaffWithdrawal,
} from '@/api/generated';

import { invalidateStaffData } from './useAdmin';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useScreenQuery } from './useScreenQuery';

export type WithdrawalDecision =
  { action: 'approve'; bankReference: string } | { action: 'reject'; reason: string };

const RECONCILIATION_KEY = ['admin', 'reconciliation'];

export function useWithdrawalQueueQuery(): PagedQuery<StaffWithdrawal> {
  return usePagedQuery({
    queryKey: ['admin', 'withdrawalQueue'],
    fetchPage: (cursor, signal) => listRequestedWithdrawals({ query: { cursor }, signal }),
  });
}

export function useStaffWithdrawalQuery(withdrawalId: string): UseQueryResult<StaffWithdrawal> {
  return useScreenQuery({
    queryKey: ['admin', 'withdrawal', withdrawalId],
    queryFn: async ({ signal }) =>
      (await getStaffWithdrawal({ path: { withdrawalId }, signal })).data,
    // A cached copy could lead staff to transfer money that a colleague has already sent.
    gcTime: 0,
  });
}

export function useWithdrawalDecisionMutation(
  withdrawalId: string,
): UseMutationResult<unknown, Error, WithdrawalDecision> {
  const queryClient = useQueryClient();
  const path = { withdrawalId };
  return useMutation({
    mutationFn: (decision) =>
      decision.action === 'approve'
        ? approveWithdrawal({ path, body: { bankReference: decision.bankReference } })
        : rejectWithdrawal({ path, body: { reason: decision.reason } }),
    onSettled: () => void invalidateStaffData(queryClient),
  });
}

export function usePaymentSearchQuery(
  reference: string,
  payerId?: string,
): PagedQuery<AdminPayment> {
  return usePagedQuery<AdminPayment>({
    queryKey: ['admin', 'payments', reference, payerId],
    fetchPage: (cursor, signal) =>
      searchPayments({ query: { reference, payerId, cursor }, signal }),
    placeholderData: keepPreviousData,
  });
}

export function useTransferMutation(
  paymentId: string,
): UseMutationResult<unknown, Error, BankTransferInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => confirmPayment({ path: { paymentId }, body }),
    onSuccess: () => invalidateStaffData(queryClient),
    meta: { hasInlineError: true },
  });
}

export function useReconciliationQuery(): UseQueryResult<LedgerReport> {
  return useScreenQuery({
    queryKey: RECONCILIATION_KEY,
    queryFn: async ({ signal }) => (await getLedgerReconciliation({ signal })).data,
  });
}

export function useLedgerCheckMutation(): UseMutationResult<LedgerReport, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => (await checkLedger()).data,
    onSuccess: (report) => queryClient.setQueryData(RECONCILIATION_KEY, report),
  });
}
