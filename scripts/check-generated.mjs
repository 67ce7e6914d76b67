// Regenerates the OpenAPI file and the app's client, and fails if either was stale.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OPENAPI_PATH = 'server/openapi.json';
const CLIENT_DIRECTORY = 'mobile/src/api/generated';

function readGeneratedFiles() {
  const clientPaths = readdirSync(CLIENT_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.join(CLIENT_DIRECTORY, fileName))
    .sort();
  return [OPENAPI_PATH, ...clientPaths].map((filePath) => readFileSync(filePath, 'utf8')).join();
}

const previousContent = readGeneratedFiles();
execSync('npm run generate:api', { stdio: 'inherit' });

if (readGeneratedFiles() !== previousContent) {
  console.error(`${OPENAPI_PATH} or ${CLIENT_DIRECTORY} was stale. Commit the regenerated files.`);
  process.exit(1);
}
