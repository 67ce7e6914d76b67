// Runs the API, the browser preview and Expo Go's bundler until one of them exits.
import { concurrently } from 'concurrently';

// Expo passes to a bundle only the variables that have this prefix.
if (process.env.API_PORT) process.env.EXPO_PUBLIC_DEV_API_PORT = process.env.API_PORT;

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev:api' },
    { name: 'preview', command: 'npm run --silent dev:preview -w mobile' },
    // Expo prints its address and QR code only to a terminal, which `raw` passes on.
    { name: 'expo-go', command: 'npm run --silent dev:expo-go -w mobile', raw: true },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

// concurrently has already printed the command that failed.
result.catch(() => {
  process.exitCode = 1;
});
