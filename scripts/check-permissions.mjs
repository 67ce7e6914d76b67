// Fails unless the native projects declare exactly the permissions listed here.
// The manifests of Maven dependencies exist only in a Gradle build, so they are not checked.
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const EXPECTED_IOS_PERMISSIONS = [
  'NSCalendarsFullAccessUsageDescription', // Never requested
  'NSCalendarsUsageDescription', // Add to calendar, on iOS 16
  'NSCalendarsWriteOnlyAccessUsageDescription', // Never requested
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription', // Never requested
  'NSPhotoLibraryAddUsageDescription', // Save QR, and recordings
  'NSPhotoLibraryUsageDescription',
  'NSRemindersFullAccessUsageDescription', // Never requested
  'NSRemindersUsageDescription', // Never requested
  'UIBackgroundModes.audio', // Calls
  'UIBackgroundModes.fetch', // The background task
  'UIBackgroundModes.processing', // The background task
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE', // Offline detection
  'ACCESS_WIFI_STATE', // Offline detection
  'BLUETOOTH', // Headsets in calls, up to Android 11
  'BLUETOOTH_CONNECT', // Headsets in calls, since Android 12
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS', // The speaker in calls
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED', // The background task resumes after a restart
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK', // The proximity sensor in calls
  'WRITE_EXTERNAL_STORAGE', // Save QR, up to Android 12
].map((name) => `android.permission.${name}`);

const PERMISSION_ELEMENT = /<uses-permission[^>]*android:name="([^"]+)"/g;

function listIosPermissions(infoPlist) {
  const promptKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  const backgroundModes = infoPlist.UIBackgroundModes ?? [];
  return [...promptKeys, ...backgroundModes.map((mode) => `UIBackgroundModes.${mode}`)];
}

/** Gradle merges each library's manifest into the app's, which Expo's introspection omits. */
function listLibraryPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_ELEMENT)])
    .map(([, name]) => name);
}

function listAndroidPermissions(manifest) {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions];
}

function listDifferences(platform, actualNames, expectedNames) {
  const unexpectedNames = actualNames.filter((name) => !expectedNames.includes(name));
  const missingNames = expectedNames.filter((name) => !actualNames.includes(name));
  return [
    ...unexpectedNames.map((name) => `${platform} declares the unexpected permission ${name}`),
    ...missingNames.map((name) => `${platform} lacks the expected permission ${name}`),
  ];
}

const configJson = execSync('expo config --type introspect --json', { cwd: 'mobile' });
const { ios, android } = JSON.parse(configJson)._internal.modResults;
const differences = [
  ...listDifferences('iOS', listIosPermissions(ios.infoPlist), EXPECTED_IOS_PERMISSIONS),
  ...listDifferences(
    'Android',
    listAndroidPermissions(android.manifest.manifest),
    EXPECTED_ANDROID_PERMISSIONS,
  ),
];

if (differences.length > 0) {
  console.error(differences.join('\n'));
  process.exit(1);
}
console.log('iOS and Android declare exactly the expected permissions.');
