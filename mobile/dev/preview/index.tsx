import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { configureApp } from '@/configureApp';
import { navigationRef } from '@/navigation/navigationRef';
import { setLanguage } from '@/store/language';

import { buildDevApiUrl } from '../devServer';
import { previewAdapters } from './previewAdapters';
import { DirectionRoot } from '../fakes/rootViewLayoutDirection';
import { SignInShortcuts } from '../sign-in/SignInShortcuts';

function PreviewApp(): ReactElement {
  return (
    <DirectionRoot>
      <App>
        <SignInShortcuts />
      </App>
    </DirectionRoot>
  );
}

// The end-to-end server serves the exported preview and the API from one origin.
configureApp(__DEV__ ? buildDevApiUrl(location.hostname) : location.origin, previewAdapters);
// Lets Playwright open any screen, in any language.
Object.assign(window, { jangwa: { navigationRef, setLanguage } });
registerRootComponent(PreviewApp);
