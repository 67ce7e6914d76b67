import { type AxiosError, type AxiosResponse, HttpStatusCode } from 'axios';

import { setOffline } from '@/store/connectivity';
import { endSession, getSessionToken } from '@/store/session';

import { addJitter } from './backoff';
import { getErrorCode, getOverloadDelayMs, isNetworkError } from './errors';
import { client } from './generated/client.gen';

declare module 'axios' {
  interface AxiosRequestConfig {
    overloadRetryCount?: number;
  }
}

const REQUEST_TIMEOUT_MS = 20_000;
// Beyond this, the user is told that the server is busy instead of being kept waiting.
const MAX_OVERLOAD_DELAY_MS = 5000;

function handleResponse(response: AxiosResponse): AxiosResponse {
  setOffline(false);
  return response;
}

/** The server refuses before it runs anything, so a write is also safe to repeat. */
async function retryAfterOverload(error: AxiosError, baseDelayMs: number): Promise<AxiosResponse> {
  const retryCount = error.config?.overloadRetryCount ?? 0;
  const minDelayMs = baseDelayMs * 2 ** retryCount;
  if (minDelayMs > MAX_OVERLOAD_DELAY_MS) throw error;
  await new Promise((resolve) => setTimeout(resolve, addJitter(minDelayMs)));
  return client.instance.request({ ...error.config, overloadRetryCount: retryCount + 1 });
}

async function handleRequestFailure(error: AxiosError): Promise<AxiosResponse> {
  const overloadDelayMs = getOverloadDelayMs(error);
  if (overloadDelayMs) {
    setOffline(false);
    return retryAfterOverload(error, overloadDelayMs);
  }
  if (isNetworkError(error)) setOffline(true);
  // A late 401 for an earlier session must not end the current one.
  const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${getSessionToken()}`;
  if (error.response?.status === HttpStatusCode.Unauthorized && usedCurrentToken) {
    await endSession(getErrorCode(error) ?? 'unauthenticated');
  }
  throw error;
}

client.instance.interceptors.response.use(handleResponse, handleRequestFailure);

export function configureApiClient(apiUrl: string): void {
  client.setConfig({
    baseURL: apiUrl.replace(/\/$/, ''),
    timeout: REQUEST_TIMEOUT_MS,
    auth: getSessionToken,
  });
}

/** The server returns media URLs relative to its root. A local file's URI is returned as it is. */
export function resolveApiUrl(url: string): string {
  return url.startsWith('/') ? `${client.getConfig().baseURL}${url}` : url;
}
