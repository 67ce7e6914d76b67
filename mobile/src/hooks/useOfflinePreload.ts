import { useAppMode } from './useAppMode';
import { useBookingsQuery } from './useBookings';
import { useFavouritesQuery } from './useFavourites';
import { useWalletQuery, useWalletTransactionsQuery } from './useWallet';

/** Keeps current what must be readable offline, even if its screen is never opened online. */
export function useOfflinePreload(): void {
  const role = useAppMode() === 'teaching' ? 'teacher' : 'learner';
  useBookingsQuery({ role, tab: 'upcoming' });
  useFavouritesQuery();
  useWalletQuery();
  useWalletTransactionsQuery();
}
