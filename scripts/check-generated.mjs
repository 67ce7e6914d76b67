// Fails if the OpenAPI file or the app's client differs from a newly generated copy.
import { execSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

const OPENAPI_PATH = 'server/openapi.json';
const CLIENT_DIRECTORY = 'mobile/src/api/generated';
const OUTPUT_DIRECTORY = path.resolve('node_modules/.cache/check-generated');

function readTextFile(filePath) {
  return readFileSync(filePath, 'utf8');
}

/** Returns the text of each TypeScript file, by its path in `directory`. */
function readClientFiles(directory) {
  const entries = readdirSync(directory, { recursive: true })
    .filter((filePath) => filePath.endsWith('.ts'))
    .map((filePath) => [filePath, readTextFile(path.join(directory, filePath))]);
  return Object.fromEntries(entries);
}

function reportStaleFile(filePath) {
  console.error(`${filePath} is stale. Run: npm run generate:api`);
  process.exitCode = 1;
}

const newOpenApiPath = path.join(OUTPUT_DIRECTORY, 'openapi.json');
const newClientDirectory = path.join(OUTPUT_DIRECTORY, 'client');
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
execSync(`node scripts/run-python.mjs scripts.export_openapi "${newOpenApiPath}"`);
execSync(`npm run generate:client -w mobile -- --output "${newClientDirectory}"`);

if (readTextFile(newOpenApiPath) !== readTextFile(OPENAPI_PATH)) reportStaleFile(OPENAPI_PATH);
if (!isDeepStrictEqual(readClientFiles(newClientDirectory), readClientFiles(CLIENT_DIRECTORY))) {
  reportStaleFile(CLIENT_DIRECTORY);
}
