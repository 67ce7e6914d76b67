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
  type ReasonInput,
  recordDebtTransfer,
  rejectWithdrawal,
  searchPayments,
  type StaffWithdrawal,
  takeWithdrawal,
  type WithdrawalApprovalInput,
  type WithdrawalTakeInput,
} from '@/api/generated';
import { useIdempotentRequest } from '@/hooks/data/useIdempotentRequest';
import { type PagedQuery, usePagedQuery } from '@/hooks/data/usePagedQuery';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';

import { invalidateStaffData } from './useAdmin';
import { type StaffMutation, useStaffMutation } from './useAdminMutations';

export type WithdrawalDecision =
  { action: 'approve'; approval: WithdrawalApprovalInput } | { action: 'reject'; reason: string };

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

export function useTakeWithdrawalMutation(
  withdrawalId: string,
): StaffMutation<WithdrawalTakeInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => takeWithdrawal({ path: { withdrawalId }, body }),
    onSettled: () => invalidateStaffData(queryClient),
  });
}

export function useWithdrawalDecisionMutation(
  withdrawalId: string,
): StaffMutation<WithdrawalDecision> {
  const path = { withdrawalId };
  return useStaffMutation((decision) =>
    decision.action === 'approve'
      ? approveWithdrawal({ path, body: decision.approval })
      : rejectWithdrawal({ path, body: { reason: decision.reason } }),
  );
}

export function useRejectWithdrawalMutation(withdrawalId: string): StaffMutation<ReasonInput> {
  return useStaffMutation((body) => rejectWithdrawal({ path: { withdrawalId }, body }));
}

export function useDebtTransferMutation(userId: string): StaffMutation<BankTransferInput> {
  const sendOnce = useIdempotentRequest();
  return useStaffMutation((body) =>
    sendOnce((headers) => recordDebtTransfer({ path: { userId }, body, headers })),
  );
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
