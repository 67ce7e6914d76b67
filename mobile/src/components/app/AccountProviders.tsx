import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

import type { UserAccount } from '@/api/generated';
import { createPersistOptions, createQueryClient } from '@/api/queryClient';
import { CurrentUserContext } from '@/hooks/account/useCurrentUser';

import { AppErrorBoundary } from './ErrorBoundary';

interface AccountProvidersProps extends PropsWithChildren {
  user: UserAccount | null;
}

/** Provides the user and their query cache. Key it by user id, so that accounts share nothing. */
export function AccountProviders({ user, children }: AccountProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(user?.id ?? null));
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <CurrentUserContext value={user}>
        <AppErrorBoundary>{children}</AppErrorBoundary>
      </CurrentUserContext>
    </PersistQueryClientProvider>
  );
}
