import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Jangwa',
  slug: 'jangwa',
  version: '1.0.0',
  scheme: 'jangwa',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};

export default config;
