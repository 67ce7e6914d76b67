import type { ExpoConfig } from 'expo/config';

import permissionPrompts from './assets/permission-prompts.json';

const APPLICATION_ID = 'com.jangwa.app';

// Expo evaluates this file in Node, where the theme module and its native imports cannot load.
const ACCENT_COLOR = '#32BCAD';
const ICON_BACKGROUND_COLOR = '#0F1419';
const LIGHT_BACKGROUND_COLOR = '#FFFFFF';
const DARK_BACKGROUND_COLOR = '#0B0F12';

// Android only: iOS uses Apple Maps, which needs no key.
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
// The update screen links to the store. Apple assigns this number when the listing is created.
const appStoreId = process.env.APP_STORE_ID;
// The server's setting of the same name. Links to this host open in the app.
const linkHosts = process.env.PUBLIC_URL ? [new URL(process.env.PUBLIC_URL).hostname] : [];

// The calendar and location libraries link these APIs, so App Store Connect demands their purpose
// strings. The app never requests them, which is why they are not translated.
const CALENDAR_PROMPT = permissionPrompts.en.ios.NSCalendarsUsageDescription;
const REMINDERS_PROMPT = 'Jangwa adds lessons to your calendar, and does not read your reminders.';
const UNREQUESTED_PROMPTS = {
  NSCalendarsFullAccessUsageDescription: CALENDAR_PROMPT,
  NSCalendarsWriteOnlyAccessUsageDescription: CALENDAR_PROMPT,
  NSMotionUsageDescription: 'Jangwa finds teachers near you, and does not read your motion data.',
  NSRemindersFullAccessUsageDescription: REMINDERS_PROMPT,
  NSRemindersUsageDescription: REMINDERS_PROMPT,
};

const config: ExpoConfig = {
  name: 'Jangwa',
  slug: 'jangwa',
  version: '1.1.0',
  scheme: 'jangwa',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: ACCENT_COLOR,
  locales: permissionPrompts,
  experiments: { reactCompiler: true },
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
  ios: {
    appStoreUrl: appStoreId && `https://apps.apple.com/app/id${appStoreId}`,
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    infoPlist: {
      // The plugins keep a prompt that is already set.
      ...permissionPrompts.en.ios,
      ...UNREQUESTED_PROMPTS,
      // A call continues while the screen is locked.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    playStoreUrl: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
    package: APPLICATION_ID,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/open/', '/t/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    permissions: ['android.permission.BLUETOOTH_CONNECT'],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CALENDAR',
    ],
  },
  // An option set to `false` removes a permission that its plugin adds by default.
  plugins: [
    '@config-plugins/react-native-webrtc',
    '@react-native-community/datetimepicker',
    // react-native-incall-manager finds the call tones by their file names.
    ['expo-asset', { assets: ['./assets/sounds'] }],
    'expo-background-task',
    // With the iOS 27 SDK, an app that has no scene manifest asserts at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-calendar',
    ['expo-camera', { barcodeScannerEnabled: false }],
    'expo-document-picker',
    'expo-font',
    'expo-image',
    'expo-image-picker',
    // With `supportsRTL` set, iOS would override the direction of the user's chosen language.
    'expo-localization',
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ['expo-media-library', { granularPermissions: [] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'default' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sharing',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    'expo-status-bar',
    'expo-video',
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
};

export default config;
