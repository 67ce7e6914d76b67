import { registerRootComponent } from 'expo';

import { nativeAdapters } from '@/adapters/nativeAdapters';
import { App } from '@/App';
import { configureApp } from '@/configureApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

configureApp(apiUrl, nativeAdapters);
registerRootComponent(App);
