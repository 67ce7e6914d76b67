import type { ReactElement } from 'react';

import { App } from '@/App';

import { DirectionRoot } from './fakes/rootViewLayoutDirection';
import { NavigationRefBinding } from './navigationRef';
import { SignInShortcuts } from './sign-in/SignInShortcuts';

export function DevApp(): ReactElement {
  return (
    <DirectionRoot>
      <App>
        <NavigationRefBinding />
        <SignInShortcuts />
      </App>
    </DirectionRoot>
  );
}
