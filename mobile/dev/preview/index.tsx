import { registerRootComponent } from 'expo';

import { configureApp } from '@/configureApp';
import { setLanguage } from '@/store/language';

import { buildDevApiUrl } from '../devServer';
import { previewAdapters } from './previewAdapters';
import { DevApp } from '../DevApp';
import { installFontScale, setFontScale } from '../fakes/browserFontScale';
import { navigationRef } from '../navigationRef';

// The end-to-end server serves the exported preview and the API from one origin.
configureApp(__DEV__ ? buildDevApiUrl(location.hostname) : location.origin, previewAdapters);
installFontScale();
// Lets Playwright open any screen, in any language and at any text size.
Object.assign(window, { jangwa: { navigationRef, setFontScale, setLanguage } });
registerRootComponent(DevApp);
