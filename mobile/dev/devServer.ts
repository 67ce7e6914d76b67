// `npm run dev` copies the server's API_PORT to this variable. The default is the server's.
const DEV_API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8000';

/** The development server runs on the machine that serves the bundle. */
export function buildDevApiUrl(hostname: string): string {
  return `http://${hostname}:${DEV_API_PORT}`;
}
