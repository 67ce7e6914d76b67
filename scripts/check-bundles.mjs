// Exports the production bundles, and fails if one holds development code or is too large.
// Also exports the Expo Go entry, which no other check bundles.
import { execSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'mobile/dist';
const BYTES_PER_MEGABYTE = 1_000_000;
const BYTECODE_LIMIT_MEGABYTES = 8.5;
// Source maps name each file from the repository's root.
const APP_SOURCE = '/mobile/src/App.tsx';
const DEVELOPMENT_SOURCE = /^\/mobile\/((dev|test|e2e)\/|.*\.test\.tsx?$)/;

// Metro caches the inlined EXPO_PUBLIC_API_URL in the temporary directory. A separate one keeps
// the placeholder out of later builds.
const CACHE_DIRECTORY = path.join(tmpdir(), 'jangwa-check-bundles');

function exportBundles(projectDirectory, options) {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  execSync(`expo export ${options}`, {
    cwd: projectDirectory,
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      TMPDIR: CACHE_DIRECTORY,
      TEMP: CACHE_DIRECTORY,
    },
    stdio: 'inherit',
  });
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

function checkSources(platform, bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes(APP_SOURCE)) {
    reportFailure(`${platform}: the source map lacks ${APP_SOURCE}, so its path format is unknown`);
  }
  for (const source of sources) {
    if (DEVELOPMENT_SOURCE.test(source)) reportFailure(`${platform}: the bundle holds ${source}`);
  }
}

function checkSize(platform, bundlePath) {
  const sizeMegabytes = statSync(bundlePath).size / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${sizeMegabytes.toFixed(2)} MB of Hermes bytecode`);
  if (sizeMegabytes >= BYTECODE_LIMIT_MEGABYTES) {
    reportFailure(`${platform}: the bytecode must stay below ${BYTECODE_LIMIT_MEGABYTES} MB`);
  }
}

exportBundles('mobile', '--platform ios --platform android --source-maps');
exportBundles('mobile/dev/expo-go', '--platform android --no-bytecode --no-minify');

const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  checkSources(platform, bundlePath);
  checkSize(platform, bundlePath);
}
