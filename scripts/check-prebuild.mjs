// Generates the native projects in a temporary directory, which needs no native SDK, and checks
// what a launch and a store upload depend on.
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// App Store Connect refuses a binary that refers to one of these APIs and lacks its purpose string,
// even if the app never calls it (ITMS-90683).
const PURPOSE_KEY_BY_API = {
  ATTrackingManager: 'NSUserTrackingUsageDescription',
  AVCaptureDevice: 'NSCameraUsageDescription',
  CBCentralManager: 'NSBluetoothAlwaysUsageDescription',
  CLLocationManager: 'NSLocationWhenInUseUsageDescription',
  CMMotionActivityManager: 'NSMotionUsageDescription',
  CNContactStore: 'NSContactsUsageDescription',
  EKEventStore: 'NSCalendarsUsageDescription',
  EKReminder: 'NSRemindersUsageDescription',
  MPMediaLibrary: 'NSAppleMusicUsageDescription',
  PHPhotoLibrary: 'NSPhotoLibraryUsageDescription',
  requestAlwaysAuthorization: 'NSLocationAlwaysAndWhenInUseUsageDescription',
  requestFullAccessToEvents: 'NSCalendarsFullAccessUsageDescription',
  requestFullAccessToReminders: 'NSRemindersFullAccessUsageDescription',
  requestRecordPermission: 'NSMicrophoneUsageDescription',
  requestWriteOnlyAccessToEvents: 'NSCalendarsWriteOnlyAccessUsageDescription',
  SFSpeechRecognizer: 'NSSpeechRecognitionUsageDescription',
};

const LINK_HOST = 'jangwa.example.com';
const INFO_PLIST = 'ios/Jangwa/Info.plist';
const XCODE_PROJECT = 'ios/Jangwa.xcodeproj/project.pbxproj';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

/** Each entry is a generated file, a text that it must contain, and what fails without it. */
const REQUIREMENTS = [
  [INFO_PLIST, 'UIApplicationSceneManifest', 'the launch, with the iOS 27 SDK'],
  ['ios/Jangwa/AppDelegate.swift', 'ExpoReactNativeFactoryProvider', "Expo's scene delegate"],
  [INFO_PLIST, '<string>jangwa</string>', 'deep links'],
  ['ios/Jangwa/Jangwa.entitlements', `applinks:${LINK_HOST}`, 'universal links'],
  [INFO_PLIST, 'BGTaskSchedulerPermittedIdentifiers', 'the background task'],
  [XCODE_PROJECT, 'incallmanager_ringback.mp3 in Resources', "the caller's tone"],
  [XCODE_PROJECT, 'incallmanager_ringtone.mp3 in Resources', 'the ringtone'],
  ['ios/Jangwa/Supporting/th.lproj/InfoPlist.strings', 'NSCamera', 'translated prompts'],
  [ANDROID_MANIFEST, 'android:scheme="jangwa"', 'deep links'],
  [ANDROID_MANIFEST, `android:host="${LINK_HOST}"`, 'app links'],
  [ANDROID_MANIFEST, 'android:supportsRtl="true"', 'the Arabic layout'],
  [ANDROID_MANIFEST, 'android.permission.BLUETOOTH_CONNECT"/>', 'headsets since Android 12'],
];

function readLibraryIosSources() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .filter((directory) => directory.includes('node_modules'))
    .map((directory) => path.join(directory, 'ios'))
    .filter(existsSync)
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
    )
    .filter((filePath) => /\.(swift|mm?)$/.test(filePath))
    .map((filePath) => readFileSync(filePath, 'utf8'));
}

function listPurposeRequirements() {
  const sources = readLibraryIosSources();
  return Object.entries(PURPOSE_KEY_BY_API)
    .filter(([api]) => sources.some((source) => source.includes(api)))
    .map(([api, key]) => [INFO_PLIST, key, `the upload of a binary that refers to ${api}`]);
}

function generateProjects(outputDirectory) {
  for (const name of ['app.config.ts', 'assets', 'package.json']) {
    cpSync(path.join('mobile', name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', PUBLIC_URL: `https://${LINK_HOST}` },
    stdio: 'pipe',
  });
}

function listProblems(projectDirectory) {
  const readProjectFile = (name) => readFileSync(path.join(projectDirectory, name), 'utf8');
  const problems = [...REQUIREMENTS, ...listPurposeRequirements()]
    .filter(([fileName, text]) => !readProjectFile(fileName).includes(text))
    .map(([fileName, text, feature]) => `${fileName} lacks ${text}, which breaks ${feature}`);
  if (readProjectFile(INFO_PLIST).includes('Allow $(PRODUCT_NAME)')) {
    problems.push(`${INFO_PLIST} has a plugin's default purpose string, which App Review refuses`);
  }
  return problems;
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'jangwa-prebuild-'));
process.on('exit', () => rmSync(projectDirectory, { recursive: true }));
generateProjects(projectDirectory);
const problems = listProblems(projectDirectory);

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
console.log('The generated iOS and Android projects meet every requirement.');
