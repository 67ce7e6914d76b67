import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { configureApp } from '@/configureApp';

import { buildDevApiUrl } from '../devServer';
import { expoGoAdapters } from './expoGoAdapters';
import { DevApp } from '../DevApp';

const bundlerUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);

configureApp(buildDevApiUrl(bundlerUrl.hostname), expoGoAdapters);
registerRootComponent(DevApp);
