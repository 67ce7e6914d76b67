import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createClosingPayout,
  getWallet,
  listWalletTransactions,
  requestWithdrawal,
  type WalletSummary,
  type WalletTxnItem,
  type WithdrawalInput,
} from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { useIdempotentRequest } from '@/hooks/data/useIdempotentRequest';
import { type PagedQuery, usePagedQuery } from '@/hooks/data/usePagedQuery';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { getTimestamp } from '@/utils/dates';
import { calculateDeadlineDelayMs } from '@/utils/deadlines';

const WALLET_KEYS = {
  all: ['wallet'],
  summary: ['wallet', 'summary'],
  transactions: ['wallet', 'transactions'],
};

export function invalidateWallet(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: WALLET_KEYS.all });
}

/** Returns the times at which an earning or a hold on withdrawals is released. */
function listReleaseTimes({ pendingEarnings, withdrawalsHeldUntil }: WalletSummary): number[] {
  const times = [withdrawalsHeldUntil, ...pendingEarnings.map(({ availableAt }) => availableAt)];
  return times.filter((time) => time !== null).map(getTimestamp);
}

export function useWalletQuery(): UseQueryResult<WalletSummary> {
  return useScreenQuery({
    ...PERSISTED_QUERY,
    queryKey: WALLET_KEYS.summary,
    queryFn: async ({ signal }) => (await getWallet({ signal })).data,
    refetchInterval: ({ state }) =>
      state.data && calculateDeadlineDelayMs(listReleaseTimes(state.data), Date.now()),
  });
}

export function useWalletTransactionsQuery(): PagedQuery<WalletTxnItem> {
  return usePagedQuery({
    ...PERSISTED_QUERY,
    queryKey: WALLET_KEYS.transactions,
    fetchPage: (cursor, signal) => listWalletTransactions({ query: { cursor }, signal }),
  });
}

type DebitMutation = UseMutationResult<unknown, Error, WithdrawalInput>;

function useDebitMutation(sendRequest: typeof requestWithdrawal): DebitMutation {
  const queryClient = useQueryClient();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (body) => sendOnce((headers) => sendRequest({ body, headers })),
    // A refusal can mean that the balance on screen is out of date.
    onSettled: () => void invalidateWallet(queryClient),
    meta: { hasInlineError: true },
  });
}

export function useWithdrawalMutation(): DebitMutation {
  return useDebitMutation(requestWithdrawal);
}

export function useClosingPayoutMutation(): DebitMutation {
  return useDebitMutation(createClosingPayout);
}
