import type { ReactElement } from 'react';

import { App } from '@/App';

import { DirectionRoot } from './fakes/rootViewLayoutDirection';
import { SignInShortcuts } from './sign-in/SignInShortcuts';

export function DevApp(): ReactElement {
  return (
    <DirectionRoot>
      <App>
        <SignInShortcuts />
      </App>
    </DirectionRoot>
  );
}
