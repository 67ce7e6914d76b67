import { useState } from 'react';

import { useIsOffline } from '@/store/connectivity';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Shows the indicator for the user's own pull only, never for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOffline = useIsOffline();

  function onRefresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return { refreshing: isRefreshing && !isOffline, onRefresh };
}
