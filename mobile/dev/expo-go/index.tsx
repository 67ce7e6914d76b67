import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { configureApp } from '@/configureApp';

import { buildDevApiUrl } from '../devServer';
import { expoGoAdapters } from './expoGoAdapters';
import { DirectionRoot } from '../fakes/rootViewLayoutDirection';
import { SignInShortcuts } from '../sign-in/SignInShortcuts';

function ExpoGoApp(): ReactElement {
  return (
    <DirectionRoot>
      <App>
        <SignInShortcuts />
      </App>
    </DirectionRoot>
  );
}

const bundlerUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);

configureApp(buildDevApiUrl(bundlerUrl.hostname), expoGoAdapters);
registerRootComponent(ExpoGoApp);
