const DEV_API_PORT = 8000;

/** The development server runs on the machine that serves the bundle. */
export function buildDevApiUrl(hostname: string): string {
  return `http://${hostname}:${DEV_API_PORT}`;
}
