import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { showError } from '@/api/errors';
import { AccountProviders } from '@/components/app/AccountProviders';
import { UiProviders } from '@/components/app/UiProviders';
import { AppNavigation } from '@/navigation/AppNavigation';
import { restoreLanguage } from '@/store/language';
import { restoreSession, useSessionStore } from '@/store/session';

/** `children` are drawn over every screen. Call `configureApp` before rendering. */
export function App({ children }: PropsWithChildren): ReactElement | null {
  const [isRestored, setIsRestored] = useState(false);
  const { session } = useSessionStore();

  useEffect(() => {
    Promise.all([restoreLanguage(), restoreSession(), Ionicons.loadFont()])
      .catch(showError)
      .finally(() => setIsRestored(true));
  }, []);

  if (!isRestored) return null;
  return (
    <UiProviders>
      <StatusBar style="auto" />
      <AccountProviders key={session?.user.id} user={session?.user ?? null}>
        <AppNavigation session={session}>{children}</AppNavigation>
      </AccountProviders>
    </UiProviders>
  );
}
