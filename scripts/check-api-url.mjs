// Stops a native build early when the app would have no server address.
import { existsSync } from 'node:fs';
import path from 'node:path';

// The files from which Expo loads the environment of a debug build.
const ENV_FILE_NAMES = ['.env.development.local', '.env.local', '.env.development', '.env'];

for (const fileName of ENV_FILE_NAMES) {
  const filePath = path.join(import.meta.dirname, '..', 'mobile', fileName);
  if (existsSync(filePath)) process.loadEnvFile(filePath);
}

if (!process.env.EXPO_PUBLIC_API_URL) {
  console.error(
    'EXPO_PUBLIC_API_URL is not set. Set it, in the shell or in mobile/.env, to an address ' +
      'of the server that the phone can reach, such as http://192.168.1.20:8000',
  );
  process.exit(1);
}
