import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createSavedAddress,
  deleteSavedAddress,
  listSavedAddresses,
  type SavedAddressInput,
  type SavedAddressItem,
  updateSavedAddress,
} from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { useIdempotentRequest } from '@/hooks/data/useIdempotentRequest';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';

const ADDRESSES_KEY = ['savedAddresses'];

export function useSavedAddressesQuery(): UseQueryResult<SavedAddressItem[]> {
  return useScreenQuery({
    ...PERSISTED_QUERY,
    queryKey: ADDRESSES_KEY,
    queryFn: async ({ signal }) => (await listSavedAddresses({ signal })).data.items,
  });
}

/** Creates an address, or updates the one with `addressId`. */
export function useSaveAddressMutation(
  addressId?: string,
): UseMutationResult<SavedAddressItem, Error, SavedAddressInput> {
  const queryClient = useQueryClient();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn(body) {
      if (addressId) return (await updateSavedAddress({ path: { addressId }, body })).data;
      return (await sendOnce((headers) => createSavedAddress({ body, headers }))).data;
    },
    onSuccess(savedAddress) {
      queryClient.setQueryData<SavedAddressItem[]>(ADDRESSES_KEY, (addresses = []) => {
        // After a lost response, a refetch may have delivered a new address already.
        const { id } = savedAddress;
        if (!addresses.some((address) => address.id === id)) return [...addresses, savedAddress];
        return addresses.map((address) => (address.id === id ? savedAddress : address));
      });
      void queryClient.invalidateQueries({ queryKey: ADDRESSES_KEY });
    },
  });
}

export function useDeleteAddressMutation(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (addressId) => deleteSavedAddress({ path: { addressId } }),
    onSuccess(_response, addressId) {
      queryClient.setQueryData<SavedAddressItem[]>(ADDRESSES_KEY, (addresses) =>
        addresses?.filter((address) => address.id !== addressId),
      );
    },
  });
}
