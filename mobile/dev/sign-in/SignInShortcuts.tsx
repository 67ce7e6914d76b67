import { type ReactElement, useSyncExternalStore } from 'react';

import { navigationRef } from '../navigationRef';
import { LastCodePill } from './LastCodePill';
import { TestLoginBar } from './TestLoginBar';

function subscribeToRoute(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

function getRouteName(): string | undefined {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
}

/** Adds the test logins to the sign-in screen, and the last code sent to the code screen. */
export function SignInShortcuts(): ReactElement | null {
  const routeName = useSyncExternalStore(subscribeToRoute, getRouteName);
  if (routeName === 'SignIn') return <TestLoginBar />;
  if (routeName === 'VerifyCode' || routeName === 'VerifyIdentifier') return <LastCodePill />;
  return null;
}
